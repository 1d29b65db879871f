import { isDamage, requireSoundPages } from '@/infrastructure/database/damage';
import { inTransaction } from '@/infrastructure/database/database';
import { migrate } from '@/infrastructure/database/migrate';
import { addProfileIfMissing } from '@/infrastructure/database/profile';
import { replaceArchive } from '@/infrastructure/database/replace-archive';
import { readWholeArchive } from '@/infrastructure/database/whole-archive';
import type { ClosableConnection, Connection } from '@/infrastructure/ports/connection';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Services } from '@/infrastructure/ports/services';
import { Failure } from '../errors/failure';

export const DAMAGED_FOLDER = 'damaged';

/** Opens and migrates the database. A damaged one is set aside, and a new one takes its place. */
export async function openDatabase(services: Services, launchId: string): Promise<Connection> {
  const connection = await services.openConnection();
  try {
    await prepare(services, connection);
    return connection;
  } catch (error) {
    if (!isDamage(error)) throw error;
    services.errorLog.record('open the database', error);
    return replaceDamaged(services, connection, `${DAMAGED_FOLDER}/${launchId}.db`);
  }
}

async function prepare({ errorLog, system }: Services, connection: Connection): Promise<void> {
  if ((await migrate(connection, errorLog)) === 'tooNew')
    throw new Failure('failure.newerDatabase');
  await requireSoundPages(connection);
  await addProfileIfMissing(connection, system.language);
}

/** Damage to an index or a free page leaves every row readable, and then the rows are carried over. */
async function replaceDamaged(
  services: Services,
  damaged: ClosableConnection,
  asidePath: string,
): Promise<Connection> {
  const logFailure = logAs(services.errorLog, 'rescue rows');
  const archive = await readWholeArchive(damaged).catch(logFailure);
  await damaged.closeAsync();
  await services.moveDatabase(asidePath);

  const connection = await services.openConnection();
  await prepare(services, connection);
  if (archive) {
    await inTransaction(connection, services.errorLog, (sql) => replaceArchive(sql, archive)).catch(
      logFailure,
    );
  }
  return connection;
}
