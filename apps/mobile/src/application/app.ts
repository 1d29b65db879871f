import { createStore, type StoreApi } from 'zustand';
import { createDatabase, type Database } from '@/infrastructure/database/database';
import { migrate } from '@/infrastructure/database/migrate';
import { addProfileIfMissing, readProfile } from '@/infrastructure/database/profile';
import type { Services } from '@/infrastructure/ports/services';
import { createSerialQueue, type SerialQueue } from '@/shared/core/async/serial-queue';
import { dayOf, type Day } from '@/shared/core/days';
import type { Profile } from '@/shared/core/profile';
import { Failure } from './errors/failure';

/** The running app: the services that it was handed, its open database and its app-wide state. */
export interface App extends Services {
  database: Database;
  profile: StoreApi<Profile>;
  today: StoreApi<Day>;
  /** Makes the refreshes of Pro take turns. */
  entitlementQueue: SerialQueue;
  /** Begins the name of every file that this launch stores. */
  launchId: string;
}

export async function startApp(services: Services): Promise<App> {
  const connection = await services.openConnection();
  if ((await migrate(connection, services.errorLog)) === 'tooNew')
    throw new Failure('failure.newerDatabase');

  await addProfileIfMissing(connection, services.system.language);
  const profile = await readProfile(connection);
  const now = services.clock.now();

  return {
    ...services,
    database: createDatabase(connection, services.errorLog),
    profile: createStore(() => profile),
    today: createStore(() => dayOf(now)),
    entitlementQueue: createSerialQueue(),
    launchId: now.getTime().toString(36) + Math.random().toString(36).slice(2, 8),
  };
}
