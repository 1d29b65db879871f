import { createFakeErrorLog } from '@test/fakes/error-log';
import { openSqlite } from '@test/fakes/sqlite';
import { migrate } from './migrate';

const errorLog = createFakeErrorLog();
const first = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')";

test('a later migration runs on the data of an earlier one', async () => {
  const sql = await openSqlite();
  await migrate(sql, errorLog, [first]);

  await migrate(sql, errorLog, [first, 'ALTER TABLE notes ADD COLUMN title TEXT']);

  expect(await sql.getAllAsync('SELECT * FROM notes', [])).toEqual([{ body: 'kept', title: null }]);
});

test('a migration that fails halfway changes nothing', async () => {
  const sql = await openSqlite();

  await expect(migrate(sql, errorLog, [first, 'DELETE FROM notes; NOT SQL'])).rejects.toThrow();

  expect(await sql.getAllAsync('SELECT * FROM notes', [])).toEqual([{ body: 'kept' }]);
});

test('a database from a newer release is left untouched', async () => {
  const sql = await openSqlite();
  await sql.execAsync('PRAGMA user_version = 99');

  expect(await migrate(sql, errorLog)).toBe('tooNew');
  expect(await sql.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
});
