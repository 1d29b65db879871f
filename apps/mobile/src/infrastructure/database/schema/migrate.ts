import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import { getRow, inTransaction } from '../database';
import { MIGRATIONS } from './schema';

// A search reads every question. Up to 16 MB of pages keep even a very large archive off the disk.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000`;

/** Brings the database up to date. One from a newer release is left untouched. */
export async function migrate(
  sql: Connection,
  errorLog: ErrorLog,
  migrations = MIGRATIONS,
): Promise<'ready' | 'tooNew'> {
  const version = await readSchemaVersion(sql);
  if (version > migrations.length) return 'tooNew';

  await sql.execAsync(CONNECTION_SETTINGS);
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(sql, errorLog, async () => {
      if (typeof migration === 'string') await sql.execAsync(migration);
      else await migration(sql);
      await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return 'ready';
}

export async function readSchemaVersion(sql: SqlReader): Promise<number> {
  return (await getRow<{ user_version: number }>(sql, 'PRAGMA user_version')).user_version;
}
