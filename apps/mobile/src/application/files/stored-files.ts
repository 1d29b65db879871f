/**
 * Files and rows stay in step by order alone. A new file is written under a fresh name before a
 * row points to it, and an old file is removed only after its row is gone. So a failure can leave
 * a file too many, which the next launch sets aside, and never a row without its file.
 */
import type { ArchiveFolder } from '@/infrastructure/database/archive/file-references';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Files } from '@/infrastructure/ports/files';
import { createJob } from '@/shared/core/async/job';
import { cleanedNameEnding, type Cleaning } from '@/shared/core/cleaned-files';
import { AS_TAKEN } from '@/shared/core/question';
import type { App } from '../app';

/** `transit` holds a file, such as a backup, while it is written or read. No row points there. */
export const FILE_EXTENSIONS = { photos: 'jpg', ink: 'png', worksheets: 'pdf', transit: 'zip' };

export const ARCHIVE_FOLDERS: ArchiveFolder[] = ['photos', 'ink', 'worksheets'];

export type Folder = keyof typeof FILE_EXTENSIONS;
export type NewPath = (folder: Folder, cleaning?: Cleaning) => string;

let filesNamed = 0;

/** Runs work that stores files under the names it asks for. If it fails, they are removed again. */
export async function withNewFiles<Value>(
  app: App,
  work: (newPath: NewPath) => Promise<Value>,
): Promise<Value> {
  const paths: string[] = [];

  function newPath(folder: Folder, cleaning: Cleaning = AS_TAKEN): string {
    filesNamed += 1;
    const ending = cleanedNameEnding(cleaning) ?? `.${FILE_EXTENSIONS[folder]}`;
    const path = `${folder}/${app.launchId}-${filesNamed}${ending}`;
    paths.push(path);
    return path;
  }

  try {
    return await work(newPath);
  } catch (error) {
    await removeFiles(app, paths);
    throw error;
  }
}

/** Removes files that no row points to. One that will not go is left for the next sweep. */
export async function removeFiles(app: App, paths: string[]): Promise<void> {
  // Expo deletes on the JavaScript thread, so thousands of files would freeze the screen.
  const job = createJob();
  for (const path of paths) {
    await app.files.remove(path).catch(logAs(app.errorLog, 'remove file'));
    await job.checkpoint();
  }
}

/** Removes temporary files. One that will not go is in the cache, which the system empties. */
export async function discardFiles(app: App, uris: string[]): Promise<void> {
  for (const uri of uris) await app.files.discard(uri).catch(logAs(app.errorLog, 'discard file'));
}

export async function listFolders(files: Files, folders: string[]): Promise<string[]> {
  return (await Promise.all(folders.map(files.list))).flat();
}
