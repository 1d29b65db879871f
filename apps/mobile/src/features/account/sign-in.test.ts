import { NEEDS_INTERNET } from '@/application/account/api-notices';
import { anApp } from '@test/support/launch';
import { signIn } from './sign-in';

test('the provider is given the server’s nonce', async () => {
  const app = await anApp();
  app.authApi.requestNonce = async () => ({ outcome: 'ok', reply: { nonce: 'a1b2' } });

  await signIn(app, 'google');

  expect(app.signInProviders.google.identify).toHaveBeenCalledWith('a1b2');
});

test('the server is given the provider’s token', async () => {
  const app = await anApp();
  const signInWithApple = jest.spyOn(app.authApi, 'signInWithApple');

  await signIn(app, 'apple');

  expect(signInWithApple).toHaveBeenCalledWith({ idToken: 'Apple identity token' });
});

test('an unreachable server is reported before any sheet opens', async () => {
  const app = await anApp();
  app.authApi.failWith({ outcome: 'offline' });

  expect(await signIn(app, 'google')).toBe(NEEDS_INTERNET);
  expect(app.signInProviders.google.identify).not.toHaveBeenCalled();
});

test.each([
  ['a cancel is silent', 'cancelled', null],
  ['a sheet that fails says so', 'failed', { kind: 'failure', messageKey: 'account.notSignedIn' }],
])('%s', async (_, outcome, notice) => {
  const app = await anApp();
  app.signInProviders.google.identify.mockResolvedValue({ outcome });

  expect(await signIn(app, 'google')).toEqual(notice);
});

test('a refusal changes nothing on the phone', async () => {
  const app = await anApp();
  const before = app.profile.getState();
  app.authApi.signInWithGoogle = async () => ({ outcome: 'refused', code: 'invalid_token' });

  await signIn(app, 'google');

  expect(app.profile.getState()).toEqual(before);
  expect(await app.sessionToken.read()).toBeNull();
});
