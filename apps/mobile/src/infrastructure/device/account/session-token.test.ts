import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { createFakeErrorLog } from '@test/fakes/error-log';
import { InjectedFault } from '@test/fakes/faults';
import { createSessionToken } from './session-token';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const sessionToken = createSessionToken('session-token', createFakeErrorLog());

test('the token is stored for this device only', async () => {
  await sessionToken.save('secret');

  expect(setItemAsync).toHaveBeenCalledWith('session-token', 'secret', {
    keychainAccessible: 'this device only',
  });
});

test('the token is read from where it was stored', async () => {
  getItemAsync.mockImplementation(async (key) => (key === 'session-token' ? 'secret' : null));

  expect(await sessionToken.read()).toBe('secret');
});

test('a token that cannot be read counts as none only on Android', async () => {
  getItemAsync.mockRejectedValue(new InjectedFault('Could not decrypt the value'));

  const outcome = await sessionToken.read().catch(() => 'failed');

  expect(outcome).toBe(Platform.select({ android: null, ios: 'failed' }));
});

test('erasing deletes the stored token', async () => {
  await sessionToken.erase();

  expect(deleteItemAsync).toHaveBeenCalledWith('session-token', expect.anything());
});
