/**
 * A student is Pro while the store or the signed-in account says so. The phone keeps the last clear
 * answer of each, so Pro works offline and no failure takes it away.
 */
import type { ProReply } from '@ramak/contract';
import {
  readPurchaseRecord,
  writeAccountPro,
  writePurchaseRecord,
  type PurchaseRecord,
} from '@/infrastructure/database/entitlement';
import type { ApiResult } from '@/infrastructure/ports/auth-api';
import type { BillingAnswer } from '@/infrastructure/ports/billing';
import { logAs } from '@/infrastructure/ports/error-log';
import type { App } from '../app';
import type { Notice } from '../errors/notice';
import { writeWithProfile } from '../profile/profile';
import { handleApiError, resumeSession } from './session';

const NO_PURCHASE: PurchaseRecord = { state: 'none', purchaseId: null };

/**
 * Brings Pro up to date with the store, and then with the account. Buy and Restore pass the answer
 * that they got. Resolves with the reason if the account could not be asked.
 */
export function refreshEntitlement(app: App, knownAnswer?: BillingAnswer): Promise<Notice | null> {
  return app.entitlementQueue(async () => {
    const answer = knownAnswer ?? (await app.billing.current());
    await syncWithBilling(app, answer);
    return syncWithAccount(app, answer);
  });
}

/** A background refresh. A failure is not shown, and the next refresh tries again. */
export function refreshEntitlementQuietly(app: App): void {
  refreshEntitlement(app).catch(logAs(app.errorLog, 'refresh Pro'));
}

async function syncWithBilling(app: App, answer: BillingAnswer): Promise<void> {
  if ('purchase' in answer) {
    const state = answer.outcome === 'owned' ? 'owned' : 'lost';
    await savePurchaseRecord(app, { state, purchaseId: answer.purchase.id });
    // The store goes on listing a purchase that it did not finish, so the next refresh retries.
    await app.billing.finish(answer.purchase).catch(logAs(app.errorLog, 'finish purchase'));
  } else if (answer.outcome === 'none') {
    const { state } = await readPurchaseRecord(app.database);
    // Offline, Play answers from a cache that can expire.
    if (state === 'owned' && (await app.network.isOnline()))
      await savePurchaseRecord(app, NO_PURCHASE);
  }
}

async function syncWithAccount(app: App, answer: BillingAnswer): Promise<Notice | null> {
  const token = await resumeSession(app);
  if (token === null) return null;

  const result = await askServer(app, token, answer);
  if (result.outcome !== 'ok') return handleApiError(app, result);

  await writeWithProfile(app, (sql) => writeAccountPro(sql, result.reply.isPro));
  return null;
}

/** Tells the server of a purchase or a refund, if there is one, and learns if the account is Pro. */
async function askServer(
  app: App,
  token: string,
  answer: BillingAnswer,
): Promise<ApiResult<ProReply>> {
  if (answer.outcome === 'owned') {
    const result = await app.authApi.linkPurchase(token, answer.purchase.proof);
    return isProofRefused(result) ? app.authApi.readAccount(token) : result;
  }

  const { state, purchaseId } = await readPurchaseRecord(app.database);
  if (state !== 'lost') return app.authApi.readAccount(token);

  // Only Apple tells a phone of a refund.
  const result = await app.authApi.releasePurchase(token, { store: 'apple', purchaseId });
  if (result.outcome === 'ok') await savePurchaseRecord(app, NO_PURCHASE);
  return result;
}

function isProofRefused(result: ApiResult<ProReply>): boolean {
  if (result.outcome !== 'refused') return false;
  return result.code === 'linked_elsewhere' || result.code === 'invalid_proof';
}

function savePurchaseRecord(app: App, record: PurchaseRecord): Promise<void> {
  return writeWithProfile(app, (sql) => writePurchaseRecord(sql, record));
}
