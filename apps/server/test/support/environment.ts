import { generateKeyPairSync } from 'node:crypto';

export const appleDeveloperKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const playKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Every setting but the database's and Play's. With these, a server calls nobody by itself. */
export const ENVIRONMENT = {
  TRUSTED_PROXY_HOPS: '0',
  SUPPORT_EMAIL: 'support@ramak.test',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
  APPLE_BUNDLE_ID: 'test.ramak.ios',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: appleDeveloperKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  PRO_PRODUCT_ID: 'pro',
};

/** With these, a server asks for Play's refunds as it starts. Give it the stand-in for Google too. */
export const PLAY_ENVIRONMENT = {
  ANDROID_PACKAGE: 'test.ramak.android',
  PLAY_LICENSE_KEY: playKeys.publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
  PLAY_SERVICE_ACCOUNT_EMAIL: 'refunds@ramak.test',
  PLAY_SERVICE_ACCOUNT_KEY: serviceAccountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

const GROUPS = { Apple: /^APPLE_/, Play: /^(PLAY|ANDROID)_/, Google: /^GOOGLE_/ };

/** Changes that unset every setting of these groups. */
export function without(...groups) {
  const names = Object.keys({ ...ENVIRONMENT, ...PLAY_ENVIRONMENT });
  const unset = names.filter((name) => groups.some((group) => GROUPS[group].test(name)));
  return Object.fromEntries(unset.map((name) => [name, undefined]));
}
