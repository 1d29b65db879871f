export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(statements: string): Promise<void>;
  runAsync(
    statement: string,
    values: SqlValue[],
  ): Promise<{ lastInsertRowId: number; changes: number }>;
  getAllAsync<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
}
