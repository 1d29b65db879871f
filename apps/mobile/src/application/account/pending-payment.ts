import {
  readPendingRecord,
  writePendingRecord,
  type PendingRecord,
} from '@/infrastructure/database/tables/entitlement';
import type { BillingAnswer } from '@/infrastructure/ports/billing';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { App } from '../app';

/** Apple drops an unanswered request to a parent after a day, and never reports a refusal. */
const UNLISTED_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function findPendingPayment(
  sql: SqlReader,
  now: Date,
): Promise<Pick<PendingRecord, 'isListed'> | null> {
  const { pendingAt, isListed } = await readPendingRecord(sql);
  if (pendingAt === null) return null;
  return isListed || now.getTime() - pendingAt < UNLISTED_LIFETIME_MS ? { isListed } : null;
}

/** Remembers that a payment awaits approval, until the store's answer shows that it has ended. */
export async function trackPendingPayment(app: App, { outcome }: BillingAnswer): Promise<void> {
  if (outcome === 'pending') {
    const isListed = (await app.billing.current()).outcome === 'pending';
    return save(app, { pendingAt: app.clock.now().getTime(), isListed });
  }

  const { pendingAt, isListed } = await readPendingRecord(app.database);
  if (pendingAt === null) return;
  const wasDropped = isListed && outcome === 'none' && (await app.network.isOnline());
  if (outcome === 'owned' || wasDropped) await save(app, { pendingAt: null, isListed: false });
}

function save(app: App, record: PendingRecord): Promise<void> {
  return app.database.write((sql) => writePendingRecord(sql, record));
}
