import { z } from 'zod';
import type { Billing, BillingAnswer, Purchase } from '@/infrastructure/ports/billing';
import type { Network } from '@/infrastructure/ports/network';
import type { PersistedValue } from './persisted-value';

export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'pending', 'offline'] as const;
type BillingMode = (typeof BILLING_MODES)[number];

export const billingRecords = z.object({
  mode: z.enum(BILLING_MODES),
  purchase: z.enum(['none', 'pending', 'owned', 'revoked']),
  isListedOnPhone: z.boolean(),
});
type BillingRecords = z.infer<typeof billingRecords>;

export const NEW_CUSTOMER: BillingRecords = {
  mode: 'succeed',
  purchase: 'none',
  isListedOnPhone: true,
};

const PRICE = '₺149,99';
const PURCHASE: Purchase = { id: 'purchase-1', proof: { store: 'apple', jws: 'purchase-1' } };

export interface FakeBilling extends Billing {
  mode: () => BillingMode;
  /** Decides how Buy and Restore end. */
  setMode: (mode: BillingMode) => Promise<void>;
  /** Lets a pending payment go through. */
  approve: () => Promise<void>;
  refund: () => Promise<void>;
  /** The store keeps the purchase, but does not list it until the next Buy or Restore. */
  simulateReinstall: () => Promise<void>;
}

export function createFakeBilling(
  records: PersistedValue<BillingRecords>,
  network: Network,
): FakeBilling {
  const listeners = new Set<() => void>();

  function change(changes: Partial<BillingRecords>): Promise<void> {
    return records.set({ ...records.get(), ...changes });
  }

  function currentAnswer(): BillingAnswer {
    const outcome = records.get().isListedOnPhone ? records.get().purchase : 'none';
    if (outcome === 'none' || outcome === 'pending') return { outcome };
    return { outcome, purchase: PURCHASE };
  }

  async function isReachable(): Promise<boolean> {
    return records.get().mode !== 'offline' && (await network.isOnline());
  }

  async function openSheet(purchase: BillingRecords['purchase']): Promise<BillingAnswer> {
    if (!(await isReachable())) return { outcome: 'offline' };
    if (records.get().mode === 'cancel') return { outcome: 'cancelled' };
    if (records.get().mode === 'fail') return { outcome: 'failed' };
    await change({ purchase, isListedOnPhone: true });
    return currentAnswer();
  }

  async function changePurchaseState(
    from: BillingRecords['purchase'],
    to: BillingRecords['purchase'],
  ): Promise<void> {
    if (records.get().purchase !== from) return;
    await change({ purchase: to, isListedOnPhone: true });
    for (const listener of listeners) listener();
  }

  return {
    mode: () => records.get().mode,
    setMode: (mode) => change({ mode }),
    approve: () => changePurchaseState('pending', 'owned'),
    refund: () => changePurchaseState('owned', 'revoked'),
    simulateReinstall: () => change({ isListedOnPhone: false }),

    async getPrice() {
      return (await isReachable()) ? { outcome: 'priced', price: PRICE } : { outcome: 'offline' };
    },
    buy() {
      const { mode, purchase } = records.get();
      return openSheet(mode === 'pending' && purchase !== 'owned' ? 'pending' : 'owned');
    },
    restore: () => openSheet(records.get().purchase),
    current: () => Promise.resolve(currentAnswer()),
    finish: () => Promise.resolve(),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
