import type { App } from '@/application/app';
import { Failure } from '@/application/failure';
import { writeWithProfile } from '@/application/profile';
import { discardFiles, removeFiles, withNewFiles } from '@/application/stored-files';
import { listReferencedPaths } from '@/infrastructure/database/file-references';
import { replaceArchive } from '@/infrastructure/database/replace-archive';
import type { PickedFile } from '@/infrastructure/ports/sharing';
import type { Job } from './job';
import { requireFreeSpace } from './limits';
import { openBackup, unpackBackup, type Backup } from './read-backup';

/** Checks a copy of the chosen file, which stays until `releaseBackup` is called. */
export function receiveBackup(app: App, picked: PickedFile, job: Job): Promise<Backup> {
  return withNewFiles(app, async (newPath) => {
    const path = newPath('transit');
    await takeCopy(app, picked, path);
    const backup = await openBackup(app.files, path);
    requireFreeSpace(app.files, backup.unpackedBytes);
    await job.checkpoint();
    return backup;
  });
}

/** A zip is read from its end, and an Android provider may offer its document only as a stream. */
async function takeCopy(app: App, picked: PickedFile, path: string): Promise<void> {
  try {
    requireFreeSpace(app.files, picked.size ?? 0);
    await app.files.copyIn(picked.uri, path).catch((cause: unknown) => {
      throw new Failure('backup.notFetched', { cause });
    });
  } finally {
    await discardFiles(app, [picked.uri]);
  }
}

/** Wherever this stops, one archive is whole: the old one before the commit, the new one after. */
export async function importBackup(app: App, backup: Backup, job: Job): Promise<void> {
  const oldPaths = await app.database.read(listReferencedPaths);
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
