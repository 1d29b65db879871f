import { readAccountStatus } from '@/infrastructure/database/tables/account-status';
import type { App } from '../app';
import type { Notice } from '../errors/notice';
import { NEEDS_INTERNET, noticeOf } from './api-notices';
import { refreshEntitlementQuietly } from './entitlement';
import { forgetDeletedAccount, handleApiError, resumeSession, setAccountNews } from './session';

/**
 * Deletes the account on the server and signs out. The outcome goes to the account's news, which
 * outlives the screen and the launch. Resolves with a notice if the request could not be made.
 */
export async function deleteAccount(app: App): Promise<Notice | null> {
  if (!(await app.network.isOnline())) return NEEDS_INTERNET;

  const { apple } = app.signInProviders;
  const isApple = app.profile.getState().authProvider === 'apple';
  const request = isApple && apple ? await apple.authorizeRevoking() : {};
  if (request === 'cancelled') return null;

  return app.accountQueue(async () => {
    const token = await resumeSession(app);
    if (token === null) return null;

    const { news: earlierNews } = await readAccountStatus(app.database);
    await setAccountNews(app, 'deletionUnknown');
    const result = await app.authApi.deleteAccount(token, request);

    if (result.outcome === 'refused') {
      if (result.code === 'invalid_session') return handleApiError(app, token, result);
      await setAccountNews(app, earlierNews);
      return noticeOf(result);
    }
    if (result.outcome === 'ok') await forgetDeletedAccount(app, result.reply);
    // With no reply, only asking again can tell whether the request arrived.
    else refreshEntitlementQuietly(app);
    return null;
  });
}
