import { act, screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { createFakeApple } from '@test/fakes/online-services';
import { aProApp, isPro, onAnotherPhone, signedIn } from '@test/support/accounts';
import { anApp, renderApp } from '@test/support/app';
import { doubleTap, settle, tap } from '@test/support/student';

const GOOGLE = 'Sign in with Google';

async function openAccount({ signedInWith, start = anApp } = {}) {
  const app = await start();
  app.signInProviders.apple = createFakeApple();
  if (signedInWith) await signedIn(app, signedInWith);
  await renderApp(app, '/account');
  return app;
}

async function deleteAccount() {
  await tap('Delete account');
  await tap('Delete account');
}

function uidOf(app) {
  return app.profile.getState().authUid;
}

describe('signing in', () => {
  test.each(['Google', 'Apple'])('%s shows who is signed in', async (provider) => {
    await openAccount();

    await tap(`Sign in with ${provider}`);

    expect(screen.getByText('Deniz Yılmaz')).toBeOnTheScreen();
    expect(screen.getByText(`Signed in with ${provider}`)).toBeOnTheScreen();
  });

  test('the provider is given the server’s nonce', async () => {
    const app = await openAccount();
    app.authApi.requestNonce = async () => ({ outcome: 'ok', reply: { nonce: 'a1b2' } });

    await tap(GOOGLE);

    expect(app.signInProviders.google.identify).toHaveBeenCalledWith('a1b2');
  });

  test('the server is given the provider’s token', async () => {
    const app = await openAccount();
    const signInWithApple = jest.spyOn(app.authApi, 'signInWithApple');

    await tap('Sign in with Apple');

    expect(signInWithApple).toHaveBeenCalledWith({ idToken: 'Apple identity token' });
  });

  test('a purchase made while signed out is linked', async () => {
    const app = await openAccount({ start: aProApp });

    await tap(GOOGLE);

    expect(isPro(await signedIn(await onAnotherPhone(app)))).toBe(true);
  });

  test('a double tap opens one sheet', async () => {
    const app = await openAccount();

    await doubleTap(GOOGLE);

    expect(app.signInProviders.google.identify).toHaveBeenCalledTimes(1);
  });

  test('an unreachable server is reported before any sheet opens', async () => {
    const app = await openAccount();
    app.authApi.failWith({ outcome: 'offline' });

    await tap(GOOGLE);

    expect(screen.getByRole('alert')).toHaveTextContent('Needs internet');
    expect(app.signInProviders.google.identify).not.toHaveBeenCalled();
  });

  test('a cancel is silent', async () => {
    const app = await openAccount();
    app.signInProviders.google.identify.mockResolvedValue({ outcome: 'cancelled' });

    await tap(GOOGLE);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a sheet that fails says so', async () => {
    const app = await openAccount();
    app.signInProviders.google.identify.mockResolvedValue({ outcome: 'failed' });

    await tap(GOOGLE);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be completed/);
  });

  test.each([
    ['invalid_token', /could not be verified/],
    ['rate_limited', /Too many tries/],
    ['invalid_request', /did not accept/],
  ])('the refusal %s shows its text', async (code, message) => {
    const app = await openAccount();
    app.authApi.signInWithGoogle = async () => ({ outcome: 'refused', code });

    await tap(GOOGLE);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('a refusal changes nothing on the phone', async () => {
    const app = await openAccount();
    const before = app.profile.getState();
    app.authApi.signInWithGoogle = async () => ({ outcome: 'refused', code: 'invalid_token' });

    await tap(GOOGLE);

    expect(app.profile.getState()).toEqual(before);
    expect(await app.sessionToken.read()).toBeNull();
  });

  test.each([
    [/^Sign-in is unavailable/, { google: null, apple: null }],
    [/^Google sign-in is unavailable/, { google: null, apple: createFakeApple() }],
  ])('a build without its settings says %s', async (message, signInProviders) => {
    await renderApp({ ...(await anApp()), signInProviders }, '/account');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('signing out', () => {
  test('Sign out ends the session', async () => {
    const app = await openAccount({ signedInWith: 'google' });

    await tap('Sign out');

    expect(uidOf(app)).toBeNull();
  });

  test.each([
    ['ends an Apple session', 'apple', null],
    ['leaves a Google session', 'google', 'google-student'],
  ])('a revocation by Apple %s', async (_, signedInWith, uid) => {
    const app = await openAccount({ signedInWith });

    act(app.signInProviders.apple.revoke);
    await settle();

    expect(uidOf(app)).toBe(uid);
  });
});

describe('deleting the account', () => {
  test('it asks first', async () => {
    const app = await openAccount({ signedInWith: 'google' });

    await tap('Delete account');
    await tap('Cancel');

    expect(uidOf(app)).toBe('google-student');
  });

  test('it signs the student out', async () => {
    const app = await openAccount({ signedInWith: 'google' });

    await deleteAccount();

    expect(uidOf(app)).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent('Your account was deleted.');
  });

  test('the purchase can then be linked to another account', async () => {
    const app = await openAccount({ start: aProApp, signedInWith: 'apple' });
    await deleteAccount();

    await tap(GOOGLE);

    expect(isPro(await signedIn(await onAnotherPhone(app)))).toBe(true);
  });

  test('Google’s access is revoked', async () => {
    const app = await openAccount({ signedInWith: 'google' });

    await deleteAccount();

    expect(app.signInProviders.google.revokeAccess).toHaveBeenCalled();
  });

  test('a failure at Google does not keep the student signed in', async () => {
    const app = await openAccount({ signedInWith: 'google' });
    app.signInProviders.google.revokeAccess.mockRejectedValue(
      new InjectedFault('Failed to revoke'),
    );

    await deleteAccount();

    expect(uidOf(app)).toBeNull();
  });

  test('the server is given Apple’s fresh code', async () => {
    const app = await openAccount({ signedInWith: 'apple' });
    const deletion = jest.spyOn(app.authApi, 'deleteAccount');

    await deleteAccount();

    expect(deletion).toHaveBeenCalledWith(expect.any(String), { appleCode: 'fresh code' });
  });

  test('without Apple’s code, the student is told to remove Ramak there', async () => {
    const app = await openAccount({ signedInWith: 'apple' });
    app.signInProviders.apple.authorizeRevoking.mockResolvedValue({});

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/was deleted. To finish/);
  });

  test('closing Apple’s sheet deletes nothing', async () => {
    const app = await openAccount({ signedInWith: 'apple' });
    app.signInProviders.apple.authorizeRevoking.mockResolvedValue('cancelled');

    await deleteAccount();

    expect(uidOf(app)).toBe('apple-student');
  });

  test('offline, Apple’s sheet stays shut', async () => {
    const app = await openAccount({ signedInWith: 'apple' });
    app.network.online = false;

    await deleteAccount();

    expect(app.signInProviders.apple.authorizeRevoking).not.toHaveBeenCalled();
  });

  test('an unreachable server leaves the student signed in', async () => {
    const app = await openAccount({ signedInWith: 'google' });
    app.authApi.failWith({ outcome: 'offline' });

    await deleteAccount();

    expect(uidOf(app)).toBe('google-student');
    expect(screen.getByRole('alert')).toHaveTextContent('Needs internet');
  });

  test('an expired session is not passed off as a deletion', async () => {
    const app = await openAccount({ signedInWith: 'google' });
    await app.authApi.signOut(await app.sessionToken.read());

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/session has ended/);
  });
});

test('Privacy says what the server keeps', async () => {
  await openAccount();

  await tap(/^Privacy/);

  expect(screen.getByText(/but not your e-mail address/)).toBeOnTheScreen();
});
