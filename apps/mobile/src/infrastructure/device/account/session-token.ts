import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { SessionToken } from '@/infrastructure/ports/sign-in';

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const sessionToken: SessionToken = {
  async read() {
    try {
      return await SecureStore.getItemAsync(KEY, OPTIONS);
    } catch (error) {
      // Android fails for good, on a token whose key is lost. iOS fails in passing, while locked.
      if (Platform.OS === 'android') return null;
      throw error;
    }
  },
  save: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
