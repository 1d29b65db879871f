import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aGoogleProof } from '../apps/server/test/support/play-store';
import { playApi, readPlayRefunds } from '../apps/server/test/support/test-server';
import { isProAfterRefresh } from './support/phone.mts';
import { twoProPhones } from './support/refunds.mts';

const proof = aGoogleProof({ purchaseToken: 'hers' });

test('a refund that one of two other copies reads ends Pro on the second phone', async (t) => {
  const { second } = await twoProPhones(t, proof);
  playApi.refund('hers');

  await readPlayRefunds(t, { copies: 2 });

  assert.equal(await isProAfterRefresh(second), false);
});

test('a refund that is listed twice ends Pro on the second phone', async (t) => {
  const { second } = await twoProPhones(t, proof);
  playApi.refund('hers');
  playApi.refund('hers');

  await readPlayRefunds(t);

  assert.equal(await isProAfterRefresh(second), false);
});

test('a refund on the third page ends Pro on the second phone', async (t) => {
  const { second } = await twoProPhones(t, proof);
  playApi.refundOthers(2000);
  playApi.refund('hers');

  await readPlayRefunds(t);

  assert.equal(await isProAfterRefresh(second), false);
});

test('an empty list does not bring Pro back on the second phone', async (t) => {
  const { second } = await twoProPhones(t, proof);
  playApi.refund('hers');
  await readPlayRefunds(t);

  playApi.reset();
  await readPlayRefunds(t);

  assert.equal(await isProAfterRefresh(second), false);
});

test('a refund that an outage hid ends Pro on the second phone an hour later', async (t) => {
  const { second } = await twoProPhones(t, proof);
  playApi.refund('hers');
  playApi.failAfterPages(0);
  await readPlayRefunds(t);
  const duringOutage = await isProAfterRefresh(second);

  playApi.failAfterPages(Infinity);
  await readPlayRefunds(t);

  assert.deepEqual([duringOutage, await isProAfterRefresh(second)], [true, false]);
});
