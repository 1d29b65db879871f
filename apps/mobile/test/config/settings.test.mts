import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireFromApp } from './expo-tools.mts';

function configWith(extra) {
  return requireFromApp('./app.config.js')({ config: { extra, plugins: [] } });
}

test('Google’s URL scheme is the iOS client id reversed', () => {
  const { plugins } = configWith({ googleIosClientId: '123-abc.apps.googleusercontent.com' });

  assert.deepEqual(plugins[0], [
    'react-native-nitro-google-signin',
    { iosUrlScheme: 'com.googleusercontent.apps.123-abc' },
  ]);
});

test('good settings reach the app', () => {
  const settings = { serverUrl: 'https://ramak.example', proProductId: 'ramak_pro' };

  assert.deepEqual(configWith(settings).extra, settings);
});

for (const [name, value] of Object.entries({
  serverUrl: 'http://ramak.example',
  proProductId: 'Ramak Pro',
  googleWebClientId: 'GOCSPX-a-client-secret',
  googleIosClientId: 'com.googleusercontent.apps.123-abc',
})) {
  test(`a malformed ${name} stops the build by name`, () => {
    assert.throws(() => configWith({ [name]: value }), new RegExp(`extra.${name} in app.json`));
  });
}
