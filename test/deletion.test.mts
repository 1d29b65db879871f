import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteAccount } from '@/application/account/delete-account';
import { refreshEntitlement } from '@/application/account/entitlement';
import { startApp } from '@/application/launch/start-app';
import { database } from '../apps/server/test/support/test-server';
import { AYSE, deploy, statusOf } from './support/phone.mts';

const newsOn = async (phone) => (await statusOf(phone)).news;
const expireSessions = () => database.query('UPDATE sessions SET expires_at = now()');

async function deletedWhile(t, condition, provider) {
  const phone = await (await deploy(t)).aPhoneOf(AYSE, provider);
  phone.network.set(condition);
  await deleteAccount(phone);
  await refreshEntitlement(phone);
  phone.network.set('working');
  return phone;
}

test('without a reply, she is told that the outcome is not known', async (t) => {
  assert.equal(await newsOn(await deletedWhile(t, 'losing replies')), 'deletionUnknown');
});

for (const [condition, provider, news] of [
  ['losing replies', 'google', 'deleted'],
  ['losing replies', 'apple', 'removeAtApple'],
  ['losing requests', 'google', 'notDeleted'],
]) {
  test(`after ${condition}, the next launch with ${provider} says "${news}"`, async (t) => {
    const phone = await startApp(await deletedWhile(t, condition, provider));

    await refreshEntitlement(phone);

    assert.equal(await newsOn(phone), news);
  });
}

test('trying again after a lost reply says that the account is gone', async (t) => {
  const phone = await deletedWhile(t, 'losing replies');

  await deleteAccount(phone);

  assert.equal(await newsOn(phone), 'deleted');
});

test('an app that is closed during the request knows that it asked', async (t) => {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);
  const requestArrives = phone.network.hang();
  void deleteAccount(phone);
  await requestArrives;

  assert.equal(await newsOn(await startApp(phone)), 'deletionUnknown');
});

test('a session that expires after a lost request is not taken for a deletion', async (t) => {
  const phone = await deletedWhile(t, 'losing requests');
  await expireSessions();

  await refreshEntitlement(phone);

  assert.equal(await newsOn(phone), 'deletionUnconfirmed');
});

test('deleting with an expired session says that the account may remain', async (t) => {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);
  await expireSessions();

  await deleteAccount(phone);

  assert.equal(await newsOn(phone), 'deletionUnconfirmed');
});

test('her other phone learns why it was signed out', async (t) => {
  const { aPhoneOf } = await deploy(t);
  const tablet = await aPhoneOf(AYSE);
  await deleteAccount(await aPhoneOf(AYSE));

  await refreshEntitlement(tablet);

  assert.equal(await newsOn(tablet), 'deleted');
});
