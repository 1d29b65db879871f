import {
  filePathsOf,
  listReferencedPaths,
} from '@/infrastructure/database/archive/file-references';
import { replaceArchive } from '@/infrastructure/database/archive/replace-archive';
import { writeNoticeState } from '@/infrastructure/database/tables/notices';
import { findNewestQuestionId } from '@/infrastructure/database/tables/questions';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Files } from '@/infrastructure/ports/files';
import type { PickedFile } from '@/infrastructure/ports/sharing';
import { createJob, type Job } from '@/shared/core/async/job';
import type { App } from '../app';
import { Failure, failWith } from '../errors/failure';
import { removeDuplicateStrays } from '../files/duplicate-strays';
import { discardFiles, removeFiles, withNewFiles } from '../files/stored-files';
import { writeWithProfile } from '../profile/profile';
import { requireFreeSpace } from './format/limits';
import { openBackup, unpackBackup, type Backup } from './format/read-backup';
import { BACKUP_FOLDER } from './kept-backup';

/** Checks a copy of the chosen file, which stays until `releaseBackup` is called. */
export function receiveBackup(app: App, picked: PickedFile, job: Job): Promise<Backup> {
  return withNewFiles(app, async (newPath) => {
    const path = newPath('transit');
    await takeCopy(app.files, picked, path).finally(() => discardFiles(app, [picked.uri]));
    return checkBackup(app, path, job);
  });
}

/** Opens a zip that is already among the app's files, and makes sure that there is room to unpack it. */
export async function checkBackup(app: App, path: string, job: Job): Promise<Backup> {
  const backup = await openBackup(app.files, path);
  await requireFreeSpace(app.files, backup.unpackedBytes);
  await job.checkpoint();
  return backup;
}

/** A zip is read from its end, which an Android provider may not allow on its own document. */
async function takeCopy(files: Files, picked: PickedFile, path: string): Promise<void> {
  await requireFreeSpace(files, picked.size ?? 0);
  await files.copyIn(picked.uri, path).catch(failWith('backup.notFetched'));
  // A document that its provider streams has no length, and Expo copies it as an empty file.
  const hasArrivedEmpty = picked.size !== 0 && (await files.sizeOf(path)) === 0;
  if (hasArrivedEmpty) throw new Failure('backup.notFetched');
}

/**
 * Wherever this stops, one archive is whole: the old one before the commit, the new one after. If it
 * finds damaged entries, it changes nothing and returns their names, for the student to decide.
 */
export async function importBackup(
  app: App,
  backup: Backup,
  job: Job,
): Promise<'imported' | { damaged: string[] }> {
  const oldPaths = await listReferencedPaths(app.database);
  const outcome = await withNewFiles(app, async (newPath) => {
    const { archive, damaged } = await unpackBackup(app.files, backup, newPath, job);
    if (damaged.length > 0) {
      await removeFiles(app, filePathsOf(archive));
      return { damaged };
    }
    await writeWithProfile(app, async (sql) => {
      await replaceArchive(sql, archive);
      const isKeptBackup = backup.path.startsWith(`${BACKUP_FOLDER}/`);
      await writeNoticeState(sql, {
        lastImportedId: isKeptBackup ? 0 : await findNewestQuestionId(sql),
      });
      // Cancel holds good right up to the commit.
      await job.checkpoint();
    });
    return 'imported' as const;
  });
  if (outcome === 'imported') await clearUp(app, oldPaths);
  return outcome;
}

/** The import has been committed, so this can neither be cancelled nor make it fail. */
async function clearUp(app: App, oldPaths: string[]): Promise<void> {
  // The imported questions reuse the ids of the selected ones.
  app.selection.getState().stop();
  await removeFiles(app, oldPaths);
  await removeDuplicateStrays(app, createJob()).catch(logAs(app.errorLog, 'remove duplicates'));
}

export function releaseBackup(app: App, backup: Backup): Promise<void> {
  return removeFiles(app, [backup.path]);
}
