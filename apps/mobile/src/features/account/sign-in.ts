import { NEEDS_INTERNET, noticeOf } from '@/application/account/api-notices';
import { refreshEntitlementQuietly } from '@/application/account/entitlement';
import { beginSession } from '@/application/account/session';
import type { App } from '@/application/app';
import type { Notice } from '@/application/errors/notice';
import type { AuthProvider } from '@/shared/core/profile';

/** Resolves with a notice if signing in failed, and with `null` after a success or a cancel. */
export async function signIn(app: App, provider: AuthProvider): Promise<Notice | null> {
  if (!(await app.network.isOnline())) return NEEDS_INTERNET;

  const nonce = await app.authApi.requestNonce();
  if (nonce.outcome !== 'ok') return noticeOf(nonce);

  const answer = await app.signInProviders[provider]?.identify(nonce.reply.nonce);
  if (answer?.outcome === 'cancelled') return null;
  if (answer?.outcome !== 'identified')
    return { kind: 'failure', messageKey: 'account.notSignedIn' };

  const result =
    provider === 'google'
      ? await app.authApi.signInWithGoogle(answer.credential)
      : await app.authApi.signInWithApple(answer.credential);
  if (result.outcome !== 'ok') return noticeOf(result);

  await beginSession(app, provider, result.reply, answer.appleUser);
  refreshEntitlementQuietly(app);
  return null;
}
