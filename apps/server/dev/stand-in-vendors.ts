import { generateKeyPair, SignJWT } from 'jose';
import type { Provider } from '../src/accounts/identity';
import { createIdentityVerifier, type VerifyIdentity } from '../src/accounts/identity-token';
import type { Vendors } from '../src/vendors';

const AUDIENCE = 'ramak-dev';

/** Like the real ones, only Google's token carries a name. */
const TEST_STUDENT = {
  google: { sub: 'test-student', name: 'Deniz Yılmaz' },
  apple: { sub: 'test-student' },
};

const { privateKey, publicKey } = await generateKeyPair('RS256');

export const standInVendors: Vendors = {
  verifyIdentity: { google: verifierFor('google'), apple: verifierFor('apple') },
  revokeAppleSignIn: () => Promise.resolve(),
  // The app's fake store signs nothing: its proof and its refund notification are the purchase's id.
  appStore: {
    verifyPurchase: (purchaseId) =>
      Promise.resolve({ store: 'apple', purchaseId, purchasedAt: new Date(0) }),
    readRefund: (purchaseId) =>
      Promise.resolve({ store: 'apple', purchaseId, revokedAt: new Date(), signedAt: new Date() }),
  },
  playStore: null,
};

export function issueIdToken(provider: Provider, nonce: string): Promise<string> {
  return new SignJWT({ ...TEST_STUDENT[provider], nonce })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuer(provider)
    .setAudience(AUDIENCE)
    .setExpirationTime('10 minutes')
    .sign(privateKey);
}

function verifierFor(provider: Provider): VerifyIdentity {
  return createIdentityVerifier({ keys: () => publicKey, issuer: provider, audience: AUDIENCE });
}
