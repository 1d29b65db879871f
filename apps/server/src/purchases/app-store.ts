import { z } from 'zod';
import type { AppleSettings } from '../settings';
import { verifySigned } from './apple-chain';
import type { Purchase, Refund } from './purchase';

const REVERSAL = 'REFUND_REVERSED';
/** `REVOKE` is the end of Family Sharing. */
const REFUND_NOTIFICATIONS = ['REFUND', 'REVOKE', REVERSAL];

const time = z.number().transform((milliseconds) => new Date(milliseconds));

/** Checks what the App Store signed, without calling Apple. */
export interface AppStore {
  /** Rejects anything but a StoreKit 2 transaction that paid for Pro. */
  verifyPurchase: (jws: string) => Promise<Purchase>;
  /** `null` for a genuine notification that is not about a refund of Pro. Rejects any other. */
  readRefund: (signedPayload: string) => Promise<Refund | null>;
}

export function createAppStore(settings: AppleSettings, productId: string, root: string): AppStore {
  const thisApp = z.object({
    bundleId: z.literal(settings.APPLE_BUNDLE_ID),
    environment: z.literal(settings.APPLE_ENVIRONMENT),
  });
  const transactionPayload = thisApp.extend({
    originalTransactionId: z.string(),
    productId: z.string(),
    purchaseDate: time,
    revocationDate: time.optional(),
  });
  const notificationData = thisApp.extend({ signedTransactionInfo: z.string() });
  const notificationPayload = z.object({
    notificationType: z.string(),
    signedDate: time,
    data: z.unknown().optional(),
  });

  async function readTransaction(jws: string): Promise<z.infer<typeof transactionPayload>> {
    return transactionPayload.parse(await verifySigned(jws, root));
  }

  return {
    async verifyPurchase(jws) {
      const transaction = await readTransaction(jws);
      if (transaction.productId !== productId || transaction.revocationDate)
        throw new Error('The transaction is not a paid Pro purchase');
      return {
        store: 'apple',
        purchaseId: transaction.originalTransactionId,
        purchasedAt: transaction.purchaseDate,
      };
    },

    async readRefund(signedPayload) {
      const payload = await verifySigned(signedPayload, root);
      const { notificationType, signedDate, data } = notificationPayload.parse(payload);
      if (!REFUND_NOTIFICATIONS.includes(notificationType)) return null;

      const transaction = await readTransaction(notificationData.parse(data).signedTransactionInfo);
      if (transaction.productId !== productId) return null;
      return {
        store: 'apple',
        purchaseId: transaction.originalTransactionId,
        revokedAt:
          notificationType === REVERSAL ? null : (transaction.revocationDate ?? signedDate),
        // A retry keeps this date, so it cannot undo a later notification.
        signedAt: signedDate,
      };
    },
  };
}
