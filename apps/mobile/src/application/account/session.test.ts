import { aProApp, isPro, onAnotherPhone, reinstall, signedIn } from '@test/support/accounts';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { saveIdentity } from '../profile/save-identity';
import { refreshEntitlement } from './entitlement';
import { beginSession, endSession } from './session';

const SIGNED_OUT = { authUid: null, authProvider: null, token: null };

async function sessionOf(app) {
  const { authUid, authProvider } = app.profile.getState();
  return { authUid, authProvider, token: await app.sessionToken.read() };
}

test('an account without a name leaves the typed one', async () => {
  const app = await anApp();
  await saveIdentity(app, 'Ece', null);

  await beginSession(app, 'apple', { uid: 'uid', token: 'token', displayName: null, isPro: false });

  expect(app.profile.getState().displayName).toBe('Ece');
});

test('a refresh during sign-in does not take the new token for a leftover', async () => {
  const app = await anApp();
  const { save } = app.sessionToken;
  app.sessionToken.save = async (token) => {
    await save(token);
    void refreshEntitlement(app);
    await new Promise(setImmediate);
  };

  await signedIn(app);

  expect(await sessionOf(app)).toMatchObject({ authUid: 'google-student' });
});

test('signing out works offline', async () => {
  const app = await signedIn(await anApp());
  app.network.online = false;

  await endSession(app);

  expect(await sessionOf(app)).toEqual(SIGNED_OUT);
});

test('signing out ends the session on the server', async () => {
  const app = await signedIn(await anApp());
  const { token } = await sessionOf(app);
  const signOut = jest.spyOn(app.authApi, 'signOut');

  await endSession(app);
  await new Promise(setImmediate);

  expect(signOut).toHaveBeenCalledWith(token);
});

test('signing out also signs out of Google', async () => {
  const app = await signedIn(await anApp());

  await endSession(app);

  expect(app.signInProviders.google.signOut).toHaveBeenCalled();
});

test('signing out ends Pro that came from the account', async () => {
  const app = await signedIn(await onAnotherPhone(await signedIn(await aProApp())));

  await endSession(app);

  expect(isPro(app)).toBe(false);
});

test('signing out keeps Pro that came from the store', async () => {
  const app = await signedIn(await aProApp());

  await endSession(app);

  expect(isPro(app)).toBe(true);
});

test('signing out keeps the archive', async () => {
  const app = await signedIn(await anApp());
  const question = await seedQuestion(app);

  await endSession(app);

  expect(await storedQuestions(app)).toMatchObject([question]);
});

test('a session that the server no longer knows is ended', async () => {
  const app = await signedIn(await anApp());
  await app.authApi.signOut(await app.sessionToken.read());

  await refreshEntitlement(app);

  expect(await sessionOf(app)).toEqual(SIGNED_OUT);
});

test('a busy server ends no session', async () => {
  const app = await signedIn(await anApp());
  app.authApi.failWith({ outcome: 'refused', code: 'rate_limited' });

  await refreshEntitlement(app);

  expect(await sessionOf(app)).toMatchObject({ authUid: 'google-student' });
});

test('a session whose token is gone is ended', async () => {
  const app = await signedIn(await anApp());
  await app.sessionToken.erase();

  await refreshEntitlement(app);

  expect(await sessionOf(app)).toEqual(SIGNED_OUT);
});

test('a token that outlived a reinstall is erased', async () => {
  const app = await reinstall(await signedIn(await anApp()));

  await refreshEntitlement(app);

  expect(await sessionOf(app)).toEqual(SIGNED_OUT);
});
