import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { sessionToken } from './session-token';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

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

test('a token that cannot be decrypted counts as none', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await sessionToken.read()).toBeNull();
});

test('erasing deletes the stored token', async () => {
  await sessionToken.erase();

  expect(deleteItemAsync).toHaveBeenCalledWith('session-token', expect.anything());
});
