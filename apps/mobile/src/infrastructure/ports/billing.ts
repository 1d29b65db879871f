import type { PurchaseProof } from '@ramak/contract';

export interface Purchase {
  id: string;
  proof: PurchaseProof;
  isAcknowledged?: boolean;
}

/** Why the store gave no price or no purchase. */
export interface StoreRefusal {
  outcome: 'none' | 'pending' | 'cancelled' | 'offline' | 'unavailable' | 'failed';
}

export type StoreAnswer = { outcome: 'owned' | 'revoked'; purchase: Purchase } | StoreRefusal;

/** `price` is in the store's own words and currency. */
export type PriceAnswer = { outcome: 'priced'; price: string } | StoreRefusal;

/** The phone's store, which sells Pro. Only `finish` rejects. */
export interface Billing {
  getPrice: () => Promise<PriceAnswer>;
  buy: () => Promise<StoreAnswer>;
  /** May ask for the student's store password, so only a tap calls it. */
  restore: () => Promise<StoreAnswer>;
  /** What the store lists for this phone. It shows nothing, and may answer from a cache. */
  current: () => Promise<StoreAnswer>;
  /** Tells the store that Pro was delivered. Without it, Play refunds after three days. */
  finish: (purchase: Purchase) => Promise<void>;
  /** Reports that a purchase was made, approved or refunded. Returns the way to stop. */
  onChange: (listener: () => void) => () => void;
}
