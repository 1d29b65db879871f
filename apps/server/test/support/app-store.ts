import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { ENVIRONMENT } from './environment';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

export async function aCertificate({
  name,
  issuer,
  isAuthority = true,
  marker,
  notAfter = new Date('2099-01-01'),
}) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const signer = issuer ?? { name, keys };
  const extensions = [new BasicConstraintsExtension(isAuthority)];
  if (marker) extensions.push(new Extension(marker, false, ASN1_NULL));

  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: signer.name,
    notBefore: new Date('2020-01-01'),
    notAfter,
    extensions,
    publicKey: keys.publicKey,
    signingKey: signer.keys.privateKey,
    signingAlgorithm: ALGORITHM,
  });
  return { name, keys, certificate };
}

export const trustedRoot = await aCertificate({ name: 'CN=Root' });

/** Signs as the App Store does, unless `changes` spoil the chain. */
async function sign(payload, changes) {
  const root = changes.root ?? trustedRoot;
  const intermediate = await aCertificate({
    name: 'CN=Intermediate',
    issuer: root,
    marker: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const leaf = await aCertificate({
    name: 'CN=Leaf',
    issuer: intermediate,
    isAuthority: false,
    marker: '1.2.840.113635.100.6.11.1',
    ...changes.leaf,
  });
  const x5c = [leaf, intermediate, root]
    .slice(0, changes.chainLength)
    .map(({ certificate }) => certificate.toString('base64'));

  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey);
}

/** A proof that the server accepts, unless `changes` make it invalid. */
export async function anAppleProof(changes = {}) {
  const transaction = {
    originalTransactionId: '2000000123',
    transactionId: '2000000123',
    bundleId: ENVIRONMENT.APPLE_BUNDLE_ID,
    productId: ENVIRONMENT.PRO_PRODUCT_ID,
    type: 'Non-Consumable',
    environment: 'Production',
    purchaseDate: Date.parse('2024-04-01'),
    signedDate: Date.parse('2024-06-01'),
    ...changes.transaction,
  };
  return { store: 'apple', jws: await sign(transaction, changes) };
}

/** The body of a version 2 App Store Server Notification about the purchase of `anAppleProof`. */
export async function anAppleNotification(notificationType, changes = {}) {
  const signedDate = Date.parse(changes.signedOn ?? '2024-07-01');
  const isRevoked = ['REFUND', 'REVOKE'].includes(notificationType);
  const revocation = isRevoked && { revocationDate: signedDate, revocationReason: 0 };
  const { jws } = await anAppleProof({
    root: changes.transactionRoot,
    transaction: { signedDate, ...revocation, ...changes.transaction },
  });
  const notification = {
    notificationType,
    notificationUUID: crypto.randomUUID(),
    version: '2.0',
    signedDate,
    data: {
      appAppleId: 1234567890,
      bundleId: ENVIRONMENT.APPLE_BUNDLE_ID,
      environment: 'Production',
      signedTransactionInfo: jws,
      ...changes.data,
    },
    ...changes.notification,
  };
  return { signedPayload: await sign(notification, changes) };
}
