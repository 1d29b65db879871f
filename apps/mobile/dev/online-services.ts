import { createHttpAuthApi } from '@/infrastructure/device/account/http-auth-api';
import type { OnlineServices } from '@/infrastructure/ports/services';
import type { HostServices } from './host-services';
import {
  billingRecords,
  createFakeBilling,
  NEW_CUSTOMER,
  type FakeBilling,
} from './stand-ins/billing';
import { openPersistedValue } from './stand-ins/persisted-value';
import { postJson } from './stand-ins/post-json';
import { createFakeServer, EMPTY_SERVER, serverRecords } from './stand-ins/server';
import { createTestLogins } from './stand-ins/test-logins';

/** The fake store and the test logins, with the dev server if it is running and a fake one if not. */
export async function createOnlineServices(
  { files, network }: HostServices,
  bundlerHost: string,
): Promise<OnlineServices & { billing: FakeBilling }> {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  const serverUrl = port ? `http://${bundlerHost}:${port}` : null;
  const fakeServer = createFakeServer(
    await openPersistedValue(files, 'server', serverRecords, EMPTY_SERVER),
    network,
  );

  function notifyServer(refundedId: string): Promise<unknown> {
    if (serverUrl === null) return fakeServer.takeRefund(refundedId);
    return postJson(`${serverUrl}/notifications/apple`, { signedPayload: refundedId });
  }

  return {
    billing: createFakeBilling(
      await openPersistedValue(files, 'store', billingRecords, NEW_CUSTOMER),
      network,
      notifyServer,
    ),
    serverUrl,
    signInProviders: createTestLogins(serverUrl),
    authApi: serverUrl ? createHttpAuthApi(serverUrl) : fakeServer,
  };
}
