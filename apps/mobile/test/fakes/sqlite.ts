import initSqlJs from 'sql.js/dist/sql-wasm.js';
import { createFaults } from './faults';

/** Real SQLite in memory, behind the three calls that the app makes of expo-sqlite. */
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
  };
}
