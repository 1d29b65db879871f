import type { Billing, BillingAnswer, BillingRefusal } from '@/infrastructure/ports/billing';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import type { NativePurchase, NativeReply, StoreBilling } from '../../../../modules/store-billing';

/** StoreKit's names are in camel case and Play's in capitals. Any other name is a failure. */
const OUTCOMES: Record<string, BillingRefusal['outcome']> = {
  pending: 'pending',
  userCancelled: 'cancelled',
  USER_CANCELED: 'cancelled',
  networkError: 'offline',
  NETWORK_ERROR: 'offline',
  SERVICE_UNAVAILABLE: 'offline',
  noProduct: 'unavailable',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
  purchaseNotAllowed: 'unavailable',
  BILLING_UNAVAILABLE: 'unavailable',
  FEATURE_NOT_SUPPORTED: 'unavailable',
  ITEM_UNAVAILABLE: 'unavailable',
  SERVICE_DISCONNECTED: 'unavailable',
};

/** Without the native module or a product id, Pro is unavailable. */
export function createBilling(
  nativeModule: StoreBilling | null,
  productId: string,
  errorLog: ErrorLog,
): Billing {
  async function ask<Value>(
    call: (nativeModule: StoreBilling) => Promise<NativeReply<Value>>,
  ): Promise<NativeReply<Value>> {
    if (!nativeModule || productId === '') return { error: 'noProduct' };
    return call(nativeModule).catch((error: unknown) => {
      errorLog.record('call the app store', error);
      return { error: String(error) };
    });
  }

  async function current(): Promise<BillingAnswer> {
    return answerOf(await ask((nativeModule) => nativeModule.list(productId)));
  }

  return {
    current,

    async getPrice() {
      const reply = await ask((nativeModule) => nativeModule.price(productId));
      return 'error' in reply ? refusalOf(reply.error) : { outcome: 'priced', price: reply.value };
    },

    async buy() {
      // StoreKit has no "already owned", and would open its sheet again.
      const before = await current();
      if (before.outcome === 'owned') return before;

      const reply = await ask((nativeModule) => nativeModule.buy(productId));
      const isAlreadyOwned = 'error' in reply && reply.error === 'ITEM_ALREADY_OWNED';
      const answer = isAlreadyOwned ? await current() : answerOf(reply);
      return answer.outcome === 'none' ? { outcome: 'failed' } : answer;
    },

    async restore() {
      return answerOf(await ask((nativeModule) => nativeModule.restore(productId)));
    },

    async finish({ id, isAcknowledged }) {
      if (!isAcknowledged) await nativeModule?.finish(id);
    },

    onChange(listener) {
      const subscription = nativeModule?.addListener('onChange', listener);
      return () => subscription?.remove();
    },
  };
}

function answerOf(reply: NativeReply<NativePurchase[]>): BillingAnswer {
  if ('error' in reply) return refusalOf(reply.error);
  const [purchase] = reply.value;
  if (purchase?.state === 'purchased') return { outcome: 'owned', purchase };
  if (purchase?.state === 'revoked') return { outcome: 'revoked', purchase };
  return { outcome: purchase?.state === 'pending' ? 'pending' : 'none' };
}

function refusalOf(errorName: string): BillingRefusal {
  return { outcome: OUTCOMES[errorName] ?? 'failed' };
}
