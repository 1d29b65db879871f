import type { Purchase, Refund } from '../purchases/purchase';
import type { Database } from './database';

/** Keeps the store's latest word on each purchase, whether or not an account has it. */
export async function saveRefunds(database: Database, refunds: Refund[]): Promise<void> {
  await database.query(
    `INSERT INTO refunds (store, purchase_id, revoked_at, signed_at)
     SELECT DISTINCT ON (store, "purchaseId") * FROM json_to_recordset($1)
       AS (store text, "purchaseId" text, "revokedAt" timestamptz, "signedAt" timestamptz)
     ORDER BY store, "purchaseId", "signedAt" DESC
     ON CONFLICT (store, purchase_id)
       DO UPDATE SET revoked_at = excluded.revoked_at, signed_at = excluded.signed_at
       WHERE excluded.signed_at > refunds.signed_at`,
    [JSON.stringify(refunds)],
  );
}

/** The rule of the `paid_purchases` view, for a purchase that may not be stored yet. */
export async function isRefunded(
  database: Database,
  { store, purchaseId, purchasedAt }: Purchase,
): Promise<boolean> {
  const refunds = await database.query(
    'SELECT FROM refunds WHERE store = $1 AND purchase_id = $2 AND revoked_at >= $3',
    [store, purchaseId, purchasedAt],
  );
  return refunds.length > 0;
}
