import { Failure } from '@/application/errors/failure';
import type { NewPath } from '@/application/files/stored-files';
import { filePathsOf } from '@/infrastructure/database/file-references';
import type { WholeArchive } from '@/infrastructure/database/whole-archive';
import type { Files } from '@/infrastructure/ports/files';
import type { Job } from '@/shared/core/async/job';
import type { Instant } from '@/shared/core/days';
import { sumOf } from '@/shared/core/lists';
import { listEntries, type ZipEntry } from '../zip/list-entries';
import { readEntry } from '../zip/read-entry';
import { openZipFile, type ZipFile } from '../zip/zip-file';
import { requireWithinLimits } from './limits';
import { decodeManifest, MANIFEST_NAME } from './manifest';
import { renameFiles } from './rename-files';

/** A backup whose rows are sound and whose zip lists every file that it should. */
export interface Backup {
  path: string;
  exportedAt: Instant;
  archive: WholeArchive;
  /** How many files the exporting phone had already lost. */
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

  const { exportedAt, archive, missingFiles } = decodeManifest(await readEntry(zip, manifestEntry));
  const entries = entriesBeside(manifestEntry, listed);
  const wanted = filePathsOf(archive);
  const absent = wanted.filter((name) => !entries.has(name));
  const excused = new Set(missingFiles);
  if (!absent.every((name) => excused.has(name))) throw new Failure('backup.incomplete');

  const unpackedBytes = sumOf(wanted.map((name) => entries.get(name)?.size ?? 0));
  return { path, exportedAt, archive, missingCount: absent.length, unpackedBytes, zip, entries };
}

/** Stores a backup's files under fresh paths, and returns its rows pointing to those. */
export async function unpackBackup(
  files: Files,
  backup: Backup,
  newPath: NewPath,
  job: Job,
): Promise<WholeArchive> {
  const { renamed, renames } = renameFiles(backup.archive, newPath);
  for (const [index, { from, to }] of renames.entries()) {
    job.report({ done: index + 1, total: renames.length });
    await job.checkpoint();
    const entry = backup.entries.get(from);
    if (entry) await files.write(to, await readEntry(backup.zip, entry));
  }
  return renamed;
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

function entriesBeside(manifest: ZipEntry, entries: ZipEntry[]): Map<string, ZipEntry> {
  const folder = manifest.name.slice(0, -MANIFEST_NAME.length);
  const inFolder = entries.filter(({ name }) => name.startsWith(folder));
  return new Map(inFolder.map((entry) => [entry.name.slice(folder.length), entry]));
}
