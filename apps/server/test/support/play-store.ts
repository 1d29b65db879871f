import { sign } from 'node:crypto';
import { ENVIRONMENT, playKeys } from './environment';

/** A proof that the server accepts, unless `changes` make it invalid. */
export function aGoogleProof(changes = {}, key = playKeys.privateKey) {
  const json = JSON.stringify({
    packageName: ENVIRONMENT.ANDROID_PACKAGE,
    productId: ENVIRONMENT.PRO_PRODUCT_ID,
    purchaseState: 0,
    purchaseToken: 'play-token',
    ...changes,
  });
  return {
    store: 'google',
    json,
    signature: sign('sha1', Buffer.from(json), key).toString('base64'),
  };
}
