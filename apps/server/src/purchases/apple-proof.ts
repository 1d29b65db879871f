import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import type { Settings } from '../settings';
import { appStoreKeyOf } from './apple-chain';

/** The third certificate is the sender's own copy of the root, which proves nothing. */
const transactionHeader = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });

const transactionPayload = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

/** Checks a StoreKit 2 signed transaction without calling Apple, and returns the purchase's id. */
export async function verifyAppleProof(
  jws: string,
  root: string,
  settings: Settings,
): Promise<string> {
  const [leaf, intermediate] = transactionHeader.parse(decodeProtectedHeader(jws)).x5c;
  const transaction = transactionPayload.parse(decodeJwt(jws));

  // A purchase outlives the certificate that signed it, so the chain is checked as of its date.
  const key = await appStoreKeyOf({ leaf, intermediate, root }, new Date(transaction.signedDate));
  await compactVerify(jws, key, { algorithms: ['ES256'] });

  const isPaidPro =
    transaction.bundleId === settings.APPLE_BUNDLE_ID &&
    transaction.productId === settings.PRO_PRODUCT_ID &&
    transaction.environment === settings.APPLE_ENVIRONMENT &&
    transaction.revocationDate === undefined;
  if (!isPaidPro) throw new Error('The transaction is not a paid Pro purchase');
  return transaction.originalTransactionId;
}
