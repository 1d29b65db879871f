import { InjectedFault } from '@test/fakes/faults';
import { seedFile } from '@test/support/archive';
import { at, instant } from '@test/support/builders';
import { anApp, relaunch } from '@test/support/launch';
import { deleteKeptBackup, findKeptBackup, keepBackup } from './kept-backup';

async function keepOneAt(app, localTime) {
  await keepBackup(app, await seedFile(app, 'transit', 'zip'), at(localTime));
}

test('the last export is the one kept, even after the clock was set back', async () => {
  const app = await anApp();
  await keepOneAt(app, '2027-03-01 10:00');

  await keepOneAt(app, '2027-03-01 09:00:07');

  expect((await findKeptBackup(app)).exportedAt).toBe(instant('2027-03-01 09:00:07'));
});

test('two exports within one second leave one zip', async () => {
  const app = await anApp();
  await keepOneAt(app, '2027-03-01 10:00');

  await keepOneAt(app, '2027-03-01 10:00');

  expect(app.files.paths()).toEqual(['backups/ramak-2027-03-01-100000.zip']);
});

describe('an export that is killed after the clock was set back', () => {
  async function pathsAfterKillAt(write) {
    const app = await anApp();
    await keepOneAt(app, '2027-03-01 10:00');
    const zipPath = await seedFile(app, 'transit', 'zip');

    app.faults.failWrite(write, { killed: true });
    await Promise.allSettled([keepBackup(app, zipPath, at('2027-03-01 09:00'))]);
    return (await relaunch(app)).files.paths();
  }

  test.each([1, 2])(
    'leaves the old zip until the new one is in place (write %i)',
    async (write) => {
      expect(await pathsAfterKillAt(write)).toEqual(['backups/ramak-2027-03-01-100000.zip']);
    },
  );

  test('leaves the new zip once it is in place', async () => {
    expect(await pathsAfterKillAt(3)).toEqual(['backups/ramak-2027-03-01-090000.zip']);
  });
});

test('an export that cannot be kept leaves the old zip in place', async () => {
  const app = await anApp();
  await keepOneAt(app, '2027-03-01 10:00');

  await expect(keepBackup(app, 'transit/gone.zip', at('2027-03-02 10:00'))).rejects.toThrow();

  expect(app.files.paths()).toEqual(['backups/ramak-2027-03-01-100000.zip']);
});

test('the kept backup can be deleted when the disk is too full for a write', async () => {
  const app = await anApp();
  await keepOneAt(app, '2027-03-01 10:00');
  app.connection.runAsync = () => Promise.reject(new InjectedFault('database or disk is full'));

  await deleteKeptBackup(app);

  expect(app.files.paths()).toEqual([]);
});
