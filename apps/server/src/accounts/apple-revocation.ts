import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleSettings } from '../settings';
import { APPLE_ISSUER } from './identity';

const CALL_LIMIT_MS = 3000;

const tokenReply = z.object({ id_token: z.string(), refresh_token: z.string() });

/**
 * Revokes Ramak's access to the Apple account, or rejects. The code comes from a fresh sign-in, so
 * the server never has to store a token of Apple's.
 */
export type RevokeAppleSignIn = (authorizationCode: string, subject: string) => Promise<void>;

export function createAppleRevoker(authUrl: string, settings: AppleSettings): RevokeAppleSignIn {
  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(authUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.APPLE_BUNDLE_ID,
        client_secret: await signClientSecret(settings),
        ...fields,
      }),
      signal: AbortSignal.timeout(CALL_LIMIT_MS),
    });
    if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status}`);
    return response;
  }

  return async (code, subject) => {
    const response = await post('/token', { grant_type: 'authorization_code', code });
    const tokens = tokenReply.parse(await response.json());
    // This token came straight from Apple over TLS, so its signature need not be checked.
    if (decodeJwt(tokens.id_token).sub !== subject) throw new Error("The code is another user's");
    await post('/revoke', { token: tokens.refresh_token, token_type_hint: 'refresh_token' });
  };
}

function signClientSecret(settings: AppleSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuer(settings.APPLE_TEAM_ID)
    .setSubject(settings.APPLE_BUNDLE_ID)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(settings.APPLE_PRIVATE_KEY);
}
