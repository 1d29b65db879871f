import { act, screen } from '@testing-library/react-native';
import { aProApp, isPro, signedIn } from '@test/support/accounts';
import { anApp, renderApp } from '@test/support/app';
import { returnToApp, settle } from '@test/support/student';
import { endSession } from './session';

test('a purchase completed while the app was closed counts at launch', async () => {
  const app = await anApp();
  await app.billing.buy();

  await renderApp(app);

  expect(isPro(app)).toBe(true);
});

test('a purchase completed in the background counts on return', async () => {
  const app = await anApp();
  await renderApp(app);
  await app.billing.buy();

  await returnToApp();

  expect(isPro(app)).toBe(true);
});

test('a refund ends Pro while the app is open', async () => {
  const app = await aProApp();
  await renderApp(app);

  await act(app.billing.refund);
  await settle();

  expect(isPro(app)).toBe(false);
});

test('an offline sign-out reaches the server when the internet returns', async () => {
  const app = await signedIn(await anApp());
  const token = await app.sessionToken.read();
  app.network.online = false;
  await endSession(app);
  await renderApp(app);

  act(app.network.reconnect);
  await settle();

  expect(await app.authApi.readAccount(token)).toMatchObject({ code: 'invalid_session' });
});

test.each([
  ['ends a session that was revoked at Apple meanwhile', 'apple user', null],
  ['keeps a session that Apple still allows', 'someone else', 'apple-student'],
])('a launch %s', async (_, revokedUser, uid) => {
  const app = await signedIn(await anApp(), 'apple');
  app.signInProviders.apple.isRevoked = async (user) => user === revokedUser;

  await renderApp(app);

  expect(app.profile.getState().authUid).toBe(uid);
});

test.each([
  ['/', /^You were signed out/],
  ['/profile', /^Your session has ended/],
  ['/pro', /^Your session has ended/],
])('%s tells of an expired session', async (route, message) => {
  const app = await signedIn(await anApp());
  await app.authApi.signOut(await app.sessionToken.read());

  await renderApp(app, route);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
