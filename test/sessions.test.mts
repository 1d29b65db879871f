import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshEntitlement } from '@/application/account/entitlement';
import { endSession } from '@/application/account/session';
import { startApp } from '@/application/launch/start-app';
import { database } from '../apps/server/test/support/test-server';
import { AYSE, deploy, MERT, signInAs, statusOf } from './support/phone.mts';

async function signedOutOffline(t) {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);
  phone.network.set('offline');
  await endSession(phone);
  await refreshEntitlement(phone);
  return phone;
}

async function withExpiredSession(t) {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);
  await database.query('UPDATE sessions SET expires_at = now()');
  await refreshEntitlement(phone);
  return phone;
}

test('120 students behind one address all sign in', async (t) => {
  const { aPhone } = await deploy(t);
  const notices = [];

  for (let number = 0; number < 120; number += 1) {
    notices.push(await signInAs(await aPhone(), { sub: `student-${number}` }));
  }

  assert.equal(notices.filter((notice) => notice === null).length, 120);
});

test('an offline sign-out ends the session at a later launch', async (t) => {
  const phone = await signedOutOffline(t);
  assert.equal(await database.count('sessions'), 1);

  phone.network.set('working');
  await refreshEntitlement(await startApp(phone));

  assert.equal(await database.count('sessions'), 0);
});

test('the token is forgotten once its session has ended', async (t) => {
  const phone = await signedOutOffline(t);

  phone.network.set('working');
  await refreshEntitlement(phone);

  assert.deepEqual([await phone.sessionToken.read(), await phone.endedTokens.read()], [null, null]);
});

test("ending the old session leaves the next student's alone", async (t) => {
  const phone = await signedOutOffline(t);

  phone.network.set('working');
  await signInAs(phone, MERT);

  assert.deepEqual(
    await database.query('SELECT subject FROM sessions JOIN users ON id = user_id'),
    [{ subject: 'mert' }],
  );
});

test('an expired session is explained', async (t) => {
  const phone = await withExpiredSession(t);

  assert.equal((await statusOf(phone)).news, 'sessionEnded');
});

test('signing in again removes the explanation', async (t) => {
  const phone = await withExpiredSession(t);

  await signInAs(phone, AYSE);

  assert.equal((await statusOf(phone)).news, null);
});
