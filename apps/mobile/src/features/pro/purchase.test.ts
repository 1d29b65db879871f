import { NEEDS_INTERNET } from '@/application/account/api-notices';
import { aProApp, signedIn } from '@test/support/accounts';
import { anApp } from '@test/support/launch';
import { obtainPro } from './purchase';

test.each(['buy', 'restore'])('offline, %s is not taken for a cancel', async (method) => {
  const app = await anApp();
  app.billing[method] = async () => ({ outcome: 'cancelled' });
  app.network.online = false;

  expect(await obtainPro(app, method)).toBe(NEEDS_INTERNET);
});

test('a refunded purchase is not restored', async () => {
  const app = await aProApp();
  await app.billing.refund();

  expect((await obtainPro(app, 'restore')).messageKey).toBe('pro.refunded');
});

test('Restore does not call an account empty that it could not reach', async () => {
  const app = await signedIn(await anApp());
  app.authApi.failWith({ outcome: 'offline' });

  expect(await obtainPro(app, 'restore')).toBe(NEEDS_INTERNET);
});
