import { InjectedFault } from '@test/fakes/faults';
import { aProApp, isPro, onAnotherPhone, signedIn } from '@test/support/accounts';
import { anApp } from '@test/support/launch';
import { deleteAccount } from './delete-account';

const signedInWith = async (provider) => signedIn(await anApp(), provider);

test('the purchase can then be linked to another account', async () => {
  const app = await signedIn(await aProApp(), 'apple');
  await deleteAccount(app);

  await signedIn(app, 'google');

  expect(isPro(await signedIn(await onAnotherPhone(app)))).toBe(true);
});

test('Google’s access is revoked', async () => {
  const app = await signedInWith('google');

  await deleteAccount(app);

  expect(app.signInProviders.google.revokeAccess).toHaveBeenCalled();
});

test('a failure at Google does not keep the student signed in', async () => {
  const app = await signedInWith('google');
  app.signInProviders.google.revokeAccess.mockRejectedValue(new InjectedFault('Failed to revoke'));

  await deleteAccount(app);

  expect(app.profile.getState().authUid).toBeNull();
});

test('the server is given Apple’s fresh code', async () => {
  const app = await signedInWith('apple');
  const deletion = jest.spyOn(app.authApi, 'deleteAccount');

  await deleteAccount(app);

  expect(deletion).toHaveBeenCalledWith(expect.any(String), { appleCode: 'fresh code' });
});

test('closing Apple’s sheet deletes nothing', async () => {
  const app = await signedInWith('apple');
  app.signInProviders.apple.authorizeRevoking.mockResolvedValue('cancelled');

  await deleteAccount(app);

  expect(app.profile.getState().authUid).toBe('apple-student');
});

test('offline, Apple’s sheet stays shut', async () => {
  const app = await signedInWith('apple');
  app.network.online = false;

  await deleteAccount(app);

  expect(app.signInProviders.apple.authorizeRevoking).not.toHaveBeenCalled();
});
