import { createFakeServices } from '@test/fakes/services';
import { onAnotherPhone, signedIn } from '@test/support/accounts';
import { openVersion1Database } from '@test/support/version-1';
import { startApp } from '../launch/start-app';
import { saveIdentity } from '../profile/save-identity';
import { refreshEntitlement } from './entitlement';
import { endSession } from './session';

const PROVIDERS_NAME = 'Deniz Yılmaz';

const nameOn = (app) => app.profile.getState().displayName;
const nameOnNextPhone = async (app) => nameOn(await signedIn(await onAnotherPhone(app)));

/** The first launch after an update from version 1, which did not record where a name came from. */
async function updatedWith(name, { isSignedIn = true } = {}) {
  const services = await createFakeServices();
  const connection = await openVersion1Database();
  const { reply } = await services.authApi.signInWithGoogle();
  if (isSignedIn) await services.sessionToken.save(reply.token);
  await connection.runAsync(
    'UPDATE profile SET display_name = ?, auth_uid = ?, auth_provider = ?',
    isSignedIn ? [name, reply.uid, 'google'] : [name, null, null],
  );

  const app = await startApp({ ...services, openConnection: async () => connection });
  await refreshEntitlement(app);
  return app;
}

test('the stored name still shows', async () => {
  expect(nameOn(await updatedWith('Ece'))).toBe('Ece');
});

test('the stored name is not sent, since it may be an earlier student’s', async () => {
  expect(await nameOnNextPhone(await updatedWith('Ece'))).toBe(PROVIDERS_NAME);
});

test('saving the stored name sends it', async () => {
  const app = await updatedWith('Ece');

  await saveIdentity(app, 'Ece', null);
  await refreshEntitlement(app);

  expect(await nameOnNextPhone(app)).toBe('Ece');
});

test.each([
  ['the provider’s name leaves', PROVIDERS_NAME, null],
  ['any other name stays', 'Ece', 'Ece'],
])('at sign-out, %s', async (_, stored, left) => {
  const app = await updatedWith(stored);

  await endSession(app);

  expect(nameOn(app)).toBe(left);
});

test('a name stored while signed out gives way to the next account’s', async () => {
  const app = await updatedWith('Ece', { isSignedIn: false });

  expect(nameOn(await signedIn(app))).toBe(PROVIDERS_NAME);
});
