import { NEEDS_INTERNET } from '@/application/account/api-notices';
import { syncWithBilling } from '@/application/account/entitlement';
import { syncWithAccount } from '@/application/account/sync-account';
import type { App } from '@/application/app';
import type { Notice } from '@/application/errors/notice';
import type { BillingAnswer, PriceAnswer } from '@/infrastructure/ports/billing';
import { logAs } from '@/infrastructure/ports/error-log';

const BILLING_NOTICES: Record<BillingAnswer['outcome'], Notice | null> = {
  owned: null,
  cancelled: null,
  // The checkout explains a pending payment for as long as it lasts.
  pending: null,
  offline: NEEDS_INTERNET,
  none: { kind: 'info', messageKey: 'pro.nothingToRestore' },
  revoked: { kind: 'info', messageKey: 'pro.refunded' },
  unavailable: { kind: 'info', messageKey: 'pro.unavailable' },
  failed: { kind: 'failure', messageKey: 'pro.failed' },
};

export async function askPrice(app: App): Promise<PriceAnswer> {
  return (await app.network.isOnline()) ? app.billing.getPrice() : { outcome: 'offline' };
}

/** Resolves with a notice if Pro was not unlocked, and with `null` after a success or a cancel. */
export async function obtainPro(app: App, method: 'buy' | 'restore'): Promise<Notice | null> {
  // Offline, StoreKit can report a cancel that the student never made.
  if (!(await app.network.isOnline())) return NEEDS_INTERNET;

  const answer = await syncWithBilling(app, await app.billing[method]());
  const accountSync = syncWithAccount(app, answer);
  // The store's cache can list a purchase that the server knows was refunded.
  const isRefunded = answer.outcome === 'owned' && !app.profile.getState().isPro;
  const restoredNothing = method === 'restore' && answer.outcome !== 'owned';
  // Only these two wait for the server, which may still unlock Pro.
  if (!isRefunded && !restoredNothing) {
    accountSync.catch(logAs(app.errorLog, 'refresh Pro'));
    return BILLING_NOTICES[answer.outcome];
  }

  const accountNotice = await accountSync;
  if (app.profile.getState().isPro) return null;
  // The account could not be checked, so "nothing to restore" might be wrong.
  if (answer.outcome === 'none' && accountNotice) return accountNotice;
  return BILLING_NOTICES[isRefunded ? 'revoked' : answer.outcome];
}
