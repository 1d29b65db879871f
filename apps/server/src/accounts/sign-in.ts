import type { SignInReply } from '@ramak/contract';
import { spendNonce } from '../database/nonces';
import { startSession } from '../database/sessions';
import { saveUser } from '../database/users';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { toDisplayName, type Provider } from './identity';

export async function signIn(
  { database, vendors }: Services,
  provider: Provider,
  request: { idToken: string; displayName?: string },
): Promise<SignInReply> {
  // The token comes first, so that neither a forgery nor a provider's outage uses up the nonce.
  const claims = await vendors.verifyIdentity[provider](request.idToken);
  const isFirstUse = await spendNonce(database, claims.nonce);
  if (!isFirstUse) throw new ApiError('invalid_token');

  const { uid, displayName, isPro } = await saveUser(database, {
    provider,
    subject: claims.sub,
    displayName: toDisplayName(claims.name ?? request.displayName),
  });
  const token = await startSession(database, uid);
  return { token, uid, displayName, isPro };
}
