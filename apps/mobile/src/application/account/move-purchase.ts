import { writeAccountStatus } from '@/infrastructure/database/tables/account-status';
import { writeAccountPro } from '@/infrastructure/database/tables/entitlement';
import type { App } from '../app';
import type { Notice } from '../errors/notice';
import { NEEDS_INTERNET } from './api-notices';
import { handleApiError, resumeSession, writeIfSignedIn } from './session';

/** Takes this phone's purchase from the account that has it, and gives it to the signed-in one. */
export async function movePurchase(app: App): Promise<Notice | null> {
  if (!(await app.network.isOnline())) return NEEDS_INTERNET;
  const answer = await app.billing.current();
  if (answer.outcome !== 'owned') return { kind: 'failure', messageKey: 'account.nothingToMove' };

  return app.accountQueue(async () => {
    const token = await resumeSession(app);
    if (token === null) return null;

    const result = await app.authApi.movePurchase(token, answer.purchase.proof);
    if (result.outcome !== 'ok') return handleApiError(app, token, result);

    await writeIfSignedIn(app, async (sql) => {
      await writeAccountPro(sql, result.reply.isPro);
      await writeAccountStatus(sql, { isLinkedElsewhere: false });
    });
    return { kind: 'info', messageKey: 'account.moved' };
  });
}
