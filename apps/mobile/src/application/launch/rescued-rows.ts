/**
 * Damage to an index or a free page leaves every row readable. The rows then wait in a file until
 * the new database has them, so that a launch which is cut short loses none.
 */
import { z } from 'zod';
import {
  listTableNames,
  readRawTable,
  replaceRawTables,
  type RawTable,
} from '@/infrastructure/database/archive/raw-tables';
import { inTransaction } from '@/infrastructure/database/database';
import { isTemporary } from '@/infrastructure/database/schema/damage';
import { migrate, readSchemaVersion } from '@/infrastructure/database/schema/migrate';
import { MIGRATIONS } from '@/infrastructure/database/schema/schema';
import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import { logAs, type ErrorLog } from '@/infrastructure/ports/error-log';
import type { Services } from '@/infrastructure/ports/services';

export const DAMAGED_FOLDER = 'damaged';

const RESCUED_PATH = `${DAMAGED_FOLDER}/rescued-rows.json`;
const UNFINISHED_PATH = `${RESCUED_PATH}.part`;

const ARCHIVE_TABLES = [
  'subjects',
  'error_reasons',
  'questions',
  'attempts',
  'worksheets',
  'worksheet_entries',
  'profile',
];
const DRAFT_TABLES = ['drafts', 'draft_records'];

const rowSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));
const rescuedSchema = z.object({
  version: z.int(),
  tables: z.array(z.object({ name: z.string(), rows: z.array(rowSchema) })),
});

type Rescued = z.infer<typeof rescuedSchema>;

export async function hasRescuedRows({ files }: Services): Promise<boolean> {
  return (await files.sizeOf(RESCUED_PATH)) !== null;
}

/** Saves nothing unless the whole archive can be read. */
export async function rescueRows({ files, errorLog }: Services, damaged: SqlReader): Promise<void> {
  const rescued = await readRows(damaged, errorLog).catch(logAs(errorLog, 'rescue rows'));
  if (!rescued) return;

  await files.write(UNFINISHED_PATH, new TextEncoder().encode(JSON.stringify(rescued)));
  await files.move(UNFINISHED_PATH, RESCUED_PATH);
}

async function readRows(sql: SqlReader, errorLog: ErrorLog): Promise<Rescued | null> {
  const readable: RawTable[] = [];
  for (const name of await listTableNames(sql)) {
    const table = await readRawTable(sql, name).catch(logAs(errorLog, 'rescue rows'));
    if (table) readable.push(table);
  }

  const isReadable = (name: string): boolean => readable.some((table) => table.name === name);
  if (!ARCHIVE_TABLES.every(isReadable)) return null;

  const tables = DRAFT_TABLES.every(isReadable)
    ? readable
    : readable.filter(({ name }) => !DRAFT_TABLES.includes(name));
  return { version: await readSchemaVersion(sql), tables };
}

/** Fills an empty database. Rows that it refuses are given up, or the app could never start. */
export async function restoreRescuedRows(services: Services, sql: Connection): Promise<void> {
  if (!(await hasRescuedRows(services))) return;

  const { files, errorLog } = services;
  const json = new TextDecoder().decode(await files.read(RESCUED_PATH));
  try {
    const { version, tables } = rescuedSchema.parse(JSON.parse(json));
    await migrate(sql, errorLog, MIGRATIONS.slice(0, version));
    await inTransaction(sql, errorLog, () => replaceRawTables(sql, tables));
  } catch (error) {
    if (isTemporary(error)) throw error;
    errorLog.record('rescue rows', error);
  }
  await files.remove(RESCUED_PATH);
}
