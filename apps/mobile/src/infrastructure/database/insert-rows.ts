import { chunked } from '@/shared/core/lists';
import type { Connection, SqlValue } from '../ports/connection';
import { placeholdersFor } from './tables/question-rows';

/** Every statement is a round trip to native code, and SQLite binds at most 32,766 values to one. */
const ROWS_PER_INSERT = 200;

/** `target` is what follows `INSERT INTO`: a table and its columns. */
export async function insertRows(
  sql: Connection,
  target: string,
  rows: SqlValue[][],
): Promise<void> {
  for (const batch of chunked(rows, ROWS_PER_INSERT)) {
    const placeholders = batch.map((row) => `(${placeholdersFor(row)})`).join(', ');
    await sql.runAsync(`INSERT INTO ${target} VALUES ${placeholders}`, batch.flat());
  }
}
