import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import type { SessionToken } from '@/infrastructure/ports/sign-in';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSessionToken(key: string, errorLog: ErrorLog): SessionToken {
  return {
    async read() {
      try {
        return await SecureStore.getItemAsync(key, OPTIONS);
      } catch (error) {
        // iOS fails only while locked. Android keeps failing once the token's key is lost.
        if (Platform.OS === 'ios') throw error;
        errorLog.record('read session token', error);
        return null;
      }
    },
    save: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
    erase: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
