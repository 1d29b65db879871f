import { verify } from 'node:crypto';
import { z } from 'zod';
import type { PlaySettings } from '../settings';
import type { Purchase, Refund } from './purchase';
import { listVoidedPurchases } from './voided-purchases';

/** The value in the signed JSON. Play signs pending purchases too, with state 4. */
const PURCHASED_STATE = 0;

export interface PlayStore {
  /** Throws for anything but a paid purchase of Pro that Play signed. It does not call Google. */
  verifyPurchase: (json: string, signature: string) => Purchase;
  /** The refunds of the last 30 days, a page at a time. */
  listRefunds: () => AsyncIterable<Refund[]>;
}

export function createPlayStore(
  settings: PlaySettings,
  productId: string,
  fetchFromGoogle: typeof fetch,
): PlayStore {
  const paidPro = z.object({
    packageName: z.literal(settings.ANDROID_PACKAGE),
    productId: z.literal(productId),
    purchaseState: z.literal(PURCHASED_STATE),
    purchaseToken: z.string(),
    purchaseTime: z.number(),
  });

  return {
    verifyPurchase(json, signature) {
      // Play signs with SHA-1.
      const isSigned = verify(
        'sha1',
        Buffer.from(json),
        settings.PLAY_LICENSE_KEY,
        Buffer.from(signature, 'base64'),
      );
      if (!isSigned) throw new Error("The signature is not Play's");

      const { purchaseToken, purchaseTime } = paidPro.parse(JSON.parse(json));
      return { store: 'google', purchaseId: purchaseToken, purchasedAt: new Date(purchaseTime) };
    },

    listRefunds: () => listVoidedPurchases(settings, fetchFromGoogle),
  };
}
