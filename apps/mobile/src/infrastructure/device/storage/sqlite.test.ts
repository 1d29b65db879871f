import { File } from 'expo-file-system';
import { files } from './files';
import { moveDatabase } from './sqlite';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/data/files/SQLite' }));

test.each([
  ['alone', ['']],
  ['with-wal', ['', '-shm', '-wal']],
])('a database moves with the files that it has beside it (%s)', async (folder, suffixes) => {
  const originals = suffixes.map(
    (suffix) => new File(`file:///data/files/SQLite/ramak.db${suffix}`),
  );
  for (const file of originals) file.create({ intermediates: true });

  await moveDatabase(`${folder}/a.db`);

  expect((await files.list(folder)).sort()).toEqual(
    suffixes.map((suffix) => `${folder}/a.db${suffix}`),
  );
  expect(originals.filter((file) => file.exists)).toEqual([]);
});
