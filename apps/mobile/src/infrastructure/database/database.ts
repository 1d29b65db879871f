import { createSerialQueue } from '@/shared/core/async/serial-queue';
import type { Connection, SqlReader, SqlValue } from '../ports/connection';
import { logAs, type ErrorLog } from '../ports/error-log';

/** Holds the database's lock while it runs, so it does nothing but SQL, and only through `sql`. */
export type Transaction<Value> = (sql: Connection) => Promise<Value>;

export interface Database extends SqlReader {
  /** For several reads with no write between them. */
  readTogether: <Value>(work: (sql: SqlReader) => Promise<Value>) => Promise<Value>;
  /** Runs in one transaction: all of it is stored, or none. */
  write: <Value>(work: Transaction<Value>) => Promise<Value>;
  /** Copies the WAL into the main file. One bad bit in the WAL would drop every write after it. */
  checkpoint: () => Promise<void>;
  /** Calls the listener after every write. Returns an unsubscribe function. */
  onChange: (listener: () => void) => () => void;
}

/** Statements wait in one queue, because a query on a connection joins any transaction open on it. */
export function createDatabase(connection: Connection, errorLog: ErrorLog): Database {
  const enqueue = createSerialQueue();
  const listeners = new Set<() => void>();

  return {
    getAllAsync: (statement, values) => enqueue(() => connection.getAllAsync(statement, values)),
    readTogether: (work) => enqueue(() => work(connection)),
    async write(work) {
      const value = await enqueue(() => inTransaction(connection, errorLog, work));
      for (const listener of listeners) listener();
      return value;
    },
    checkpoint: () => enqueue(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function inTransaction<Value>(
  sql: Connection,
  errorLog: ErrorLog,
  work: Transaction<Value>,
): Promise<Value> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const value = await work(sql);
    await sql.execAsync('COMMIT');
    return value;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and ROLLBACK's own error would hide why.
    await sql.execAsync('ROLLBACK').catch(logAs(errorLog, 'roll back'));
    throw error;
  }
}

/** For a query that always has a row, such as a count. */
export async function getRow<Row>(
  sql: SqlReader,
  statement: string,
  values: SqlValue[] = [],
): Promise<Row> {
  const [row] = await sql.getAllAsync<Row>(statement, values);
  if (row === undefined) throw new Error(`Expected a row from: ${statement}`);
  return row;
}
