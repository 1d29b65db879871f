import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshEntitlement } from '@/application/account/entitlement';
import { endSession } from '@/application/account/session';
import { saveIdentity } from '@/application/profile/save-identity';
import { exportZip, importZip } from '@test/support/backup';
import { AYSE, deploy, MERT, profileOf, signInAs } from './support/phone.mts';

const nameOn = (phone) => profileOf(phone).displayName;

async function typeName(phone, name) {
  await saveIdentity(phone, name, null);
  await refreshEntitlement(phone);
}

test('a name that came from an account leaves with it', async (t) => {
  const phone = await (await deploy(t)).aPhoneOf(AYSE);

  await endSession(phone);

  assert.equal(nameOn(phone), null);
});

test('the second student on a phone sees his own name', async (t) => {
  const phone = await (await deploy(t)).aPhone();
  await typeName(phone, 'Ayşecik');
  await signInAs(phone, AYSE);
  await endSession(phone);

  await signInAs(phone, MERT);

  assert.equal(nameOn(phone), 'Mert Öz');
});

test('a name typed while signed in reaches the next phone', async (t) => {
  const { aPhoneOf } = await deploy(t);

  await typeName(await aPhoneOf(AYSE), 'Ayşecik');

  assert.equal(nameOn(await aPhoneOf(AYSE)), 'Ayşecik');
});

test('a new name reaches a phone that is already signed in', async (t) => {
  const { aPhoneOf } = await deploy(t);
  const tablet = await aPhoneOf(AYSE);
  await typeName(await aPhoneOf(AYSE), 'Ayşecik');

  await refreshEntitlement(tablet);

  assert.equal(nameOn(tablet), 'Ayşecik');
});

test('a name that she erased stays erased on the next phone', async (t) => {
  const { aPhoneOf } = await deploy(t);

  await typeName(await aPhoneOf(AYSE), '');

  assert.equal(nameOn(await aPhoneOf(AYSE)), null);
});

test('a name typed before signing in reaches the next phone', async (t) => {
  const { aPhone, aPhoneOf } = await deploy(t);
  const phone = await aPhone();
  await typeName(phone, 'Ayşecik');

  await signInAs(phone, AYSE);

  assert.equal(nameOn(await aPhoneOf(AYSE)), 'Ayşecik');
});

test('a name typed before signing in stays after signing out', async (t) => {
  const phone = await (await deploy(t)).aPhone();
  await typeName(phone, 'Ayşecik');
  await signInAs(phone, AYSE);

  await endSession(phone);

  assert.equal(nameOn(phone), 'Ayşecik');
});

test('the name on a borrowed phone does not replace the one that she typed', async (t) => {
  const { aPhone, aPhoneOf } = await deploy(t);
  await typeName(await aPhoneOf(AYSE), 'Ayşecik');
  const borrowed = await aPhone();
  await typeName(borrowed, 'Mert');

  await signInAs(borrowed, AYSE);

  assert.equal(nameOn(borrowed), 'Ayşecik');
});

for (const [rule, student, name] of [
  ['waits for her next sign-in', AYSE, 'Ayşecik'],
  ['never reaches another account', MERT, 'Mert Öz'],
]) {
  test(`a name typed offline before a sign-out ${rule}`, async (t) => {
    const { aPhoneOf } = await deploy(t);
    const phone = await aPhoneOf(AYSE);
    phone.network.set('offline');
    await typeName(phone, 'Ayşecik');
    await endSession(phone);
    phone.network.set('working');

    await signInAs(phone, student);

    assert.equal(nameOn(await aPhoneOf(student)), name);
  });
}

test('a new avatar does not undo a name typed on another phone', async (t) => {
  const { aPhoneOf } = await deploy(t);
  const tablet = await aPhoneOf(AYSE);
  await typeName(await aPhoneOf(AYSE), 'Ayşecik');

  await saveIdentity(tablet, nameOn(tablet), { emoji: '🦊' });
  await refreshEntitlement(tablet);

  assert.equal(nameOn(tablet), 'Ayşecik');
});

for (const [what, name] of [
  ['no name', ''],
  ['another name', 'Mert'],
]) {
  test(`importing a backup with ${what} leaves the account's name`, async (t) => {
    const { aPhone, aPhoneOf } = await deploy(t);
    const other = await aPhone();
    await typeName(other, name);
    const phone = await aPhoneOf(AYSE);
    await typeName(phone, 'Ayşecik');

    await importZip(phone, await exportZip(other));

    assert.equal(nameOn(phone), 'Ayşecik');
  });
}
