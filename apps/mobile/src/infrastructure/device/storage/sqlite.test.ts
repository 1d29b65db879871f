import { openDatabaseAsync } from 'expo-sqlite';
import { openConnection } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the database gets a connection of its own', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('ramak.db', { useNewConnection: true });
});
