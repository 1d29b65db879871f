import type { PurchaseKey } from '@ramak/contract';

/** A purchase of Pro that its store has signed. */
export interface Purchase extends PurchaseKey {
  purchasedAt: Date;
}

export interface Refund extends PurchaseKey {
  /** `null` reverses an earlier refund. */
  revokedAt: Date | null;
  /** When the store said so. Of two messages about a purchase, the later one holds. */
  signedAt: Date;
}
