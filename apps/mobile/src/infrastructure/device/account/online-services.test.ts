import { Platform } from 'react-native';
import { createOnlineServices } from './online-services';

jest.mock('react-native-nitro-google-signin', () => ({}));

function providersWith(changes) {
  const { signInProviders } = createOnlineServices({
    serverUrl: 'https://ramak.example',
    proProductId: 'ramak_pro',
    googleWebClientId: 'web.apps.googleusercontent.com',
    googleIosClientId: 'ios.apps.googleusercontent.com',
    ...changes,
  });
  return Object.keys(signInProviders).filter((name) => signInProviders[name] !== null);
}

test('only iOS offers Apple beside Google', () => {
  expect(providersWith({})).toEqual(
    Platform.select({ ios: ['google', 'apple'], android: ['google'] }),
  );
});

test('without a server there is no sign-in', () => {
  expect(providersWith({ serverUrl: '' })).toEqual([]);
});

test('a setting that is left out counts as empty', () => {
  expect(providersWith({ serverUrl: undefined })).toEqual([]);
});

test('Google needs the web client id', () => {
  expect(providersWith({ googleWebClientId: '' })).not.toContain('google');
});

test('only iOS needs Google’s iOS client id', () => {
  expect(providersWith({ googleIosClientId: '' })).toEqual(
    Platform.select({ ios: ['apple'], android: ['google'] }),
  );
});
