import assert from 'node:assert/strict';
import { anAppleNotification } from '../../apps/server/test/support/app-store';
import { AYSE, buy, deploy, isProAfterRefresh } from './phone.mts';

/** Ayşe bought Pro on the first phone, and has it on the second through her account. */
export async function twoProPhones(t, proof) {
  const { server, aPhoneOf } = await deploy(t);
  const first = await aPhoneOf(AYSE);
  await buy(first, proof);
  const second = await aPhoneOf(AYSE);
  assert.equal(await isProAfterRefresh(second), true);

  const appleSends = async (type, changes, copy = server) =>
    copy.post('/notifications/apple', await anAppleNotification(type, changes));
  return { first, second, appleSends };
}
