import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { ClosableConnection } from '@/infrastructure/ports/connection';
import { newFileAt } from './files';

export const DATABASE_NAME = 'ramak.db';

export function openConnection(): Promise<ClosableConnection> {
  // Android shares one handle among the opens of a name, and closes it when any is collected.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}

export async function moveDatabase(path: string): Promise<void> {
  // On both platforms the library gives a bare path.
  const folderUri = `file://${String(defaultDatabaseDirectory)}`;
  // The main file goes last, because SQLite deletes a WAL that it finds without one.
  for (const suffix of ['-wal', '-shm', '']) {
    const file = new File(folderUri, DATABASE_NAME + suffix);
    if (file.exists) await file.move(newFileAt(path + suffix));
  }
}
