import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestions, storedQuestions } from '@test/support/archive';
import { asPicked, everythingIn, exportZip } from '@test/support/backup';
import { aFullPhone } from '@test/support/backup-archives';
import { controls, doubleTap, tap, wait } from '@test/support/student';

// Mounting the routes fakes the timers, and jszip needs real ones until then.
beforeEach(() => jest.useRealTimers());

/** Opens the screen on a phone with three questions, whose picker will give this file. */
async function openToPick(file, { route = '/backup/import', ...window } = {}) {
  const app = await anApp();
  await seedQuestions(app, 3);
  app.documentPicker.pickZip.mockResolvedValueOnce(file && asPicked(app, file));
  await renderApp(app, route, window);
  return app;
}

async function chooseBackupOf(oldPhone, window) {
  const app = await openToPick(await exportZip(oldPhone), window);
  await tap('Choose backup file');
  return app;
}

test('an archive exported on one phone comes back whole on another', async () => {
  const oldPhone = await aFullPhone();
  const view = await renderApp(oldPhone, '/backup/export');
  await tap('Export backup');
  const [{ uri }] = oldPhone.sharing.share.mock.lastCall;
  view.unmount();

  const app = await openToPick(oldPhone.files.bytesAt(uri));
  await tap('Choose backup file');
  await tap('Replace archive');

  expect(screen.getByText('Your archive now has 2 questions.')).toBeOnTheScreen();
  expect(await everythingIn(app)).toEqual(await everythingIn(oldPhone));
});

test('the question names the backup’s date', async () => {
  await chooseBackupOf(await anApp({ now: '2026-12-24 21:05' }));

  expect(screen.getByText(/The backup of 24 Dec 2026, 21:05/)).toBeOnTheScreen();
});

test('the question sets the backup’s counts beside the current ones', async () => {
  await chooseBackupOf(await aFullPhone());

  expect(screen.getByLabelText('Questions: 3 now, 2 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('PDFs: 0 now, 1 in the backup')).toBeOnTheScreen();
});

test('in large text the counts are sentences', async () => {
  await chooseBackupOf(await aFullPhone(), { fontScale: 2 });

  expect(screen.getByText('Questions: 3 now, 2 in the backup')).toBeOnTheScreen();
});

test('the question says how many photos the backup lacks', async () => {
  const oldPhone = await aFullPhone();
  await oldPhone.files.remove((await storedQuestions(oldPhone))[0].photo.path);

  await chooseBackupOf(oldPhone);

  expect(screen.getByText(/^1 photo or file is missing/)).toBeOnTheScreen();
});

test('answering no leaves only the old photos on the phone', async () => {
  const app = await chooseBackupOf(await aFullPhone());

  await tap('Cancel');

  expect(screen.getByText('Import cancelled. Nothing was changed.')).toBeOnTheScreen();
  expect(app.files.paths()).toHaveLength(3);
});

test('Cancel during an import keeps the old archive', async () => {
  const app = await chooseBackupOf(await aFullPhone());
  const before = await everythingIn(app);
  app.files.write = () => new Promise((resolve) => setTimeout(resolve, 1000));
  await tap('Replace archive');

  await tap('Cancel');
  await wait(1000);

  expect(screen.getByText('Import cancelled. Nothing was changed.')).toBeOnTheScreen();
  expect(await everythingIn(app)).toEqual(before);
});

test('a double tap on Replace unpacks each file once', async () => {
  const app = await chooseBackupOf(await aFullPhone());
  const write = jest.spyOn(app.files, 'write');

  await doubleTap('Replace archive');

  expect(write).toHaveBeenCalledTimes(6);
});

test('the language follows the backup at once', async () => {
  await chooseBackupOf(await anApp({ language: 'tr' }));

  await tap('Replace archive');

  expect(screen.getByText('Yedeğin geri yüklendi')).toBeOnTheScreen();
});

test('the reminders follow the backup at once', async () => {
  const app = await chooseBackupOf(await anApp({ weeklyReminderOn: true }));

  await tap('Replace archive');

  expect([...app.notifications.scheduled.values()][0].title).toBe('Your week in questions');
});

test('a selection begun in the old archive is ended', async () => {
  await openToPick(await exportZip(await aFullPhone()), { route: '/archive' });
  await tap('Select');
  await tap(/^Select all/);
  await tap('Profile');
  await tap(/^Import backup/);
  await tap('Choose backup file');
  await tap('Replace archive');

  await tap('Done');
  await tap('Archive');

  expect(controls('Select')).toHaveLength(1);
});

test('Home shows the imported archive', async () => {
  await chooseBackupOf(await aFullPhone());
  await tap('Replace archive');

  await tap('Done');

  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('a refusal says that nothing was changed', async () => {
  await openToPick(new Uint8Array(100));

  await tap('Choose backup file');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This is not a zip file. Choose the zip that Ramak exported. Nothing was changed.',
  );
});

test('closing the picker needs no comment', async () => {
  await openToPick(null);

  await tap('Choose backup file');

  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
});
