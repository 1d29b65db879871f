import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings, settingsSchema } from '../src/settings';
import {
  appleDeveloperKeys,
  ENVIRONMENT,
  PLAY_ENVIRONMENT,
  playKeys,
  without,
} from './support/environment';

const GIVEN = {
  ...ENVIRONMENT,
  ...PLAY_ENVIRONMENT,
  DATABASE_URL: 'postgres://database.test/ramak',
};
const REQUIRED = Object.keys(GIVEN).filter((name) => name !== 'GOOGLE_IOS_CLIENT_ID');

const read = (changes) => readSettings(settingsSchema, { ...GIVEN, ...changes });

for (const name of REQUIRED) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => read({ [name]: undefined }), { message: `${name} is not set.` });
  });
}

for (const [name, value, expected] of [
  ['DATABASE_URL', 'localhost', 'a postgres:// address'],
  ['PORT', '70000', 'a whole number from 0 to 65535'],
  ['TRUSTED_PROXY_HOPS', 'true', 'a whole number from 0 to 10'],
  ['SUPPORT_EMAIL', 'support', 'an e-mail address'],
  ['APPLE_ENVIRONMENT', 'Xcode', 'Production or Sandbox'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8', 'the text of a Sign in with Apple .p8 file'],
  ['PLAY_LICENSE_KEY', 'abcd', 'the base64 licence key from Play Console'],
  ['PLAY_SERVICE_ACCOUNT_KEY', 'key.json', "the private_key of a service account's key file"],
]) {
  test(`${name}=${value} is explained`, () => {
    assert.throws(() => read({ [name]: value }), { message: `${name} must be ${expected}.` });
  });
}

test('every bad setting is reported at once', () => {
  assert.throws(() => read({ APPLE_TEAM_ID: '', PRO_PRODUCT_ID: '' }), {
    message: 'PRO_PRODUCT_ID is not set.\nAPPLE_TEAM_ID is not set.',
  });
});

test('a server without either store says where to start', () => {
  assert.throws(() => read(without('Apple', 'Play')), /APPLE_BUNDLE_ID or ANDROID_PACKAGE/);
});

test("Play's settings from release 1 are told what the refund feed needs", () => {
  assert.throws(() => read({ PLAY_SERVICE_ACCOUNT_EMAIL: '', PLAY_SERVICE_ACCOUNT_KEY: '' }), {
    message: 'PLAY_SERVICE_ACCOUNT_EMAIL is not set.\nPLAY_SERVICE_ACCOUNT_KEY is not set.',
  });
});

test('a key of the wrong kind is refused', () => {
  const rsaKey = playKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });

  assert.throws(() => read({ APPLE_PRIVATE_KEY: rsaKey }), /APPLE_PRIVATE_KEY must be/);
});

test("Apple's key may be given on one line", () => {
  const oneLine = ENVIRONMENT.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

  const settings = read({ APPLE_PRIVATE_KEY: oneLine });

  assert.ok(settings.apple.APPLE_PRIVATE_KEY.equals(appleDeveloperKeys.privateKey));
});

test('a blank optional setting takes its default', () => {
  assert.equal(read({ PORT: '' }).PORT, 3000);
});
