import { allowLoggedErrors } from '../fakes/error-log';
import { relaunch } from './launch';

const PAGE_BYTES = 4096;

export const removed = () => null;
export const emptied = () => new Uint8Array();
export const headerDamaged = (bytes) => bytes.fill(0xff, 0, 16);

/** Damage to the first page of a table or an index. */
export async function pageDamaged({ database }, name) {
  const [{ rootpage }] = await database.getAllAsync(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [name],
  );
  return (bytes) => bytes.fill(0xff, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES);
}

/** The next launch, after `harm` has come to the database's file. */
export async function relaunchWithDatabase(harm, app) {
  allowLoggedErrors('open the database', 'rescue rows');
  await app.replaceDatabaseFile(harm);
  return relaunch(app);
}
