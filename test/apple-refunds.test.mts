import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endSession } from '@/application/account/session';
import { aCertificate, anAppleProof } from '../apps/server/test/support/app-store';
import { startDatabaseProxy } from '../apps/server/test/support/loopback';
import { database, startServer } from '../apps/server/test/support/test-server';
import { buy, isProAfterRefresh } from './support/phone.mts';
import { twoProPhones } from './support/refunds.mts';

test('a refund on a signed-out iPhone ends Pro on the second phone', async (t) => {
  const { first, second, appleSends } = await twoProPhones(t, await anAppleProof());
  await endSession(first);

  await appleSends('REFUND');

  assert.equal(await isProAfterRefresh(second), false);
});

test('a refund with a foreign signature leaves Pro on the second phone', async (t) => {
  const { second, appleSends } = await twoProPhones(t, await anAppleProof());

  await appleSends('REFUND', { root: await aCertificate({ name: 'CN=Root' }) });

  assert.equal(await isProAfterRefresh(second), true);
});

test('the old proof cannot bring Pro back', async (t) => {
  const proof = await anAppleProof();
  const { first, second, appleSends } = await twoProPhones(t, proof);
  await appleSends('REFUND');

  await buy(first, proof);

  assert.equal(await isProAfterRefresh(second), false);
});

test('a reversal of the refund brings Pro back', async (t) => {
  const { second, appleSends } = await twoProPhones(t, await anAppleProof());
  await appleSends('REFUND', { signedOn: '2024-07-01' });
  const before = await isProAfterRefresh(second);

  await appleSends('REFUND_REVERSED', { signedOn: '2024-07-02' });

  assert.deepEqual([before, await isProAfterRefresh(second)], [false, true]);
});

test('a new purchase brings Pro back', async (t) => {
  const { first, second, appleSends } = await twoProPhones(t, await anAppleProof());
  await appleSends('REFUND', { signedOn: '2024-07-01' });
  const before = await isProAfterRefresh(second);

  await buy(first, await anAppleProof({ transaction: { purchaseDate: Date.parse('2024-08-01') } }));

  assert.deepEqual([before, await isProAfterRefresh(second)], [false, true]);
});

test('a refund that arrives twice ends Pro on the second phone', async (t) => {
  const { second, appleSends } = await twoProPhones(t, await anAppleProof());

  await appleSends('REFUND');
  await appleSends('REFUND');

  assert.equal(await isProAfterRefresh(second), false);
});

test('a refund that overtakes an older reversal ends Pro on the second phone', async (t) => {
  const { second, appleSends } = await twoProPhones(t, await anAppleProof());

  await appleSends('REFUND', { signedOn: '2024-07-03' });
  await appleSends('REFUND_REVERSED', { signedOn: '2024-07-02' });

  assert.equal(await isProAfterRefresh(second), false);
});

test('a refund that reaches another copy of the server ends Pro on the second phone', async (t) => {
  const { second, appleSends } = await twoProPhones(t, await anAppleProof());

  await appleSends('REFUND', {}, await startServer(t));

  assert.equal(await isProAfterRefresh(second), false);
});

test('a refund that is sent again after an outage ends Pro on the second phone', async (t) => {
  const { second, appleSends } = await twoProPhones(t, await anAppleProof());
  const postgres = await startDatabaseProxy(t, database.url);
  const copy = await startServer(t, { environment: { DATABASE_URL: postgres.url } });
  postgres.stop();
  assert.equal((await appleSends('REFUND', {}, copy)).status, 503);

  await postgres.start();
  await appleSends('REFUND', {}, copy);

  assert.equal(await isProAfterRefresh(second), false);
});
