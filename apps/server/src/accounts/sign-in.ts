import type { AccountReply, SignInReply } from '@ramak/contract';
import { spendNonce } from '../database/nonces';
import { startSession } from '../database/sessions';
import { saveUser, type User } from '../database/users';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { toDisplayName, type Provider } from './identity';
import type { IdentityClaims } from './identity-token';

/** Whom an identity token names. A token works only once. */
export async function identify(
  { database, vendors }: Services,
  provider: Provider,
  idToken: string,
): Promise<IdentityClaims> {
  // The token comes first, so that neither a forgery nor a provider's outage uses up the nonce.
  const claims = await vendors.verifyIdentity[provider]?.(idToken);
  if (!claims || !(await spendNonce(database, claims.nonce))) throw new ApiError('invalid_token');
  return claims;
}

export async function signIn(
  services: Services,
  provider: Provider,
  request: { idToken: string; displayName?: string },
): Promise<SignInReply> {
  const claims = await identify(services, provider, request.idToken);
  const user = await saveUser(services.database, {
    provider,
    subject: claims.sub,
    displayName: toDisplayName(claims.name ?? request.displayName),
  });
  return { ...accountOf(user), token: await startSession(services.database, user.uid) };
}

export function accountOf({ uid, displayName, isNameTyped, isPro }: User): AccountReply {
  return { uid, displayName, isNameTyped: isNameTyped || undefined, isPro };
}
