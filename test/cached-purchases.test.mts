/** A store's cache can go on listing a purchase after its refund. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshEntitlement } from '@/application/account/entitlement';
import { endSession } from '@/application/account/session';
import { obtainPro } from '@/features/pro/purchase';
import { anAppleProof } from '../apps/server/test/support/app-store';
import { aGoogleProof } from '../apps/server/test/support/play-store';
import { playApi, readPlayRefunds } from '../apps/server/test/support/test-server';
import { AYSE, buy, deploy, isProAfterRefresh, profileOf } from './support/phone.mts';
import { twoProPhones } from './support/refunds.mts';

const proof = await anAppleProof();

async function aRefundedPhone(t) {
  const { first: phone, appleSends } = await twoProPhones(t, proof);
  await appleSends('REFUND', { signedOn: '2024-07-01' });
  await refreshEntitlement(phone);
  return { phone, appleSends };
}

test('a refund at Apple ends Pro on the phone that bought it', async (t) => {
  const { phone } = await aRefundedPhone(t);

  assert.equal(profileOf(phone).isPro, false);
});

test('a refund on Play ends Pro on the phone that bought it', async (t) => {
  const { first } = await twoProPhones(t, aGoogleProof({ purchaseToken: 'hers' }));

  playApi.refund('hers');
  await readPlayRefunds(t);

  assert.equal(await isProAfterRefresh(first), false);
});

test('signing out does not bring Pro back', async (t) => {
  const { phone } = await aRefundedPhone(t);

  await endSession(phone);

  assert.equal(await isProAfterRefresh(phone), false);
});

test('Buy says that the listed purchase was refunded', async (t) => {
  const { phone } = await aRefundedPhone(t);

  assert.deepEqual(await obtainPro(phone, 'buy'), { kind: 'info', messageKey: 'pro.refunded' });
});

test('a reversal lets the listed purchase count again', async (t) => {
  const { phone, appleSends } = await aRefundedPhone(t);
  await appleSends('REFUND_REVERSED', { signedOn: '2024-07-02' });

  await refreshEntitlement(phone);
  await endSession(phone);

  assert.equal(await isProAfterRefresh(phone), true);
});

test('a new purchase unlocks Pro without the server', async (t) => {
  const { phone } = await aRefundedPhone(t);
  await endSession(phone);

  phone.billing.willAnswer({ outcome: 'owned', purchase: { id: 'second', proof } });
  await obtainPro(phone, 'buy');

  assert.equal(await isProAfterRefresh(phone), true);
});

test('a proof that is refused for another reason keeps Pro from the store', async (t) => {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);

  await buy(phone, await anAppleProof({ transaction: { environment: 'Sandbox' } }));

  assert.equal(await isProAfterRefresh(phone), true);
});
