import initSqlJs from 'sql.js/dist/sql-wasm.js';
import { createFaults } from './faults';

/** Real SQLite in memory, behind the calls that the app makes of expo-sqlite. */
export async function openSqlite(faults = createFaults(), fileBytes = null) {
  const database = new (await initSqlJs()).Database(fileBytes);

  function getAll(statement, values) {
    const prepared = database.prepare(statement, values);
    try {
      const columns = prepared.getColumnNames();
      const rows = [];
      while (prepared.step()) {
        const row = {};
        prepared.get().forEach((value, index) => (row[columns[index]] = value));
        rows.push(row);
      }
      return rows;
    } finally {
      prepared.free();
    }
  }

  return {
    async execAsync(statements) {
      if (statements === 'COMMIT') faults.countWrite();
      database.exec(statements);
    },
    async runAsync(statement, values) {
      faults.countWrite();
      database.run(statement, values);
      return getAll('SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes')[0];
    },
    getAllAsync: async (statement, values) => getAll(statement, values),
    closeAsync: async () => undefined,

    // For tests and the other fakes.
    fileBytes: () => database.export(),
  };
}

/** The database's file, which outlives a launch. */
export function createFakeDatabaseFile(firstConnection, faults, files) {
  let connection = firstConnection;
  let bytesAtLaunch = null;

  async function reopen(bytes) {
    bytesAtLaunch = bytes;
    connection = await openSqlite(faults, bytes);
  }

  return {
    openConnection: async () => connection,
    async moveDatabase(path) {
      await files.write(path, bytesAtLaunch ?? connection.fileBytes());
      await reopen(null);
    },

    // For tests. `change` is given the file's bytes, and returns others or `null`.
    replaceDatabaseFile: (change) => reopen(change(connection.fileBytes())),
  };
}
