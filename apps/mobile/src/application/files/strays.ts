/**
 * A stray is a file that no row names. It may be left from a deletion that was cut short, or be the
 * only copy of a photo whose row was lost. A launch cannot tell which, so the student decides.
 */
import {
  listReferencedPaths,
  type ArchiveFolder,
} from '@/infrastructure/database/archive/file-references';
import { logAs } from '@/infrastructure/ports/error-log';
import type { App } from '../app';
import { listLostOriginals } from '../draft/draft-files';
import { ARCHIVE_FOLDERS, FILE_EXTENSIONS, listFolders, removeFiles } from './stored-files';

export const STRAY_FOLDER = 'strays';

/** The paths of the files that were set aside, by the folder that they came from. */
export type Strays = Record<ArchiveFolder, string[]>;

/** Sets strays aside, and puts back any that a row names again. */
export async function sweepFiles(app: App): Promise<void> {
  // This launch's files may still be awaiting their rows.
  const isOld = (path: string): boolean => !path.includes(app.launchId);
  const referenced = new Set(await listReferencedPaths(app.database));
  const stored = await listFolders(app.files, ARCHIVE_FOLDERS);
  const aside = new Set(await app.files.list(STRAY_FOLDER));

  for (const path of stored.filter(isOld)) {
    if (!referenced.has(path)) await move(app, path, asidePathOf(path));
  }
  for (const path of referenced) {
    if (aside.has(asidePathOf(path))) await move(app, asidePathOf(path), path);
  }
  await removeFiles(app, (await app.files.list('transit')).filter(isOld));
}

/** Runs before the form can open, because a new draft would delete these with its own files. */
export async function setLostOriginalsAside(app: App): Promise<void> {
  for (const path of await listLostOriginals(app)) await move(app, path, asidePathOf(path));
}

/** Each list is in the order in which its files were stored. */
export async function listStrays(app: App): Promise<Strays> {
  const paths = await app.files.list(STRAY_FOLDER);
  paths.sort((one, other) => (sortKeyOf(one) < sortKeyOf(other) ? -1 : 1));
  const from = (folder: ArchiveFolder): string[] =>
    paths.filter((path) => path.endsWith(`.${FILE_EXTENSIONS[folder]}`));
  return { photos: from('photos'), ink: from('ink'), worksheets: from('worksheets') };
}

export async function deleteStrays(app: App, strays: Strays): Promise<void> {
  for (const path of Object.values(strays).flat()) await app.files.remove(path);
}

function asidePathOf(path: string): string {
  return STRAY_FOLDER + path.slice(path.indexOf('/'));
}

/** A name is the time of its launch and then a counter, which needs padding to sort as text. */
function sortKeyOf(path: string): string {
  return path.replace(/\d+(?=\.)/, (counter) => counter.padStart(9, '0'));
}

/** A file that will not move is left for the next sweep. */
function move(app: App, path: string, toPath: string): Promise<void> {
  return app.files.move(path, toPath).catch(logAs(app.errorLog, 'move stray file'));
}
