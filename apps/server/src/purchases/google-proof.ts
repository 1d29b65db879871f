import { verify } from 'node:crypto';
import { z } from 'zod';
import type { Settings } from '../settings';

/** The value in the signed JSON. Play signs pending purchases too, with state 4. */
const PURCHASED_STATE = 0;

const playPurchase = z.object({
  purchaseToken: z.string(),
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
});

/** Checks a purchase that Play signed without calling Google, and returns the purchase's id. */
export function verifyGoogleProof(json: string, signature: string, settings: Settings): string {
  // Play signs with SHA-1.
  const isSigned = verify(
    'sha1',
    Buffer.from(json),
    settings.PLAY_LICENSE_KEY,
    Buffer.from(signature, 'base64'),
  );
  if (!isSigned) throw new Error("The signature is not Play's");

  const purchase = playPurchase.parse(JSON.parse(json));
  const isPaidPro =
    purchase.packageName === settings.ANDROID_PACKAGE &&
    purchase.productId === settings.PRO_PRODUCT_ID &&
    purchase.purchaseState === PURCHASED_STATE;
  if (!isPaidPro) throw new Error('The purchase is not a paid Pro purchase');
  return purchase.purchaseToken;
}
