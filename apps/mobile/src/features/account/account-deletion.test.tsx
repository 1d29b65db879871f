import { screen } from '@testing-library/react-native';
import { openAccount, uidOf } from '@test/support/account-screen';
import { settle, tap } from '@test/support/student';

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

  test('without Apple’s code, the student is told to remove Ramak there', async () => {
    const app = await openAccount({ signedInWith: 'apple' });
    app.signInProviders.apple.authorizeRevoking.mockResolvedValue({});

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/was deleted. To finish/);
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
