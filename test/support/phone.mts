/** The app's own code, on real SQLite, talking HTTP to the real server on PostgreSQL. */
import { refreshEntitlement } from '@/application/account/entitlement';
import { startApp } from '@/application/launch/start-app';
import { signIn } from '@/features/account/sign-in';
import { obtainPro } from '@/features/pro/purchase';
import { readAccountStatus } from '../../apps/mobile/src/infrastructure/database/tables/account-status';
import { createHttpAuthApi } from '@/infrastructure/device/account/http-auth-api';
import { createFaults } from '@test/fakes/faults';
import { createFakeFiles } from '@test/fakes/files';
import { openSqlite } from '@test/fakes/sqlite';
import { startServer } from '../../apps/server/test/support/test-server';
import { createKeychainItem, createSignInSheets, createStoreAccount } from './device.mts';
import { startNetwork } from './network.mts';

export const AYSE = { sub: 'ayse', name: 'Ayşe Işık' };
export const MERT = { sub: 'mert', name: 'Mert Öz' };

/** A server, and a way to set up phones that use it. */
export async function deploy(t) {
  const server = await startServer(t);
  const serverUrl = await server.listen();

  async function aPhone() {
    const connection = await openSqlite();
    const network = await startNetwork(t, serverUrl);
    return startApp({
      clock: { now: () => new Date() },
      errorLog: { record: failTest },
      system: { language: 'en', appVersion: '1.0.0' },
      openConnection: async () => connection,
      files: createFakeFiles(createFaults()),
      network,
      authApi: createHttpAuthApi(network.serverUrl),
      billing: createStoreAccount(),
      signInProviders: createSignInSheets(),
      sessionToken: createKeychainItem(),
      endedTokens: createKeychainItem(),
    });
  }

  async function aPhoneOf(student, provider) {
    const phone = await aPhone();
    await signInAs(phone, student, provider);
    return phone;
  }

  return { server, aPhone, aPhoneOf };
}

function failTest(operation, cause) {
  throw new Error(`"${operation}" logged an error.`, { cause });
}

/** Signs in, and waits for the refresh that follows. */
export async function signInAs(phone, student, provider = 'google') {
  phone.signInProviders[provider].choose(student);
  return (await signIn(phone, provider)) ?? refreshEntitlement(phone);
}

/** Buys, and waits until a signed-in account knows of it. */
export async function buy(phone, proof) {
  phone.billing.willAnswer({ outcome: 'owned', purchase: { id: 'purchase', proof } });
  await obtainPro(phone, 'buy');
  await refreshEntitlement(phone);
}

export async function isProAfterRefresh(phone) {
  await refreshEntitlement(phone);
  return profileOf(phone).isPro;
}

export const profileOf = (phone) => phone.profile.getState();
export const statusOf = (phone) => readAccountStatus(phone.database);
