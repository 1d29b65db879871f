/**
 * The latest exported zip stays on the phone. Its name holds its local time and is fit for a
 * recipient to see, so it needs no row, and sharing it needs no renamed copy.
 */
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Instant } from '@/shared/core/days';
import type { App } from '../app';
import { removeFiles } from '../files/stored-files';

const BACKUP_PATH = /^backups\/ramak-(\d{4}-\d{2}-\d{2})-(\d{6})\.zip$/;

export interface KeptBackup {
  path: string;
  exportedAt: Instant;
  size: number;
}

/** Newest first. */
async function listBackups(app: App): Promise<string[]> {
  const paths = await app.files.list('backups');
  return paths
    .filter((path) => BACKUP_PATH.test(path))
    .sort()
    .reverse();
}

export async function findKeptBackup(app: App): Promise<KeptBackup | null> {
  const [path] = await listBackups(app);
  if (path === undefined) return null;

  const size = await app.files.sizeOf(path);
  const exportedAt = parseISO(path.replace(BACKUP_PATH, '$1T$2')).toISOString();
  return size === null ? null : { path, exportedAt, size };
}

/** Keeps a finished zip in place of the one before it, and returns its new path. */
export async function keepBackup(app: App, zipPath: string, exportedAt: Date): Promise<string> {
  const path = `backups/ramak-${lightFormat(exportedAt, 'yyyy-MM-dd-HHmmss')}.zip`;
  const replaced = (await listBackups(app)).filter((other) => other !== path);
  await app.files.move(zipPath, path);
  await removeFiles(app, replaced);
  return path;
}

export async function deleteKeptBackup(app: App): Promise<void> {
  await Promise.all((await listBackups(app)).map(app.files.remove));
}

/** Removes a zip that an export had replaced, but not yet removed, when the app was closed. */
export async function sweepBackups(app: App): Promise<void> {
  await removeFiles(app, (await listBackups(app)).slice(1));
}
