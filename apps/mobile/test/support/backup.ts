import { packBackup } from '@/application/backup/export-backup';
import { withoutEntries } from '@/application/backup/format/read-backup';
import { importBackup, receiveBackup, releaseBackup } from '@/application/backup/import-backup';
import { keepBackup } from '@/application/backup/kept-backup';
import { createJob } from '@/shared/core/async/job';
import { unzip, zipOf } from './zips';

export const MANIFEST = 'ramak-backup.json';

const PATH_COLUMN = /_path$/;

export async function exportZip(app, job = createJob()) {
  const { path } = await packBackup(app, job);
  return app.files.read(await keepBackup(app, path, app.clock.now()));
}

export function asPicked(app, zip) {
  return { uri: app.files.addToCache(zip), size: zip.length };
}

/** Imports as a student who agrees to go on without damaged files. */
export async function importZip(app, zip, job = createJob()) {
  const backup = await receiveBackup(app, asPicked(app, zip), job);
  try {
    const outcome = await importBackup(app, backup, job);
    if (outcome === 'imported') return backup;
    const rest = withoutEntries(backup, outcome.damaged);
    await importBackup(app, rest, job);
    return rest;
  } finally {
    await releaseBackup(app, backup);
  }
}

/** A job that the student cancels when it reaches its nth file. */
export function cancelledAt(nth) {
  const job = createJob(({ done }) => done === nth && job.cancel());
  return job;
}

/** The same backup after `edit` has changed its JSON in place. */
export async function edited(zip, edit) {
  const contents = await unzip(zip);
  const manifest = JSON.parse(contents[MANIFEST]);
  edit(manifest);
  return zipOf({ ...contents, [MANIFEST]: JSON.stringify(manifest) });
}

/** The same backup with one bit flipped in each of these entries. */
export async function withFlippedBits(zip, names) {
  const contents = await unzip(zip);
  const damaged = zip.slice();
  for (const name of names) damaged[Buffer.from(zip).indexOf(contents[name])] ^= 1;
  return damaged;
}

/** Every column of every table but `notices`, with each file's bytes in place of its path. */
export async function everythingIn(app) {
  const select = (statement) => app.database.getAllAsync(statement, []);
  const tables = await select(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name NOT IN ('notices', 'measured_photos')",
  );
  const everything = {};
  for (const { name } of tables) {
    const rows = await select(`SELECT * FROM ${name} ORDER BY 1, 2`);
    everything[name] = rows.map((row) => withFileBytes(app.files, row));
  }
  return everything;
}

function withFileBytes(files, row) {
  const columns = Object.keys(row).filter((column) => PATH_COLUMN.test(column) && row[column]);
  if (row.avatar_type === 'photo') columns.push('avatar_value');

  const bytesOf = (path) =>
    files.paths().includes(path)
      ? Buffer.from(files.bytesAt(files.uriOf(path))).toString('base64')
      : 'missing';
  return { ...row, ...Object.fromEntries(columns.map((column) => [column, bytesOf(row[column])])) };
}
