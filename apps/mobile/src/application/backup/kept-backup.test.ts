import { seedFile } from '@test/support/archive';
import { at, instant } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { findKeptBackup, keepBackup } from './kept-backup';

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
