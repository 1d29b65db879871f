import { isDamage, requireSoundPages } from '@/infrastructure/database/schema/damage';
import { migrate } from '@/infrastructure/database/schema/migrate';
import { addProfileIfMissing } from '@/infrastructure/database/tables/profile';
import type { Connection } from '@/infrastructure/ports/connection';
import type { Services } from '@/infrastructure/ports/services';
import { Failure } from '../errors/failure';
import { DAMAGED_FOLDER, hasRescuedRows, rescueRows, restoreRescuedRows } from './rescued-rows';

/** Opens and migrates the database. A damaged one is set aside, and a new one takes its place. */
export async function openDatabase(services: Services, launchId: string): Promise<Connection> {
  const isRescueUnfinished = await hasRescuedRows(services);
  const sound = isRescueUnfinished ? null : await openIfSound(services);
  return sound ?? replaceDamaged(services, `${DAMAGED_FOLDER}/${launchId}.db`);
}

/** Resolves with `null` for a damaged database, once its rows have been rescued. */
async function openIfSound(services: Services): Promise<Connection | null> {
  const connection = await services.openConnection();
  try {
    await prepare(services, connection);
    return connection;
  } catch (error) {
    if (!isDamage(error)) {
      await connection.closeAsync();
      throw error;
    }
    services.errorLog.record('open the database', error);
    await rescueRows(services, connection).finally(() => connection.closeAsync());
    return null;
  }
}

async function replaceDamaged(services: Services, asidePath: string): Promise<Connection> {
  await services.moveDatabase(asidePath);
  const connection = await services.openConnection();
  try {
    await restoreRescuedRows(services, connection);
    await prepare(services, connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function prepare({ errorLog, system }: Services, connection: Connection): Promise<void> {
  if ((await migrate(connection, errorLog)) === 'tooNew')
    throw new Failure('failure.newerDatabase');
  await requireSoundPages(connection);
  await addProfileIfMissing(connection, system.language);
}
