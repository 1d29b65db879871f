import { FILE_EXTENSIONS, type NewPath } from '@/application/files/stored-files';
import type { WholeArchive } from '@/infrastructure/database/archive/whole-archive';
import type { Files } from '@/infrastructure/ports/files';
import type { Job } from '@/shared/core/async/job';
import type { Instant } from '@/shared/core/days';
import { sumOf } from '@/shared/core/lists';
import { writeZip, type ZipSource } from '../zip/write-zip';
import { requireFreeSpace, requireWithinLimits } from './limits';
import { encodeManifest, MANIFEST_NAME } from './manifest';
import { renameFiles, type Rename } from './rename-files';

interface PresentFile extends Rename {
  size: number;
}

/**
 * Writes these rows, and the files that they point to, as a zip at `path`. A file that is gone gets
 * no entry. One that cannot be read gets an empty entry, since jszip has listed it by then.
 */
export async function writeBackup(
  files: Files,
  path: string,
  { archive, exportedAt }: { archive: WholeArchive; exportedAt: Instant },
  job: Job,
): Promise<{ readErrors: unknown[] }> {
  const { renamed, renames } = renameFiles(archive, numberedPaths());
  const present = await findPresent(files, renames, job);
  const manifest = encodeManifest({ exportedAt, archive: renamed });

  const sizes = [manifest.length, ...present.map(({ size }) => size)];
  requireWithinLimits(sizes);
  await requireFreeSpace(files, sumOf(sizes));

  const readErrors: unknown[] = [];
  const sources = present.map<ZipSource>(({ from, to }, index) => ({
    name: to,
    async read() {
      job.report({ done: index + 1, total: present.length });
      await job.checkpoint();
      return files.read(from).catch((error: unknown) => {
        readErrors.push(error);
        return new Uint8Array();
      });
    },
  }));
  await writeZip(files, path, [{ name: MANIFEST_NAME, read: () => manifest }, ...sources]);
  return { readErrors };
}

function numberedPaths(): NewPath {
  let count = 0;
  return (folder) => {
    count += 1;
    return `${folder}/${count}.${FILE_EXTENSIONS[folder]}`;
  };
}

async function findPresent(files: Files, renames: Rename[], job: Job): Promise<PresentFile[]> {
  const present: PresentFile[] = [];
  for (const rename of renames) {
    await job.checkpoint();
    const size = await files.sizeOf(rename.from);
    if (size !== null) present.push({ ...rename, size });
  }
  return present;
}
