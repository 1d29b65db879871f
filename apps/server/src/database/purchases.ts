import type { PurchaseKey } from '@ramak/contract';
import type { Purchase } from '../purchases/purchase';
import type { Database } from './database';

const TIME_BETWEEN_MOVES = '30 days';

/** The first account to claim a purchase keeps it. Returns whether that is this one. */
export async function claimPurchase(
  database: Database,
  uid: string,
  { store, purchaseId, purchasedAt }: Purchase,
): Promise<boolean> {
  // A new purchase may reuse the id of a refunded one, whose link must not stand in its way.
  await database.query(
    `DELETE FROM purchases WHERE store = $1 AND purchase_id = $2 AND user_id <> $3
       AND NOT EXISTS (SELECT FROM paid_purchases WHERE store = $1 AND purchase_id = $2)`,
    [store, purchaseId, uid],
  );
  const owned = await database.query(
    `INSERT INTO purchases (store, purchase_id, user_id, purchased_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (store, purchase_id)
       DO UPDATE SET purchased_at = greatest(purchases.purchased_at, excluded.purchased_at)
       WHERE purchases.user_id = excluded.user_id
     RETURNING user_id`,
    [store, purchaseId, uid, purchasedAt],
  );
  return owned.length > 0;
}

/** Takes a purchase from another account. Does nothing if it was moved too recently. */
export async function movePurchase(
  database: Database,
  uid: string,
  { store, purchaseId }: PurchaseKey,
): Promise<void> {
  await database.query(
    `UPDATE purchases SET user_id = $3, moved_at = now()
     WHERE store = $1 AND purchase_id = $2 AND user_id <> $3
       AND (moved_at IS NULL OR moved_at + $4 <= now())`,
    [store, purchaseId, uid, TIME_BETWEEN_MOVES],
  );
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
  const purchases = await database.query('SELECT FROM paid_purchases WHERE user_id = $1', [uid]);
  return purchases.length > 0;
}
