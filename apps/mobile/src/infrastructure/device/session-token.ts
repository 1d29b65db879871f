import * as SecureStore from 'expo-secure-store';
import type { SessionToken } from '../ports/sign-in';

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const sessionToken: SessionToken = {
  // A transfer between Android phones brings the token along, but not the key that decrypts it.
  read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  save: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
