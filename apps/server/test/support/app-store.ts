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

/** A proof that the server accepts, unless `changes` make it invalid. */
export async function anAppleProof(changes = {}) {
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

  const jws = await new SignJWT({
    originalTransactionId: '2000000123',
    bundleId: ENVIRONMENT.APPLE_BUNDLE_ID,
    productId: ENVIRONMENT.PRO_PRODUCT_ID,
    environment: 'Production',
    signedDate: Date.parse('2024-06-01'),
    ...changes.transaction,
  })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.keys.privateKey);
  return { store: 'apple', jws };
}
