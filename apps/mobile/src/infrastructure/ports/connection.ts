export type SqlValue = string | number | null;

/** What a function needs if it only reads. */
export interface SqlReader {
  getAllAsync<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
}

/** The part of expo-sqlite's database that the app uses. */
export interface Connection extends SqlReader {
  execAsync(statements: string): Promise<void>;
  runAsync(
    statement: string,
    values: SqlValue[],
  ): Promise<{ lastInsertRowId: number; changes: number }>;
}

export interface ClosableConnection extends Connection {
  closeAsync(): Promise<void>;
}
