import type { SessionToken } from '@/infrastructure/ports/sign-in';
import type { PersistedValue } from './persisted-value';

/** Like the iOS keychain, it outlives a reset of the app. */
export function createFakeSessionToken(token: PersistedValue<string | null>): SessionToken {
  return {
    read: () => Promise.resolve(token.get()),
    save: token.set,
    erase: () => token.set(null),
  };
}
