import type { PurchaseProof } from '@ramak/contract';

export interface Purchase {
  id: string;
  proof: PurchaseProof;
  isAcknowledged?: boolean;
}

/** Why the store gave no price or no purchase. */
export interface BillingRefusal {
  outcome: 'none' | 'pending' | 'cancelled' | 'offline' | 'unavailable' | 'failed';
}

export type BillingAnswer = { outcome: 'owned' | 'revoked'; purchase: Purchase } | BillingRefusal;

/** `price` is formatted by the store, with its currency. */
export type PriceAnswer = { outcome: 'priced'; price: string } | BillingRefusal;

/** The phone's store, which sells Pro. Only `finish` rejects. */
export interface Billing {
  getPrice: () => Promise<PriceAnswer>;
  buy: () => Promise<BillingAnswer>;
  /** May ask for the student's store password, so only a tap calls it. */
  restore: () => Promise<BillingAnswer>;
  /** What the store lists for this phone. It shows nothing, and may answer from a cache. */
  current: () => Promise<BillingAnswer>;
  /** Tells the store that Pro was delivered. Without it, Play refunds after three days. */
  finish: (purchase: Purchase) => Promise<void>;
  /** Reports that a purchase was made, approved or refunded. Returns an unsubscribe function. */
  onChange: (listener: () => void) => () => void;
}
