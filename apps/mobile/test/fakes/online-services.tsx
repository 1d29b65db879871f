import { Platform, Pressable } from 'react-native';
import { createFakeBilling, NEW_CUSTOMER } from '../../dev/stand-ins/billing';
import { createFakeSessionToken } from '../../dev/stand-ins/session-token';
import { createFakeAuthApi } from './auth-api';
import { inMemory } from './in-memory';

function createFakeProvider(name, appleUser) {
  const credential = { idToken: `${name} identity token` };
  return {
    Button: ({ onPress }) => (
      <Pressable role="button" aria-label={`Sign in with ${name}`} onPress={onPress} />
    ),
    identify: jest.fn(async () => ({ outcome: 'identified', credential, appleUser })),
  };
}

function createFakeGoogle() {
  return {
    ...createFakeProvider('Google'),
    signOut: jest.fn(async () => undefined),
    revokeAccess: jest.fn(async () => undefined),
  };
}

export function createFakeApple() {
  const listeners = new Set();
  return {
    ...createFakeProvider('Apple', 'apple user'),
    isRevoked: jest.fn(async () => false),
    revoke: () => listeners.forEach((listener) => listener()),
    authorizeRevoking: jest.fn(async () => ({ appleCode: 'fresh code' })),
    onRevoked(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    online: true,
    isOnline: async () => network.online,
    reconnect() {
      network.online = true;
      listeners.forEach((listener) => listener());
    },
    onOnline(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return network;
}

/** Everything that lies outside the app, and so outlives a reinstall. */
export function createFakeOnlineServices() {
  const network = createFakeNetwork();
  const authApi = createFakeAuthApi(network);

  return {
    network,
    billing: createFakeBilling(inMemory(NEW_CUSTOMER), network, authApi.takeRefund),
    authApi,
    serverUrl: 'https://ramak.test',
    signInProviders: {
      google: createFakeGoogle(),
      apple: Platform.OS === 'ios' ? createFakeApple() : null,
    },
    sessionToken: createFakeSessionToken(inMemory(null)),
    endedTokens: createFakeSessionToken(inMemory(null)),
  };
}
