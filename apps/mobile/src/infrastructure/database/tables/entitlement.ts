import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import { getRow } from '../database';

/** What the store last said of Pro. `lost` is a refund that the account has yet to hear of. */
export type PurchaseRecord =
  { state: 'none'; purchaseId: null } | { state: 'owned' | 'lost'; purchaseId: string };

export const NO_PURCHASE: PurchaseRecord = { state: 'none', purchaseId: null };

export function readPurchaseRecord(sql: SqlReader): Promise<PurchaseRecord> {
  return getRow(sql, 'SELECT store_state AS state, purchase_id AS purchaseId FROM entitlement');
}

/** The server's word on a refund holds until the store's answer changes. */
export async function writePurchaseRecord(sql: Connection, record: PurchaseRecord): Promise<void> {
  const before = await readPurchaseRecord(sql);
  if (before.state === record.state && before.purchaseId === record.purchaseId) return;

  await sql.runAsync('UPDATE entitlement SET store_state = ?, purchase_id = ?, is_refunded = 0', [
    record.state,
    record.purchaseId,
  ]);
}

/** Leaves alone a purchase that was made while the server was being asked. */
export async function writeRefunded(
  sql: Connection,
  purchaseId: string,
  isRefunded: boolean,
): Promise<void> {
  await sql.runAsync('UPDATE entitlement SET is_refunded = ? WHERE purchase_id = ?', [
    Number(isRefunded),
    purchaseId,
  ]);
}

/** Leaves alone a purchase that was made while the account was being told of the refund. */
export async function forgetLostPurchase(sql: Connection): Promise<void> {
  if ((await readPurchaseRecord(sql)).state === 'lost') await writePurchaseRecord(sql, NO_PURCHASE);
}

export async function writeAccountPro(sql: Connection, isPro: boolean): Promise<void> {
  await sql.runAsync('UPDATE entitlement SET account_pro = ?', [Number(isPro)]);
}

export interface PendingRecord {
  /** When the store last called a payment pending, in milliseconds. */
  pendingAt: number | null;
  /** Play lists a pending payment until it ends. The App Store reports it once, in answer to Buy. */
  isListed: boolean;
}

export async function readPendingRecord(sql: SqlReader): Promise<PendingRecord> {
  const row = await getRow<{ pendingAt: number | null; isListed: number }>(
    sql,
    'SELECT pending_at AS pendingAt, is_pending_listed AS isListed FROM entitlement',
  );
  return { ...row, isListed: row.isListed === 1 };
}

export async function writePendingRecord(sql: Connection, record: PendingRecord): Promise<void> {
  await sql.runAsync('UPDATE entitlement SET pending_at = ?, is_pending_listed = ?', [
    record.pendingAt,
    Number(record.isListed),
  ]);
}
