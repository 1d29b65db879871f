import { readFileSync } from 'node:fs';
import { createAppleRevoker, type RevokeAppleSignIn } from './accounts/apple-revocation';
import { APPLE_ISSUER, GOOGLE_ISSUERS, type Provider } from './accounts/identity';
import { createIdentityVerifier, remoteKeys, type VerifyIdentity } from './accounts/identity-token';
import { createAppStore, type AppStore } from './purchases/app-store';
import { createPlayStore, type PlayStore } from './purchases/play-store';
import type { Settings } from './settings';

/**
 * Everything that depends on Google or Apple. An entry point hands it to the server. A part without
 * settings is `null`, and whatever is sent in its name is refused.
 */
export interface Vendors {
  verifyIdentity: Record<Provider, VerifyIdentity | null>;
  revokeAppleSignIn: RevokeAppleSignIn | null;
  appStore: AppStore | null;
  playStore: PlayStore | null;
}

/** The URLs and the root certificate that the server trusts. No setting changes them. */
export const VENDOR_TRUST = {
  googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  appleKeysUrl: 'https://appleid.apple.com/auth/keys',
  appleAuthUrl: 'https://appleid.apple.com/auth',
  appleRootPem: readFileSync(new URL('purchases/apple-root-ca-g3.pem', import.meta.url), 'utf8'),
  // In place of a URL, which Google's library has built in.
  fetchFromGoogle: fetch,
};

export function createVendors(settings: Settings, trust: typeof VENDOR_TRUST): Vendors {
  const { apple, google, play, PRO_PRODUCT_ID } = settings;
  return {
    verifyIdentity: {
      google:
        google &&
        createIdentityVerifier({
          keys: remoteKeys(trust.googleKeysUrl),
          issuer: GOOGLE_ISSUERS,
          audience: [google.GOOGLE_WEB_CLIENT_ID, google.GOOGLE_IOS_CLIENT_ID].filter(
            (id) => id !== undefined,
          ),
        }),
      apple:
        apple &&
        createIdentityVerifier({
          keys: remoteKeys(trust.appleKeysUrl),
          issuer: APPLE_ISSUER,
          audience: apple.APPLE_BUNDLE_ID,
        }),
    },
    revokeAppleSignIn: apple && createAppleRevoker(trust.appleAuthUrl, apple),
    appStore: apple && createAppStore(apple, PRO_PRODUCT_ID, trust.appleRootPem),
    playStore: play && createPlayStore(play, PRO_PRODUCT_ID, trust.fetchFromGoogle),
  };
}
