import {
  readAccountStatus,
  writeAccountStatus,
} from '@/infrastructure/database/tables/account-status';
import {
  forgetLostPurchase,
  readPurchaseRecord,
  writeAccountPro,
  writeRefunded,
} from '@/infrastructure/database/tables/entitlement';
import {
  findUnsentName,
  followAccountName,
  markNameSent,
} from '@/infrastructure/database/tables/names';
import type { BillingAnswer, Purchase } from '@/infrastructure/ports/billing';
import { logAs } from '@/infrastructure/ports/error-log';
import type { App } from '../app';
import type { Notice } from '../errors/notice';
import type { ApiProblem } from './api-notices';
import { reportEndedSessions } from './ended-sessions';
import { handleApiError, resumeSession, writeIfSignedIn } from './session';

/**
 * Tells the server what is new on this phone, and takes the account's Pro and name. Resolves with
 * the reason if the account could not be asked.
 */
export function syncWithAccount(app: App, answer: BillingAnswer): Promise<Notice | null> {
  return app.accountQueue(async () => {
    await reportEndedSessions(app).catch(logAs(app.errorLog, 'report sign-outs'));
    const token = await resumeSession(app);
    if (token === null) return null;

    const purchaseProblem =
      answer.outcome === 'owned'
        ? await linkPurchase(app, token, answer.purchase)
        : await releaseLostPurchase(app, token);
    const problem = purchaseProblem ?? (await updateAccount(app, token));
    return problem && handleApiError(app, token, problem);
  });
}

async function linkPurchase(
  app: App,
  token: string,
  purchase: Purchase,
): Promise<ApiProblem | null> {
  const result = await app.authApi.linkPurchase(token, purchase.proof);
  const refusal = result.outcome === 'refused' ? result.code : null;
  const isLinkedElsewhere = refusal === 'linked_elsewhere';
  if (result.outcome !== 'ok' && !isLinkedElsewhere && refusal !== 'invalid_proof') return result;

  // A proof that is refused for any other reason, such as App Review's, still unlocks this phone.
  const isRefunded = result.outcome === 'refused' && result.isRefunded === true;
  await writeIfSignedIn(app, async (sql) => {
    await writeAccountStatus(sql, { isLinkedElsewhere });
    await writeRefunded(sql, purchase.id, isRefunded);
  });
  return null;
}

async function releaseLostPurchase(app: App, token: string): Promise<ApiProblem | null> {
  const { state, purchaseId } = await readPurchaseRecord(app.database);
  if (state !== 'lost') return null;

  // Only Apple tells a phone of a refund.
  const result = await app.authApi.releasePurchase(token, { store: 'apple', purchaseId });
  if (result.outcome !== 'ok') return result;
  await app.database.write(forgetLostPurchase);
  return null;
}

/** Sends the typed name, if one is waiting, and saves the account as the server then has it. */
async function updateAccount(app: App, token: string): Promise<ApiProblem | null> {
  const unsent = await findUnsentName(app.database);
  const isForAccount = unsent !== null && unsent.uid !== null;
  const result = isForAccount
    ? await app.authApi.saveName(token, { displayName: unsent.name })
    : await app.authApi.readAccount(token);
  if (result.outcome !== 'ok') return result;

  await writeIfSignedIn(app, async (sql) => {
    await writeAccountPro(sql, result.reply.isPro);
    if (isForAccount) await markNameSent(sql, unsent);
    await followAccountName(sql, result.reply);
    const { news } = await readAccountStatus(sql);
    if (news === 'deletionUnknown') await writeAccountStatus(sql, { news: 'notDeleted' });
  });
  return null;
}
