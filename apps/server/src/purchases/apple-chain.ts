// The certificate library needs this polyfill to be loaded before it.
import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Any developer can get a certificate under Apple's root. These extensions mark the App Store's.
const STORE_SIGNING_MARKER = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';

/** The third certificate is the sender's own copy of the root, which proves nothing. */
const signedHeader = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });
const signedPayload = z.looseObject({ signedDate: z.number() });

/** Certificates as PEM or base64. */
interface Chain {
  leaf: string;
  intermediate: string;
  root: string;
}

/** The payload of a transaction or a notification, if the App Store signed it. Otherwise rejects. */
export async function verifySigned(jws: string, root: string): Promise<unknown> {
  const [leaf, intermediate] = signedHeader.parse(decodeProtectedHeader(jws)).x5c;
  const payload = signedPayload.parse(decodeJwt(jws));

  // A purchase outlives the certificate that signed it, so the chain is checked as of its date.
  const key = await appStoreKeyOf({ leaf, intermediate, root }, new Date(payload.signedDate));
  await compactVerify(jws, key, { algorithms: ['ES256'] });
  return payload;
}

/** The leaf's key, if the chain shows that it was the App Store's on `date`. Otherwise rejects. */
export async function appStoreKeyOf(chain: Chain, date: Date): Promise<CryptoKey> {
  const leaf = new X509Certificate(chain.leaf);
  const intermediate = new X509Certificate(chain.intermediate);
  const root = new X509Certificate(chain.root);

  const isTrusted =
    leaf.getExtension(STORE_SIGNING_MARKER) !== null &&
    intermediate.getExtension(INTERMEDIATE_MARKER) !== null &&
    (await isIssuedBy(root, root, date)) &&
    (await isIssuedBy(intermediate, root, date)) &&
    (await isIssuedBy(leaf, intermediate, date));
  if (!isTrusted) throw new Error("The certificates are not the App Store's");
  return leaf.publicKey.export();
}

async function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
  date: Date,
): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await certificate.verify({ publicKey: issuer, date }))
  );
}
