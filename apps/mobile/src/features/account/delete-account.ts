import { NEEDS_INTERNET, noticeOf } from '@/application/account/api-notices';
import { endSession, handleApiError, resumeSession } from '@/application/account/session';
import type { App } from '@/application/app';
import type { Notice } from '@/application/errors/notice';
import { logAs } from '@/infrastructure/ports/error-log';

/** Deletes the account on the server and signs out. Resolves with a notice, unless cancelled. */
export async function deleteAccount(app: App): Promise<Notice | null> {
  if (!(await app.network.isOnline())) return NEEDS_INTERNET;
  const { google, apple } = app.signInProviders;
  const isApple = app.profile.getState().authProvider === 'apple';

  const token = await resumeSession(app);
  if (token === null) return noticeOf({ outcome: 'refused', code: 'invalid_session' });

  const request = isApple && apple ? await apple.authorizeRevoking() : {};
  if (request === 'cancelled') return null;

  const result = await app.authApi.deleteAccount(token, request);
  if (result.outcome !== 'ok') return handleApiError(app, result);

  // The account is already deleted, so a failure here is only logged.
  if (!isApple) await google?.revokeAccess().catch(logAs(app.errorLog, 'revoke Google access'));
  await endSession(app);

  const isStillLinkedAtApple = isApple && !result.reply.appleRevoked;
  return {
    kind: 'info',
    messageKey: isStillLinkedAtApple ? 'account.removeAtApple' : 'account.deleted',
  };
}
