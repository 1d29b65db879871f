import { z } from 'zod';
import type { Billing, BillingAnswer } from '@/infrastructure/ports/billing';
import type { Network } from '@/infrastructure/ports/network';
import type { PersistedValue } from './persisted-value';

export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'pending', 'offline'] as const;
type BillingMode = (typeof BILLING_MODES)[number];

export const billingRecords = z.object({
  mode: z.enum(BILLING_MODES),
  purchase: z.enum(['none', 'pending', 'owned', 'revoked']),
  purchaseId: z.string().default('purchase-1'),
  isListedOnPhone: z.boolean(),
});
type BillingRecords = z.infer<typeof billingRecords>;

export const NEW_CUSTOMER: BillingRecords = {
  mode: 'succeed',
  purchase: 'none',
  purchaseId: '',
  isListedOnPhone: true,
};

const PRICE = '₺149,99';

export interface FakeBilling extends Billing {
  mode: () => BillingMode;
  /** Decides how Buy and Restore end. */
  setMode: (mode: BillingMode) => Promise<void>;
  /** Lets a pending payment go through. */
  approve: () => Promise<void>;
  /** Tells the server as well as the phone, as Apple does. */
  refund: () => Promise<void>;
  /** The store keeps the purchase, but does not list it until the next Buy or Restore. */
  simulateReinstall: () => Promise<void>;
}

export function createFakeBilling(
  records: PersistedValue<BillingRecords>,
  network: Network,
  notifyServer: (refundedId: string) => Promise<unknown>,
): FakeBilling {
  const listeners = new Set<() => void>();

  function change(changes: Partial<BillingRecords>): Promise<void> {
    return records.set({ ...records.get(), ...changes });
  }

  function currentAnswer(): BillingAnswer {
    const outcome = records.get().isListedOnPhone ? records.get().purchase : 'none';
    if (outcome === 'none' || outcome === 'pending') return { outcome };
    const id = records.get().purchaseId;
    return { outcome, purchase: { id, proof: { store: 'apple', jws: id } } };
  }

  async function isReachable(): Promise<boolean> {
    return records.get().mode !== 'offline' && (await network.isOnline());
  }

  async function openSheet(changes: Partial<BillingRecords>): Promise<BillingAnswer> {
    if (!(await isReachable())) return { outcome: 'offline' };
    if (records.get().mode === 'cancel') return { outcome: 'cancelled' };
    if (records.get().mode === 'fail') return { outcome: 'failed' };
    await change({ ...changes, isListedOnPhone: true });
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
    async refund() {
      if (records.get().purchase === 'owned') await notifyServer(records.get().purchaseId);
      await changePurchaseState('owned', 'revoked');
    },
    simulateReinstall: () => change({ isListedOnPhone: false }),

    async getPrice() {
      return (await isReachable()) ? { outcome: 'priced', price: PRICE } : { outcome: 'offline' };
    },
    buy() {
      const { mode, purchase } = records.get();
      if (purchase === 'owned') return openSheet({});
      const purchaseId = `purchase-${Math.random().toString(36).slice(2)}`;
      return openSheet({ purchase: mode === 'pending' ? 'pending' : 'owned', purchaseId });
    },
    restore: () => openSheet({}),
    current: () => Promise.resolve(currentAnswer()),
    finish: () => Promise.resolve(),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
