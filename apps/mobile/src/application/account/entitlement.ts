/**
 * A student is Pro while the store or the signed-in account says so. The phone keeps the last clear
 * answer of each, so Pro works offline and no failure takes it away.
 */
import {
  NO_PURCHASE,
  readPurchaseRecord,
  writePurchaseRecord,
  type PurchaseRecord,
} from '@/infrastructure/database/tables/entitlement';
import type { BillingAnswer } from '@/infrastructure/ports/billing';
import { logAs } from '@/infrastructure/ports/error-log';
import type { App } from '../app';
import type { Notice } from '../errors/notice';
import { writeWithProfile } from '../profile/profile';
import { trackPendingPayment } from './pending-payment';
import { syncWithAccount } from './sync-account';

/**
 * Brings Pro up to date with the store, and then with the account. Resolves with the reason if
 * the account could not be asked.
 */
export async function refreshEntitlement(
  app: App,
  knownAnswer?: BillingAnswer,
): Promise<Notice | null> {
  return syncWithAccount(app, await syncWithBilling(app, knownAnswer));
}

/** A background refresh. A failure is not shown, and the next refresh tries again. */
export function refreshEntitlementQuietly(app: App): void {
  refreshEntitlement(app).catch(logAs(app.errorLog, 'refresh Pro'));
}

/** Saves the store's answer and resolves with it. It never waits for the server. */
export function syncWithBilling(app: App, knownAnswer?: BillingAnswer): Promise<BillingAnswer> {
  return app.billingQueue(async () => {
    const answer = knownAnswer ?? (await app.billing.current());
    await trackPurchase(app, answer);
    await trackPendingPayment(app, answer);
    return answer;
  });
}

async function trackPurchase(app: App, answer: BillingAnswer): Promise<void> {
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

function savePurchaseRecord(app: App, record: PurchaseRecord): Promise<void> {
  return writeWithProfile(app, (sql) => writePurchaseRecord(sql, record));
}
