// The certificate library needs this polyfill to be loaded before it.
import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';

// Any developer can get a certificate under Apple's root. These extensions mark the App Store's.
const STORE_SIGNING_MARKER = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';

/** Certificates as PEM or base64. */
interface Chain {
  leaf: string;
  intermediate: string;
  root: string;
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
