import type { Connection, SqlReader } from '../ports/connection';
import { getRow } from './database';

/** What the store last said of Pro. `lost` is a refund that the account has yet to hear of. */
export type PurchaseRecord =
  { state: 'none'; purchaseId: null } | { state: 'owned' | 'lost'; purchaseId: string };

export function readPurchaseRecord(sql: SqlReader): Promise<PurchaseRecord> {
  return getRow(sql, 'SELECT store_state AS state, purchase_id AS purchaseId FROM entitlement');
}

export async function writePurchaseRecord(sql: Connection, record: PurchaseRecord): Promise<void> {
  await sql.runAsync('UPDATE entitlement SET store_state = ?, purchase_id = ?', [
    record.state,
    record.purchaseId,
  ]);
}

/** With nobody signed in it stores false, so an answer that arrives after sign-out grants nothing. */
export async function writeAccountPro(sql: Connection, isPro: boolean): Promise<void> {
  await sql.runAsync(
    'UPDATE entitlement SET account_pro = ? AND (SELECT auth_uid IS NOT NULL FROM profile)',
    [Number(isPro)],
  );
}
