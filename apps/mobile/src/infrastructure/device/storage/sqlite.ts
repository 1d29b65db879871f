import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '@/infrastructure/ports/connection';

export function openConnection(): Promise<Connection> {
  // Android shares one handle among the opens of a name, and closes it when any is collected.
  return openDatabaseAsync('ramak.db', { useNewConnection: true });
}
