/** Whole tables as they are stored, in any version of the schema. */
import type { Connection, SqlReader, SqlValue } from '@/infrastructure/ports/connection';
import { insertRows } from '../insert-rows';

export interface RawTable {
  name: string;
  rows: Record<string, SqlValue>[];
}

/** In the order of their creation, so each comes after the tables that it refers to. */
export async function listTableNames(sql: SqlReader): Promise<string[]> {
  const tables = await sql.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid",
    [],
  );
  return tables.map(({ name }) => name);
}

/** Uses no index, since one may be damaged. */
export async function readRawTable(sql: SqlReader, name: string): Promise<RawTable> {
  return { name, rows: await sql.getAllAsync(`SELECT * FROM ${name} NOT INDEXED`, []) };
}

export async function replaceRawTables(sql: Connection, tables: RawTable[]): Promise<void> {
  for (const { name, rows } of tables) {
    const columns = Object.keys(rows[0] ?? {}).join(', ');
    const values = rows.map((row) => Object.values(row));
    await sql.runAsync(`DELETE FROM ${name}`, []);
    await insertRows(sql, `${name} (${columns})`, values);
  }
}
