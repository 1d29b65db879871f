import { listReferencedPaths } from '@/infrastructure/database/archive/file-references';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Bytes, Files } from '@/infrastructure/ports/files';
import type { Job } from '@/shared/core/async/job';
import type { App } from '../app';
import { removeFiles } from './stored-files';
import { STRAY_FOLDER } from './strays';

/**
 * Removes each stray whose very bytes are in the archive or in another stray. So once a backup has
 * replaced a lost database, the strays that remain are the photos taken since that backup.
 */
export async function removeDuplicateStrays(app: App, job: Job): Promise<void> {
  const strays = await app.files.list(STRAY_FOLDER);
  if (strays.length === 0) return;
  const keptBySize = new Map<number | null, string[]>();

  async function keptOfSameSize(path: string): Promise<string[]> {
    await job.checkpoint();
    const size = await app.files.sizeOf(path);
    const kept = keptBySize.get(size) ?? [];
    keptBySize.set(size, kept);
    return kept;
  }

  for (const path of await listReferencedPaths(app.database)) {
    (await keptOfSameSize(path)).push(path);
  }
  for (const stray of strays) {
    const kept = await keptOfSameSize(stray);
    const isDuplicate = await matchesAny(app.files, stray, kept).catch(
      logAs(app.errorLog, 'compare files'),
    );
    if (isDuplicate) await removeFiles(app, [stray]);
    else kept.push(stray);
  }
}

async function matchesAny(files: Files, path: string, others: string[]): Promise<boolean> {
  if (others.length === 0) return false;
  const bytes = await files.read(path);
  for (const other of others) {
    if (areEqual(bytes, await files.read(other))) return true;
  }
  return false;
}

function areEqual(one: Bytes, other: Bytes): boolean {
  for (let index = 0; index < one.length; index += 1) {
    if (one[index] !== other[index]) return false;
  }
  return one.length === other.length;
}
