import { screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { openAccount, uidOf } from '@test/support/account-screen';
import { aProApp, isPro, onAnotherPhone, signedIn } from '@test/support/accounts';
import { settle, tap } from '@test/support/student';

const GOOGLE = 'Sign in with Google';

async function deleteAccount() {
  await tap('Delete account');
  await tap('Delete account');
}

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
    expect(screen.getByRole('alert')).toHaveTextContent(/^Your account was deleted/);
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
    expect(screen.getByRole('alert')).toHaveTextContent(/not known yet/);
  });

  test('an expired session is not passed off as a deletion', async () => {
    const app = await openAccount({ signedInWith: 'google' });
    await app.authApi.signOut(await app.sessionToken.read());

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/may still exist/);
  });

  test('the outcome is told after the screen was closed', async () => {
    const app = await openAccount({ signedInWith: 'google' });
    let reply;
    app.authApi.deleteAccount = () => new Promise((resolve) => (reply = resolve));
    await deleteAccount();
    await tap('Close');

    reply({ outcome: 'ok', reply: { appleRevoked: false } });
    await settle();

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
  });

  test('the revocation that it causes at Apple does not hide the outcome', async () => {
    const app = await openAccount({ signedInWith: 'apple' });
    app.authApi.deleteAccount = async () => {
      app.signInProviders.apple.revoke();
      return { outcome: 'ok', reply: { appleRevoked: true } };
    };

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Your account was deleted/);
  });
});
