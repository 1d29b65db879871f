import { readFileSync } from 'node:fs';
import type { PurchaseProof } from '@ramak/contract';
import { createAppleRevoker, type RevokeAppleSignIn } from './accounts/apple-revocation';
import { APPLE_ISSUER, GOOGLE_ISSUERS, type Provider } from './accounts/identity';
import { createIdentityVerifier, remoteKeys, type VerifyIdentity } from './accounts/identity-token';
import { verifyAppleProof } from './purchases/apple-proof';
import { verifyGoogleProof } from './purchases/google-proof';
import type { Settings } from './settings';

/** Everything that depends on Google or Apple. An entry point hands it to the server. */
export interface Vendors {
  verifyIdentity: Record<Provider, VerifyIdentity>;
  /** Gives the store's id for the purchase. Rejects anything but a paid Pro purchase. */
  verifyPurchase: (proof: PurchaseProof) => Promise<string>;
  revokeAppleSignIn: RevokeAppleSignIn;
}

/** The URLs and the root certificate that the server trusts. No setting changes them. */
export const VENDOR_TRUST = {
  googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  appleKeysUrl: 'https://appleid.apple.com/auth/keys',
  appleAuthUrl: 'https://appleid.apple.com/auth',
  appleRootPem: readFileSync(new URL('purchases/apple-root-ca-g3.pem', import.meta.url), 'utf8'),
};

export function createVendors(settings: Settings, trust: typeof VENDOR_TRUST): Vendors {
  return {
    verifyIdentity: {
      google: createIdentityVerifier({
        keys: remoteKeys(trust.googleKeysUrl),
        issuer: GOOGLE_ISSUERS,
        audience: [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID],
      }),
      apple: createIdentityVerifier({
        keys: remoteKeys(trust.appleKeysUrl),
        issuer: APPLE_ISSUER,
        audience: settings.APPLE_BUNDLE_ID,
      }),
    },
    verifyPurchase: async (proof) =>
      proof.store === 'apple'
        ? verifyAppleProof(proof.jws, trust.appleRootPem, settings)
        : verifyGoogleProof(proof.json, proof.signature, settings),
    revokeAppleSignIn: createAppleRevoker(trust.appleAuthUrl, settings),
  };
}
