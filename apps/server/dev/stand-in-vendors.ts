import { decodeJwt, generateKeyPair, SignJWT } from 'jose';
import type { PurchaseProof } from '@ramak/contract';
import { z } from 'zod';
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
  verifyPurchase: (proof) => Promise.resolve(proof).then(purchaseIdOf),
  revokeAppleSignIn: () => Promise.resolve(),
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

/** The app's stand-in store signs nothing, so its word is taken. */
function purchaseIdOf(proof: PurchaseProof): string {
  if (proof.store === 'apple') return z.string().parse(decodeJwt(proof.jws).originalTransactionId);
  return z.object({ purchaseToken: z.string() }).parse(JSON.parse(proof.json)).purchaseToken;
}
