import { isArchiveBlank } from '@/infrastructure/database/archive/whole-archive';
import { readProfile } from '@/infrastructure/database/tables/profile';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Files } from '@/infrastructure/ports/files';
import { BACKUP_FOLDER } from '../backup/kept-backup';
import { DRAFT_FOLDER } from '../draft/draft-files';
import { ARCHIVE_FOLDERS, listFolders } from '../files/stored-files';
import { STRAY_FOLDER } from '../files/strays';
import { DAMAGED_FOLDER } from './rescued-rows';

/** A fresh install has no file in any of these. */
export const FOLDERS_IN_USE = [
  ...ARCHIVE_FOLDERS,
  DRAFT_FOLDER,
  STRAY_FOLDER,
  BACKUP_FOLDER,
  DAMAGED_FOLDER,
];

/**
 * Whether a new database lies among the files of an older one. Every way out of the recovery screen
 * marks the guide as seen when it commits, so until then each launch finds the same answer.
 */
export async function isArchiveLost(sql: SqlReader, files: Files): Promise<boolean> {
  const { onboardingSeen } = await readProfile(sql);
  if (onboardingSeen || !(await isArchiveBlank(sql))) return false;
  return (await listFolders(files, FOLDERS_IN_USE)).length > 0;
}
