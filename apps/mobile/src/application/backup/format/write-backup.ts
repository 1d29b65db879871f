import { FILE_EXTENSIONS, type NewPath } from '@/application/files/stored-files';
import type { WholeArchive } from '@/infrastructure/database/whole-archive';
import type { Files } from '@/infrastructure/ports/files';
import type { Job } from '@/shared/core/async/job';
import type { Instant } from '@/shared/core/days';
import { sumOf } from '@/shared/core/lists';
import { writeZip, type ZipSource } from '../zip/write-zip';
import { requireFreeSpace, requireWithinLimits } from './limits';
import { encodeManifest, MANIFEST_NAME } from './manifest';
import { renameFiles, type Rename } from './rename-files';

interface Inventory {
  present: (Rename & { size: number })[];
  missingFiles: string[];
}

/** Writes these rows, and the files that they point to, as a zip at `path`. */
export async function writeBackup(
  files: Files,
  path: string,
  { archive, exportedAt }: { archive: WholeArchive; exportedAt: Instant },
  job: Job,
): Promise<void> {
  const { renamed, renames } = renameFiles(archive, numberedPaths());
  const { present, missingFiles } = await takeInventory(files, renames, job);
  const manifest = encodeManifest({ exportedAt, missingFiles, archive: renamed });

  const sizes = [manifest.length, ...present.map(({ size }) => size)];
  requireWithinLimits(sizes);
  await requireFreeSpace(files, sumOf(sizes));

  const sources = present.map<ZipSource>(({ from, to }, index) => ({
    name: to,
    async read() {
      job.report({ done: index + 1, total: present.length });
      await job.checkpoint();
      return files.read(from);
    },
  }));
  await writeZip(files, path, [{ name: MANIFEST_NAME, read: () => manifest }, ...sources]);
}

function numberedPaths(): NewPath {
  let count = 0;
  return (folder) => {
    count += 1;
    return `${folder}/${count}.${FILE_EXTENSIONS[folder]}`;
  };
}

async function takeInventory(files: Files, renames: Rename[], job: Job): Promise<Inventory> {
  const inventory: Inventory = { present: [], missingFiles: [] };
  for (const rename of renames) {
    await job.checkpoint();
    const size = await files.sizeOf(rename.from);
    if (size === null) inventory.missingFiles.push(rename.to);
    else inventory.present.push({ ...rename, size });
  }
  return inventory;
}
