import { deleteDatabaseAsync } from 'expo-sqlite';
import { DATABASE_NAME, openConnection } from '@/infrastructure/device/storage/sqlite';
import type { ClosableConnection, SqlValue } from '@/infrastructure/ports/connection';
import type { Files } from '@/infrastructure/ports/files';

export async function openBrowserConnection(): Promise<ClosableConnection> {
  const connection = await openConnection();
  return {
    execAsync: (statements) => connection.execAsync(statements),
    runAsync: (statement, values) => connection.runAsync(statement, values),
    closeAsync: () => connection.closeAsync(),
    async getAllAsync<Row>(statement: string, values: SqlValue[]) {
      try {
        return await connection.getAllAsync<Row>(statement, values);
      } catch (error) {
        // In a browser a failed query says only "Error finalizing statement". This throws the cause.
        await connection.execAsync(statement);
        throw error;
      }
    },
  };
}

/**
 * In a browser, expo-sqlite keeps the database in a pool of its own, where it cannot be moved. So the
 * preview deletes it, and leaves an empty file where a phone would have put it.
 */
export async function moveBrowserDatabase(files: Files, path: string): Promise<void> {
  await files.write(path, new Uint8Array());
  await deleteDatabaseAsync(DATABASE_NAME);
}
