import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshEntitlement } from '@/application/account/entitlement';
import { movePurchase } from '@/application/account/move-purchase';
import { findPendingPayment } from '@/application/account/pending-payment';
import { endSession } from '@/application/account/session';
import { startApp } from '@/application/launch/start-app';
import { obtainPro } from '@/features/pro/purchase';
import { anAppleNotification, anAppleProof } from '../apps/server/test/support/app-store';
import {
  AYSE,
  buy,
  deploy,
  isProAfterRefresh,
  MERT,
  profileOf,
  signInAs,
  statusOf,
} from './support/phone.mts';

async function boughtWithAppleNowWithGoogle(t) {
  const deployment = await deploy(t);
  const phone = await deployment.aPhoneOf(AYSE, 'apple');
  await buy(phone, await anAppleProof());
  await endSession(phone);
  await signInAs(phone, AYSE, 'google');
  return { ...deployment, phone };
}

test('the phone learns that its purchase is linked to another account', async (t) => {
  const { phone } = await boughtWithAppleNowWithGoogle(t);

  assert.equal((await statusOf(phone)).isLinkedElsewhere, true);
});

test('a purchase does not move unless she asks', async (t) => {
  const { aPhoneOf } = await boughtWithAppleNowWithGoogle(t);

  assert.equal(profileOf(await aPhoneOf(AYSE, 'google')).isPro, false);
});

for (const [rule, provider, isPro] of [
  ['gives Pro to the next phone of the new account', 'google', true],
  ['takes Pro from the old account', 'apple', false],
]) {
  test(`a move ${rule}`, async (t) => {
    const { phone, aPhoneOf } = await boughtWithAppleNowWithGoogle(t);

    await movePurchase(phone);

    assert.equal(profileOf(await aPhoneOf(AYSE, provider)).isPro, isPro);
  });
}

test('a second move is refused with its reason', async (t) => {
  const { phone } = await boughtWithAppleNowWithGoogle(t);
  await movePurchase(phone);
  await endSession(phone);
  await signInAs(phone, MERT);

  assert.equal((await movePurchase(phone)).messageKey, 'account.movedRecently');
});

test('a refunded purchase cannot be moved', async (t) => {
  const { phone, server } = await boughtWithAppleNowWithGoogle(t);
  await server.post('/notifications/apple', await anAppleNotification('REFUND'));

  assert.equal((await movePurchase(phone)).messageKey, 'account.nothingToMove');
});

test('a refund that a signed-in iPhone sees ends Pro on the second phone', async (t) => {
  const { aPhoneOf } = await deploy(t);
  const phone = await aPhoneOf(AYSE);
  const proof = await anAppleProof({ transaction: { originalTransactionId: '41' } });
  await buy(phone, proof);
  const second = await aPhoneOf(AYSE);

  await refreshEntitlement(phone, { outcome: 'revoked', purchase: { id: '41', proof } });

  assert.equal(await isProAfterRefresh(second), false);
});

test('Buy unlocks Pro while a request to the server is still hanging', async (t) => {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);
  phone.billing.willAnswer({
    outcome: 'owned',
    purchase: { id: '41', proof: await anAppleProof() },
  });
  const requestArrives = phone.network.hang();
  let isHanging = true;
  void refreshEntitlement(phone).then(() => (isHanging = false));
  await requestArrives;

  await obtainPro(phone, 'buy');

  assert.deepEqual({ isPro: profileOf(phone).isPro, isHanging }, { isPro: true, isHanging: true });
});

test('a payment that the store does not list is still pending after a restart', async (t) => {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);
  phone.billing.buy = async () => ({ outcome: 'pending' });
  await obtainPro(phone, 'buy');

  const restarted = await startApp(phone);
  await refreshEntitlement(restarted);

  assert.deepEqual(await findPendingPayment(restarted.database, new Date()), { isListed: false });
});
