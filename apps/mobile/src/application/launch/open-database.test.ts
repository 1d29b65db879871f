import { createFakeServices } from '@test/fakes/services';
import { anApp, relaunch } from '@test/support/launch';
import { headerDamaged, relaunchWithDatabase } from '@test/support/lost-database';
import { startApp } from './start-app';

test('a damaged database is set aside as it was', async () => {
  const app = await anApp();
  const damaged = headerDamaged(app.connection.fileBytes());

  await relaunchWithDatabase(() => damaged.slice(), app);

  const [path] = await app.files.list('damaged');
  expect(Buffer.compare(await app.files.read(path), damaged)).toBe(0);
});

test.each([
  'Error code 5: database is locked',
  'Error code 10: disk I/O error',
  'Error code 13: database or disk is full',
])('"%s" is not taken for damage', async (message) => {
  const app = await anApp();
  app.connection.execAsync = () => Promise.reject(new Error(message));

  await expect(relaunch(app)).rejects.toThrow(message);

  expect(app.files.paths()).toEqual([]);
});

test('a database from a newer release is not taken for damage', async () => {
  const app = await anApp();
  await app.connection.execAsync('PRAGMA user_version = 99');

  await expect(relaunch(app)).rejects.toThrow('failure.newerDatabase');

  expect(app.files.paths()).toEqual([]);
});

test('constraints hold again after the check for damage', async () => {
  const { connection } = await anApp();

  await expect(connection.execAsync("UPDATE profile SET language = 'de'")).rejects.toThrow('CHECK');
});

test('a launch that fails closes its connection, so that Try again can open another', async () => {
  const services = await createFakeServices();
  const connection = { ...(await services.openConnection()), closeAsync: jest.fn() };
  services.faults.failWrite(1);

  await expect(startApp({ ...services, openConnection: async () => connection })).rejects.toThrow();

  expect(connection.closeAsync).toHaveBeenCalled();
});
