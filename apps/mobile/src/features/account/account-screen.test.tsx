import { act, screen } from '@testing-library/react-native';
import { createFakeApple } from '@test/fakes/online-services';
import { openAccount, uidOf } from '@test/support/account-screen';
import { aProApp, isPro, onAnotherPhone, signedIn } from '@test/support/accounts';
import { anApp, renderApp } from '@test/support/app';
import { doubleTap, settle, tap } from '@test/support/student';

const GOOGLE = 'Sign in with Google';

describe('signing in', () => {
  test.each(['Google', 'Apple'])('%s shows who is signed in', async (provider) => {
    await openAccount();

    await tap(`Sign in with ${provider}`);

    expect(screen.getByText('Deniz Yılmaz')).toBeOnTheScreen();
    expect(screen.getByText(`Signed in with ${provider}`)).toBeOnTheScreen();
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

describe('a purchase that is linked to another account', () => {
  test.each([
    ['moves once she confirms', 'Move Pro', true],
    ['stays if she cancels', 'Cancel', false],
  ])('%s', async (_, answer, isMoved) => {
    const app = await openAccount({ start: aProApp, signedInWith: 'apple' });
    await tap('Sign out');
    await tap(GOOGLE);

    await tap('Move it to this account');
    await tap(answer);

    expect(isPro(await signedIn(await onAnotherPhone(app)))).toBe(isMoved);
  });
});

test.each([
  [320, 'standard'],
  [360, 'wide'],
])('a window %i wide gets the %s sign-in buttons', async (width, size) => {
  const app = await anApp();
  app.signInProviders.google.Button = jest.fn(() => null);

  await renderApp(app, '/account', { width });

  expect(app.signInProviders.google.Button.mock.lastCall[0].size).toBe(size);
});

test('Privacy says what the server keeps', async () => {
  await openAccount();

  await tap(/^Privacy/);

  expect(screen.getByText(/but not your e-mail address/)).toBeOnTheScreen();
});
