import { readWholeArchive } from '@/infrastructure/database/whole-archive';
import type { Job } from '@/shared/core/async/job';
import type { App } from '../app';
import { failWith } from '../errors/failure';
import { withNewFiles } from '../files/stored-files';
import { openBackup } from './format/read-backup';
import { writeBackup } from './format/write-backup';
import { keepBackup } from './kept-backup';

/** The previous zip stays until the new one has been written and read back. */
export function exportBackup(app: App, job: Job): Promise<{ path: string; missingCount: number }> {
  return withNewFiles(app, async (newPath) => {
    const now = app.clock.now();
    const archive = await app.database.readTogether(readWholeArchive);
    const draftPath = newPath('transit');

    await writeBackup(app.files, draftPath, { archive, exportedAt: now.toISOString() }, job);
    // The reader's own sentences are about a file that the student chose.
    const { missingCount } = await openBackup(app.files, draftPath).catch(
      failWith('backup.notExported'),
    );
    await job.checkpoint();
    return { path: await keepBackup(app, draftPath, now), missingCount };
  });
}
