import { obtainPro } from '@/features/pro/purchase';
import { anApp } from '@test/support/launch';
import { refreshEntitlement } from './entitlement';
import { findPendingPayment } from './pending-payment';

const isPending = async (app) => (await findPendingPayment(app.database, app.clock.now())) !== null;

async function withPendingPayment({ isListed }) {
  const app = await anApp({ now: '2027-03-01 10:00' });
  await app.billing.setMode('pending');
  if (!isListed) app.billing.current = async () => ({ outcome: 'none' });
  await obtainPro(app, 'buy');
  return app;
}

test.each([
  ['an unlisted payment is pending within a day', false, '2027-03-02 09:59', true],
  ['an unlisted payment lapses after a day', false, '2027-03-02 10:00', false],
  ['a listed payment does not lapse', true, '2027-03-04 10:00', true],
])('%s', async (_, isListed, time, expected) => {
  const app = await withPendingPayment({ isListed });

  app.clock.set(time);

  expect(await isPending(app)).toBe(expected);
});

test.each([
  ['ends a listed payment', true, false],
  ['proves nothing offline', false, true],
])('an empty list %s', async (_, isOnline, expected) => {
  const app = await withPendingPayment({ isListed: true });
  app.network.online = isOnline;

  await refreshEntitlement(app, { outcome: 'none' });

  expect(await isPending(app)).toBe(expected);
});

test('an approved payment is no longer pending', async () => {
  const app = await withPendingPayment({ isListed: true });
  await app.billing.approve();

  await refreshEntitlement(app);

  expect(await isPending(app)).toBe(false);
});
