import type { Connection } from '../ports/connection';
import { getRow, inTransaction } from './database';
import { MIGRATIONS } from './schema';

/** Brings the database up to date. One from a newer release is left untouched. */
export async function migrate(
  sql: Connection,
  migrations = MIGRATIONS,
): Promise<'ready' | 'tooNew'> {
  const { user_version: version } = await getRow<{ user_version: number }>(
    sql,
    'PRAGMA user_version',
  );
  if (version > migrations.length) return 'tooNew';

  await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () =>
      sql.execAsync(`${statements}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return 'ready';
}
