import { Failure } from '@/application/errors/failure';
import type { NewPath } from '@/application/files/stored-files';
import { filePathsOf } from '@/infrastructure/database/archive/file-references';
import type { WholeArchive } from '@/infrastructure/database/archive/whole-archive';
import type { Bytes, Files } from '@/infrastructure/ports/files';
import type { Job } from '@/shared/core/async/job';
import type { Instant } from '@/shared/core/days';
import { sumOf } from '@/shared/core/lists';
import { listEntries, type ZipEntry } from '../zip/list-entries';
import { readEntry } from '../zip/read-entry';
import { openZipFile, type ZipFile } from '../zip/zip-file';
import { requireWithinLimits } from './limits';
import { decodeManifest, MANIFEST_NAME } from './manifest';
import { renameFiles } from './rename-files';

/** A backup whose rows are sound. */
export interface Backup {
  path: string;
  exportedAt: Instant;
  archive: WholeArchive;
  /** How many of the files that its rows name are absent, empty or known to be damaged. */
  missingCount: number;
  unpackedBytes: number;
  zip: ZipFile;
  /** By the paths that the rows use. */
  entries: Map<string, ZipEntry>;
}

/** Checks all but the content of the files, which `unpackBackup` checks as it goes. */
export async function openBackup(files: Files, path: string): Promise<Backup> {
  const zip = await openZipFile(files, path);
  const listed = await listEntries(zip);
  const manifestEntry = findManifest(listed);
  requireWithinLimits(listed.map(({ size }) => size));

  const { exportedAt, archive } = decodeManifest(await readEntry(zip, manifestEntry));
  const entries = entriesBeside(manifestEntry, listed);
  const wanted = filePathsOf(archive);
  const absent = wanted.filter((name) => !entries.has(name));

  const unpackedBytes = sumOf(wanted.map((name) => entries.get(name)?.size ?? 0));
  return { path, exportedAt, archive, missingCount: absent.length, unpackedBytes, zip, entries };
}

/**
 * Stores a backup's files under fresh paths. Returns its rows pointing to those, and the names of
 * the entries that proved damaged.
 */
export async function unpackBackup(
  files: Files,
  backup: Backup,
  newPath: NewPath,
  job: Job,
): Promise<{ archive: WholeArchive; damaged: string[] }> {
  const { renamed, renames } = renameFiles(backup.archive, newPath);
  const damaged: string[] = [];
  for (const [index, { from, to }] of renames.entries()) {
    job.report({ done: index + 1, total: renames.length });
    await job.checkpoint();
    const entry = backup.entries.get(from);
    if (!entry) continue;
    const content = await readUnlessDamaged(backup.zip, entry);
    if (content) await files.write(to, content);
    else damaged.push(from);
  }
  return { archive: renamed, damaged };
}

/** The same backup, with these entries counted as missing. */
export function withoutEntries(backup: Backup, names: string[]): Backup {
  const entries = new Map(backup.entries);
  for (const name of names) entries.delete(name);
  return { ...backup, entries, missingCount: backup.missingCount + names.length };
}

async function readUnlessDamaged(zip: ZipFile, entry: ZipEntry): Promise<Bytes | null> {
  try {
    return await readEntry(zip, entry);
  } catch (error) {
    if (error instanceof Failure && error.messageKey === 'backup.damaged') return null;
    throw error;
  }
}

/** A backup that was unpacked and zipped again may lie inside a folder. */
function findManifest(entries: ZipEntry[]): ZipEntry {
  const [manifest, another] = entries.filter(
    ({ name }) => name.split('/').at(-1) === MANIFEST_NAME,
  );
  if (!manifest) throw new Failure('backup.foreign');
  if (another) throw new Failure('backup.several');
  return manifest;
}

/** An empty entry is no photo, so it counts as absent. */
function entriesBeside(manifest: ZipEntry, entries: ZipEntry[]): Map<string, ZipEntry> {
  const folder = manifest.name.slice(0, -MANIFEST_NAME.length);
  const inFolder = entries.filter(({ name, size }) => name.startsWith(folder) && size > 0);
  return new Map(inFolder.map((entry) => [entry.name.slice(folder.length), entry]));
}
