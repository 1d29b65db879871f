import { createStore } from 'zustand';
import { createDatabase } from '@/infrastructure/database/database';
import { readProfile } from '@/infrastructure/database/tables/profile';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Services } from '@/infrastructure/ports/services';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import { dayOf } from '@/shared/core/days';
import type { App } from '../app';
import { sweepBackups } from '../backup/kept-backup';
import { setLostOriginalsAside, sweepFiles } from '../files/strays';
import { createSelectionStore } from '../questions/selection';
import { isArchiveLost } from './lost-archive';
import { openDatabase } from './open-database';

/** Opens and migrates the database, and loads the profile. */
export async function startApp(services: Services): Promise<App> {
  const now = services.clock.now();
  const launchId = now.getTime().toString(36) + Math.random().toString(36).slice(2, 8);
  const connection = await openDatabase(services, launchId);
  const profile = await readProfile(connection);

  const app: App = {
    ...services,
    database: createDatabase(connection, services.errorLog),
    profile: createStore(() => profile),
    today: createStore(() => dayOf(now)),
    selection: createSelectionStore(),
    billingQueue: createSerialQueue(),
    accountQueue: createSerialQueue(),
    launchId,
    hasLostArchive: await isArchiveLost(connection, services.files),
  };
  await sweepBackups(app).catch(logAs(app.errorLog, 'clean up backups'));
  await setLostOriginalsAside(app).catch(logAs(app.errorLog, 'set lost originals aside'));
  // The recovery screen counts the strays, so it cannot wait for the usual sweep.
  if (app.hasLostArchive) await sweepFiles(app);
  return app;
}
