import type { PurchaseKey } from '@ramak/contract';
import type { Database } from './database';

/** The first account to claim a purchase keeps it. Returns whether that is this one. */
export async function claimPurchase(
  database: Database,
  uid: string,
  { store, purchaseId }: PurchaseKey,
): Promise<boolean> {
  await database.query(
    'INSERT INTO purchases (store, purchase_id, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [store, purchaseId, uid],
  );
  const [owner] = await database.query<{ uid: string }>(
    'SELECT user_id AS uid FROM purchases WHERE store = $1 AND purchase_id = $2',
    [store, purchaseId],
  );
  return owner?.uid === uid;
}

/** Leaves another account's purchase alone. */
export async function releasePurchase(
  database: Database,
  uid: string,
  { store, purchaseId }: PurchaseKey,
): Promise<void> {
  await database.query(
    'DELETE FROM purchases WHERE store = $1 AND purchase_id = $2 AND user_id = $3',
    [store, purchaseId, uid],
  );
}

export async function hasPurchase(database: Database, uid: string): Promise<boolean> {
  const purchases = await database.query('SELECT FROM purchases WHERE user_id = $1', [uid]);
  return purchases.length > 0;
}
