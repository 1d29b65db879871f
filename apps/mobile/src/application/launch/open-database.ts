import { isDamage, requireSoundPages } from '@/infrastructure/database/damage';
import { inTransaction, type Transaction } from '@/infrastructure/database/database';
import { findDraft, insertDraft } from '@/infrastructure/database/drafts';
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
    if (!isDamage(error)) {
      await connection.closeAsync();
      throw error;
    }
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
  const draft = await findDraft(damaged, 'new').catch(logFailure);
  await damaged.closeAsync();
  await services.moveDatabase(asidePath);

  const connection = await services.openConnection();
  await prepare(services, connection);
  if (!archive) return connection;

  // In two transactions, so that a draft which is refused does not cost the archive.
  const carryOver = (write: Transaction<void>): Promise<void> =>
    inTransaction(connection, services.errorLog, write).catch(logFailure);
  await carryOver((sql) => replaceArchive(sql, archive));
  if (draft) await carryOver((sql) => insertDraft(sql, draft));
  return connection;
}
