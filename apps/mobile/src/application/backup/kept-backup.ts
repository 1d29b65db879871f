/**
 * The latest exported zip stays on the phone. Its name holds its local time and is fit for a
 * recipient to see, so it needs no row, and sharing it needs no renamed copy.
 */
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { writeNoticeState } from '@/infrastructure/database/tables/notices';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Instant } from '@/shared/core/days';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { removeFiles } from '../files/stored-files';
import { openBackup, type Backup } from './format/read-backup';

export const BACKUP_FOLDER = 'backups';

const BACKUP_PATH = /^backups\/ramak-(\d{4}-\d{2}-\d{2})-(\d{6})\.zip$/;

/** Marks the previous zip during an export. Names cannot, since the clock may have been set back. */
const REPLACED_SUFFIX = '.replaced';

export interface KeptBackup {
  path: string;
  exportedAt: Instant;
  size: number;
  /** `null` if the zip cannot be opened. */
  contents: Backup | null;
}

/** Newest first. */
async function listBackups(app: App): Promise<string[]> {
  const paths = await app.files.list(BACKUP_FOLDER);
  return paths
    .filter((path) => BACKUP_PATH.test(path))
    .sort()
    .reverse();
}

function exportTimeOf(path: string): Instant {
  return parseISO(path.replace(BACKUP_PATH, '$1T$2')).toISOString();
}

/** When the kept backup was exported. It does not open the zip. */
export async function findKeptBackupTime(app: App): Promise<Instant | null> {
  const [path] = await listBackups(app);
  return path === undefined ? null : exportTimeOf(path);
}

export async function findKeptBackup(app: App): Promise<KeptBackup | null> {
  const [path] = await listBackups(app);
  if (path === undefined) return null;

  const size = await app.files.sizeOf(path);
  const exportedAt = exportTimeOf(path);
  return size === null ? null : { path, exportedAt, size, contents: await readContents(app, path) };
}

async function readContents(app: App, path: string): Promise<Backup | null> {
  try {
    return await openBackup(app.files, path);
  } catch (error) {
    if (!(error instanceof Failure)) app.errorLog.record('open kept backup', error);
    return null;
  }
}

/** Keeps a finished zip in place of the one before it, and returns its new path. */
export async function keepBackup(app: App, zipPath: string, exportedAt: Date): Promise<string> {
  const path = `${BACKUP_FOLDER}/ramak-${lightFormat(exportedAt, 'yyyy-MM-dd-HHmmss')}.zip`;
  try {
    for (const previous of await listBackups(app))
      await app.files.move(previous, previous + REPLACED_SUFFIX);
    await app.files.move(zipPath, path);
    return path;
  } finally {
    await sweepBackups(app);
  }
}

export async function deleteKeptBackup(app: App): Promise<void> {
  await Promise.all((await app.files.list(BACKUP_FOLDER)).map(app.files.remove));
  // After the removal, because on a full disk no write succeeds until there is room.
  await app.database
    .write((sql) => writeNoticeState(sql, { hasDeletedBackup: true }))
    .catch(logAs(app.errorLog, 'note deleted backup'));
}

/** Removes the previous zip if a new one has taken its place, and otherwise puts it back. */
export async function sweepBackups(app: App): Promise<void> {
  const paths = await app.files.list(BACKUP_FOLDER);
  const replaced = paths.filter((path) => path.endsWith(REPLACED_SUFFIX));
  if (paths.some((path) => BACKUP_PATH.test(path))) return removeFiles(app, replaced);

  for (const path of replaced) await app.files.move(path, path.replace(REPLACED_SUFFIX, ''));
}
