import { createFakeErrorLog } from '@test/fakes/error-log';
import { InjectedFault } from '@test/fakes/faults';
import { openSqlite } from '@test/fakes/sqlite';
import { createDatabase } from './database';

async function aDatabase() {
  const connection = await openSqlite();
  await connection.execAsync('CREATE TABLE notes (body TEXT)');
  return createDatabase(connection, createFakeErrorLog());
}

const addNote = (sql) => sql.runAsync('INSERT INTO notes VALUES (?)', ['a note']);
const readNotes = (sql) => sql.getAllAsync('SELECT body FROM notes', []);

async function addNoteThenFail(sql) {
  await addNote(sql);
  throw new InjectedFault('failed');
}

test('a read never sees a write that goes on to fail', async () => {
  const database = await aDatabase();

  const [, read] = await Promise.allSettled([database.write(addNoteThenFail), readNotes(database)]);

  expect(read.value).toEqual([]);
});

test('overlapping writes are both stored', async () => {
  const database = await aDatabase();

  await Promise.all([database.write(addNote), database.write(addNote)]);

  expect(await readNotes(database)).toHaveLength(2);
});

test('a listener hears of a write', async () => {
  const database = await aDatabase();
  const listener = jest.fn();
  database.onChange(listener);

  await database.write(addNote);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a write can land between the statements of a slow read', async () => {
  const database = await aDatabase();

  async function readAroundAWrite(sql) {
    await readNotes(sql);
    await database.write(addNote);
    return readNotes(sql);
  }

  expect(await readAroundAWrite(database)).toHaveLength(1);
});
