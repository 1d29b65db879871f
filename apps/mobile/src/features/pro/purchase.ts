import { NEEDS_INTERNET } from '@/application/account/api-notices';
import { refreshEntitlement } from '@/application/account/entitlement';
import type { App } from '@/application/app';
import type { Notice } from '@/application/errors/notice';
import type { BillingAnswer, PriceAnswer } from '@/infrastructure/ports/billing';

const BILLING_NOTICES: Record<BillingAnswer['outcome'], Notice | null> = {
  owned: null,
  cancelled: null,
  offline: NEEDS_INTERNET,
  none: { kind: 'info', messageKey: 'pro.nothingToRestore' },
  revoked: { kind: 'info', messageKey: 'pro.refunded' },
  pending: { kind: 'info', messageKey: 'pro.pending' },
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

  const answer = await app.billing[method]();
  const accountNotice = await refreshEntitlement(app, answer);
  if (app.profile.getState().isPro) return null;
  // The account could not be checked, so "nothing to restore" might be wrong.
  if (answer.outcome === 'none' && accountNotice) return accountNotice;
  return BILLING_NOTICES[answer.outcome];
}
