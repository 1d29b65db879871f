import type { App } from '@/application/app';
import { failWith } from '@/application/failure';
import { keepBackup } from '@/application/kept-backup';
import { withNewFiles } from '@/application/stored-files';
import { readWholeArchive } from '@/infrastructure/database/whole-archive';
import type { Job } from './job';
import { openBackup } from './read-backup';
import { writeBackup } from './write-backup';

/** The previous zip stays until the new one has been written and read back. */
export function exportBackup(app: App, job: Job): Promise<{ path: string; missingCount: number }> {
  return withNewFiles(app, async (newPath) => {
    const now = app.clock.now();
    const archive = await app.database.read(readWholeArchive);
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
