import { generateKeyPairSync } from 'node:crypto';

export const appleDeveloperKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const playKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Every required setting but the database. */
export const ENVIRONMENT = {
  TRUSTED_PROXY_HOPS: '0',
  SUPPORT_EMAIL: 'support@ramak.test',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
  APPLE_BUNDLE_ID: 'test.ramak.ios',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: appleDeveloperKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  ANDROID_PACKAGE: 'test.ramak.android',
  PLAY_LICENSE_KEY: playKeys.publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
  PRO_PRODUCT_ID: 'pro',
};
