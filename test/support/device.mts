/** Stand-ins for the parts of a phone that accounts use. */
import { providers } from '../../apps/server/test/support/test-server';

export function createKeychainItem() {
  let value = null;
  return {
    read: async () => value,
    save: async (next) => void (value = next),
    erase: async () => void (value = null),
  };
}

export function createStoreAccount() {
  let listed = { outcome: 'none' };
  let answerToBuy;
  return {
    willAnswer: (answer) => (answerToBuy = answer),

    buy: async () => (listed = answerToBuy),
    current: async () => listed,
    finish: async () => undefined,
  };
}

export function createSignInSheets() {
  return {
    google: {
      ...createSheet(providers.google),
      signOut: async () => undefined,
      revokeAccess: async () => undefined,
    },
    apple: { ...createSheet(providers.apple), authorizeRevoking: async () => ({}) },
  };
}

function createSheet(provider) {
  let student;
  return {
    choose: (next) => (student = next),
    identify: async (nonce) => ({
      outcome: 'identified',
      credential: { idToken: await provider.idToken({ nonce, ...student }) },
    }),
  };
}
