import type { NewPath } from '@/application/files/stored-files';
import {
  mapFilePaths,
  type ArchiveFolder,
} from '@/infrastructure/database/archive/file-references';
import type { WholeArchive } from '@/infrastructure/database/archive/whole-archive';
import type { Cleaning } from '@/shared/core/cleaned-files';

export interface Rename {
  from: string;
  to: string;
}

/**
 * Gives every file that a row points to a new path, and lists the changes. No two rows end up
 * sharing a file, so deleting one never takes another's photo.
 */
export function renameFiles(
  archive: WholeArchive,
  newPath: NewPath,
): { renamed: WholeArchive; renames: Rename[] } {
  const renames: Rename[] = [];

  function rename(from: string, folder: ArchiveFolder, cleaning?: Cleaning): string {
    const to = newPath(folder, cleaning);
    renames.push({ from, to });
    return to;
  }

  return { renamed: { ...archive, ...mapFilePaths(archive, rename) }, renames };
}
