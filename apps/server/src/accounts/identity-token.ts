import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../errors';

const CLOCK_TOLERANCE_SECONDS = 60;
const KEY_FETCH_LIMIT_MS = 3000;

/** The claims that are used. Parsing drops the rest, the e-mail address among them. */
const identityClaims = z.object({
  sub: z.string().min(1),
  nonce: z.hex(),
  name: z.string().optional(),
});

export type IdentityClaims = z.infer<typeof identityClaims>;

/** Rejects with `invalid_token` or `provider_unavailable`. */
export type VerifyIdentity = (idToken: string) => Promise<IdentityClaims>;

interface TokenSource {
  keys: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
}

export function createIdentityVerifier({ keys, issuer, audience }: TokenSource): VerifyIdentity {
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keys, {
        issuer,
        audience,
        algorithms: ['RS256'],
        // Unless told to, jose accepts a token that never expires.
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return identityClaims.parse(payload);
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new ApiError('invalid_token', { cause });
    }
  };
}

/** A provider's published keys, cached. Failing to fetch them says nothing about the token. */
export function remoteKeys(url: string): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(url), { timeoutDuration: KEY_FETCH_LIMIT_MS });

  return async (header, token) => {
    try {
      return await findKey(header, token);
    } catch (cause) {
      const isTokenAtFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw new ApiError(isTokenAtFault ? 'invalid_token' : 'provider_unavailable', { cause });
    }
  };
}
