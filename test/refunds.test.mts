import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endSession } from '@/application/account/session';
import {
  aCertificate,
  anAppleNotification,
  anAppleProof,
} from '../apps/server/test/support/app-store';
import { aGoogleProof } from '../apps/server/test/support/play-store';
import { playApi, readPlayRefunds } from '../apps/server/test/support/test-server';
import { AYSE, buy, deploy, isProAfterRefresh } from './support/phone.mts';

async function twoProPhones(t, proof) {
  const { server, aPhoneOf } = await deploy(t);
  const first = await aPhoneOf(AYSE);
  await buy(first, proof);
  const second = await aPhoneOf(AYSE);
  assert.equal(await isProAfterRefresh(second), true);

  const appleSends = async (type, changes) =>
    server.post('/notifications/apple', await anAppleNotification(type, changes));
  return { first, second, appleSends };
}

for (const which of ['first', 'second']) {
  test(`a refund on Play ends Pro on the ${which} phone`, async (t) => {
    const phones = await twoProPhones(t, aGoogleProof({ purchaseToken: 'refunded' }));

    phones.first.billing.listNothing();
    playApi.refund('refunded');
    await readPlayRefunds(t);

    assert.equal(await isProAfterRefresh(phones[which]), false);
  });
}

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
