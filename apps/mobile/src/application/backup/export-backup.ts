import { readWholeArchive } from '@/infrastructure/database/archive/whole-archive';
import type { Job } from '@/shared/core/async/job';
import type { App } from '../app';
import { failWith } from '../errors/failure';
import { withNewFiles } from '../files/stored-files';
import { openBackup, type Backup } from './format/read-backup';
import { writeBackup } from './format/write-backup';

/** Writes a zip and reads it back. It then waits for `keepBackup` or `releaseBackup`. */
export function packBackup(app: App, job: Job): Promise<Backup> {
  return withNewFiles(app, async (newPath) => {
    const exportedAt = app.clock.now().toISOString();
    const archive = await app.database.readTogether(readWholeArchive);
    const path = newPath('transit');

    const { readErrors } = await writeBackup(app.files, path, { archive, exportedAt }, job);
    for (const error of readErrors) app.errorLog.record('read file for backup', error);
    // The reader's own sentences are about a file that the student chose.
    const backup = await openBackup(app.files, path).catch(failWith('backup.notExported'));
    await job.checkpoint();
    return backup;
  });
}
