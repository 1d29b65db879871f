import { AppState } from 'react-native';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, renderApp } from '@test/support/app';
import { seedFile } from '@test/support/archive';
import { settle, wait } from '@test/support/student';
import { SWEEP_DELAY_MS } from './use-housekeeping';

test('a launch clears the copies that earlier shares made', async () => {
  const app = await anApp();

  await renderApp(app);

  expect(app.sharing.clearCopies).toHaveBeenCalledTimes(1);
});

test('the first screen is drawn before the sweep', async () => {
  const app = await anApp();
  const stray = await seedFile(app, 'photos', 'jpg');

  await renderApp(app);

  expect(app.files.paths()).toEqual([stray]);
});

test('strays are set aside even if the shared copies will not go', async () => {
  const app = await anApp();
  app.sharing.clearCopies.mockRejectedValue(new InjectedFault('Unable to delete'));
  await seedFile(app, 'photos', 'jpg');
  await renderApp(app);

  await wait(SWEEP_DELAY_MS);

  expect(await app.files.list('strays')).toHaveLength(1);
});

test('going to the background checkpoints the WAL', async () => {
  const app = await anApp();
  await renderApp(app);
  const exec = jest.spyOn(app.connection, 'execAsync');

  AppState.listeners.forEach((listener) => listener('background'));
  await settle();

  expect(exec).toHaveBeenCalledWith('PRAGMA wal_checkpoint(TRUNCATE)');
});
