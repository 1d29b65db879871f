import { listReferencedPaths } from '@/infrastructure/database/file-references';
import { replaceArchive } from '@/infrastructure/database/replace-archive';
import type { Files } from '@/infrastructure/ports/files';
import type { PickedFile } from '@/infrastructure/ports/sharing';
import type { Job } from '@/shared/core/async/job';
import type { App } from '../app';
import { Failure, failWith } from '../errors/failure';
import { discardFiles, removeFiles, withNewFiles } from '../files/stored-files';
import { writeWithProfile } from '../profile/profile';
import { requireFreeSpace } from './format/limits';
import { openBackup, unpackBackup, type Backup } from './format/read-backup';

/** Checks a copy of the chosen file, which stays until `releaseBackup` is called. */
export function receiveBackup(app: App, picked: PickedFile, job: Job): Promise<Backup> {
  return withNewFiles(app, async (newPath) => {
    const path = newPath('transit');
    await takeCopy(app.files, picked, path).finally(() => discardFiles(app, [picked.uri]));
    const backup = await openBackup(app.files, path);
    await requireFreeSpace(app.files, backup.unpackedBytes);
    await job.checkpoint();
    return backup;
  });
}

/** A zip is read from its end, which an Android provider may not allow on its own document. */
async function takeCopy(files: Files, picked: PickedFile, path: string): Promise<void> {
  await requireFreeSpace(files, picked.size ?? 0);
  await files.copyIn(picked.uri, path).catch(failWith('backup.notFetched'));
  // A document that its provider streams has no length, and Expo copies it as an empty file.
  const hasArrivedEmpty = picked.size !== 0 && (await files.sizeOf(path)) === 0;
  if (hasArrivedEmpty) throw new Failure('backup.notFetched');
}

/** Wherever this stops, one archive is whole: the old one before the commit, the new one after. */
export async function importBackup(app: App, backup: Backup, job: Job): Promise<void> {
  const oldPaths = await listReferencedPaths(app.database);
  await withNewFiles(app, async (newPath) => {
    const archive = await unpackBackup(app.files, backup, newPath, job);
    await writeWithProfile(app, async (sql) => {
      await replaceArchive(sql, archive);
      // Cancel holds good right up to the commit.
      await job.checkpoint();
    });
  });
  await removeFiles(app, oldPaths);
}

export function releaseBackup(app: App, backup: Backup): Promise<void> {
  return removeFiles(app, [backup.path]);
}
