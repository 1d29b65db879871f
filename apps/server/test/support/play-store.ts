import { sign } from 'node:crypto';
import { ENVIRONMENT, PLAY_ENVIRONMENT, playKeys } from './environment';

/** A proof that the server accepts, unless `changes` make it invalid. */
export function aGoogleProof(changes = {}, key = playKeys.privateKey) {
  const json = JSON.stringify({
    packageName: PLAY_ENVIRONMENT.ANDROID_PACKAGE,
    productId: ENVIRONMENT.PRO_PRODUCT_ID,
    purchaseTime: Date.parse('2024-04-01'),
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
