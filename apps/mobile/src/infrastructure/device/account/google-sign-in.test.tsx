import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn as library } from 'react-native-nitro-google-signin';
import { createFakeErrorLog } from '@test/fakes/error-log';
import { InjectedFault } from '@test/fakes/faults';
import { createGoogleSignIn } from './google-sign-in';

jest.mock('react-native-nitro-google-signin', () => ({
  GoogleSignInButton: 'GoogleSignInButton',
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(async () => ({ type: 'success', data: { idToken: 'signed' } })),
    signIn: jest.fn(),
    signOut: jest.fn(),
    getCurrentUser: jest.fn(() => ({ user: { id: '108' } })),
    revokeAccess: jest.fn(),
  },
}));

const google = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' }, createFakeErrorLog());

test('each attempt is configured with its own nonce', async () => {
  await google.identify('first');
  await google.identify('second');

  expect(library.configure.mock.calls).toEqual([
    [{ webClientId: 'web', iosClientId: 'ios', nonce: 'first' }],
    [{ webClientId: 'web', iosClientId: 'ios', nonce: 'second' }],
  ]);
});

test('a chosen account gives its identity token', async () => {
  expect(await google.identify('nonce')).toEqual({
    outcome: 'identified',
    credential: { idToken: 'signed' },
  });
});

test.each([
  ['cancelled', 'cancelled'],
  ['noSavedCredentialFound', 'failed'],
])('the library’s %s means %s', async (type, outcome) => {
  library.presentExplicitSignIn.mockResolvedValueOnce({ type, data: null });

  expect(await google.identify('nonce')).toEqual({ outcome });
});

test('a phone without Play services fails', async () => {
  library.checkPlayServices.mockRejectedValueOnce(new InjectedFault('Not available'));

  expect(await google.identify('nonce')).toEqual({ outcome: 'failed' });
});

test('signing out makes the library forget the account', async () => {
  await google.signOut();

  expect(library.signOut).toHaveBeenCalled();
});

test('access is revoked for the current user', async () => {
  await google.revokeAccess();

  expect(library.revokeAccess).toHaveBeenCalledWith('108');
});

test('only iOS restores the user before revoking', async () => {
  await google.revokeAccess();

  expect(library.signIn).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('the button leaves signing in to the app', () => {
  const onPress = jest.fn();

  render(<google.Button size="wide" onPress={onPress} />);

  expect(screen.root.props).toMatchObject({ signInBehavior: 'none', onPress });
});
