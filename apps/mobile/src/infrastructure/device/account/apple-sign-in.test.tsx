import { render, screen } from '@testing-library/react-native';
import {
  addRevokeListener,
  AppleAuthenticationCredentialState,
  AppleAuthenticationScope,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { createFakeErrorLog } from '@test/fakes/error-log';
import { InjectedFault } from '@test/fakes/faults';
import { createAppleSignIn } from './apple-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
  getCredentialStateAsync: jest.fn(),
  addRevokeListener: jest.fn(),
  formatFullName: ({ givenName, familyName }) => [givenName, familyName].join(' ').trim(),
}));

const CANCEL = Object.assign(new InjectedFault('Cancelled'), { code: 'ERR_REQUEST_CANCELED' });
const FAILURE = Object.assign(new InjectedFault('Failed'), { code: 'ERR_REQUEST_UNKNOWN' });
const FULL_NAME = { givenName: 'Ece', familyName: 'Işık' };

function answerNextSheet(fields = {}) {
  signInAsync.mockResolvedValueOnce({
    user: 'ece',
    identityToken: 'signed',
    authorizationCode: 'code',
    fullName: { givenName: null, familyName: null },
    ...fields,
  });
}

test('the sheet asks for the name alone, under the server’s nonce', async () => {
  answerNextSheet();

  await createAppleSignIn(createFakeErrorLog()).identify('nonce');

  expect(signInAsync).toHaveBeenCalledWith({
    nonce: 'nonce',
    requestedScopes: [AppleAuthenticationScope.FULL_NAME],
  });
});

test('a first sign-in gives the name with the token', async () => {
  answerNextSheet({ fullName: FULL_NAME });

  expect(await createAppleSignIn(createFakeErrorLog()).identify('nonce')).toEqual({
    outcome: 'identified',
    credential: { idToken: 'signed', displayName: 'Ece Işık' },
    appleUser: 'ece',
  });
});

test('a second try still has the name that Apple gave only once', async () => {
  const apple = createAppleSignIn(createFakeErrorLog());
  answerNextSheet({ fullName: FULL_NAME });
  answerNextSheet();
  await apple.identify('first');

  const { credential } = await apple.identify('second');

  expect(credential.displayName).toBe('Ece Işık');
});

test('a held name is not given to another user', async () => {
  const apple = createAppleSignIn(createFakeErrorLog());
  answerNextSheet({ fullName: FULL_NAME });
  answerNextSheet({ user: 'can' });
  await apple.identify('first');

  const { credential } = await apple.identify('second');

  expect(credential.displayName).toBeUndefined();
});

test.each([
  ['cancelled', CANCEL],
  ['failed', FAILURE],
])('a sign-in can end as %s', async (outcome, error) => {
  signInAsync.mockRejectedValueOnce(error);

  expect(await createAppleSignIn(createFakeErrorLog()).identify('nonce')).toEqual({ outcome });
});

test('revoking is authorized by a fresh code', async () => {
  answerNextSheet();

  expect(await createAppleSignIn(createFakeErrorLog()).authorizeRevoking()).toEqual({
    appleCode: 'code',
  });
});

test('authorizing can be cancelled', async () => {
  signInAsync.mockRejectedValueOnce(CANCEL);

  expect(await createAppleSignIn(createFakeErrorLog()).authorizeRevoking()).toBe('cancelled');
});

test('a sheet that fails authorizes without a code', async () => {
  signInAsync.mockRejectedValueOnce(FAILURE);

  expect(await createAppleSignIn(createFakeErrorLog()).authorizeRevoking()).toEqual({});
});

test('a revocation from Apple reaches the listener', () => {
  const listener = jest.fn();

  createAppleSignIn(createFakeErrorLog()).onRevoked(listener);

  expect(addRevokeListener).toHaveBeenCalledWith(listener);
});

test('the button is as large as Google’s', () => {
  const { Button } = createAppleSignIn(createFakeErrorLog());

  render(<Button size="wide" onPress={jest.fn()} />);

  expect(screen.root).toHaveStyle({ width: 312, height: 48 });
});

test.each([
  ['REVOKED', true],
  ['AUTHORIZED', false],
  ['NOT_FOUND', false],
])('for the credential state %s, isRevoked is %s', async (state, isRevoked) => {
  getCredentialStateAsync.mockResolvedValue(AppleAuthenticationCredentialState[state]);

  expect(await createAppleSignIn(createFakeErrorLog()).isRevoked('ece')).toBe(isRevoked);
});
