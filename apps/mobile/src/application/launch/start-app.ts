import { createStore } from 'zustand';
import { createDatabase } from '@/infrastructure/database/database';
import { migrate } from '@/infrastructure/database/migrate';
import { addProfileIfMissing, readProfile } from '@/infrastructure/database/profile';
import type { Services } from '@/infrastructure/ports/services';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import { dayOf } from '@/shared/core/days';
import type { App } from '../app';
import { Failure } from '../errors/failure';

/** Opens and migrates the database, and loads the profile. */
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
