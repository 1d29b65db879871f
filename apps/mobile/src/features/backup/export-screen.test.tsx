import { screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestions } from '@test/support/archive';
import { doubleTap, tap, wait } from '@test/support/student';

const KEPT_ZIP = 'backups/ramak-2027-02-14-091500.zip';
const SLOW_READ_MS = 2000;

async function openWithKeptZip(options) {
  const app = await anApp(options);
  await app.files.write(KEPT_ZIP, new Uint8Array(2_460_000));
  await renderApp(app, '/backup/export');
  return app;
}

async function openWithSlowPhotos(count) {
  const app = await anApp();
  await seedQuestions(app, count);
  const { read } = app.files;
  app.files.read = (path) =>
    new Promise((resolve) => setTimeout(() => resolve(read(path)), SLOW_READ_MS));
  await renderApp(app, '/backup/export');
  return app;
}

test('Export shares the kept zip itself, not a renamed copy', async () => {
  const app = await openWithKeptZip();

  await tap('Export backup');

  expect(app.sharing.share).toHaveBeenCalledWith({
    uri: 'file:///documents/backups/ramak-2027-03-01-100000.zip',
    mimeType: 'application/zip',
  });
});

test('a double tap exports once', async () => {
  const app = await openWithKeptZip();
  const openWriter = jest.spyOn(app.files, 'openWriter');

  await doubleTap('Export backup');

  expect(openWriter).toHaveBeenCalledTimes(1);
});

test('the dialog counts the files', async () => {
  await openWithSlowPhotos(3);

  await tap('Export backup');
  await wait(SLOW_READ_MS);

  expect(screen.getByRole('progressbar', { name: '2 / 3' })).toBeOnTheScreen();
});

test('Cancel stops an export before the share sheet', async () => {
  const app = await openWithSlowPhotos(3);
  await tap('Export backup');

  await tap('Cancel');
  await wait(SLOW_READ_MS);

  expect(screen.getByText('Export cancelled. Nothing was changed.')).toBeOnTheScreen();
  expect(app.sharing.share).not.toHaveBeenCalled();
});

test('after an export the student is asked to keep a copy off the phone', async () => {
  await renderApp(await anApp(), '/backup/export');

  await tap('Export backup');

  expect(screen.getByText(/Keep a copy off the phone/)).toBeOnTheScreen();
});

test('a failed export says so', async () => {
  const app = await openWithKeptZip();
  app.faults.failWrite(2);

  await tap('Export backup');

  expect(screen.getByText(/The backup could not be written/)).toBeOnTheScreen();
});

test('a share sheet that fails leaves the new zip on screen', async () => {
  const app = await openWithKeptZip();
  app.sharing.share.mockRejectedValue(new InjectedFault('Failed to share the file'));

  await tap('Export backup');

  expect(screen.getByText('The share sheet could not be opened.')).toBeOnTheScreen();
  expect(screen.getByText('1 Mar 2027, 10:00')).toBeOnTheScreen();
});

test.each([
  ['en', '14 Feb 2027, 09:15', '2.5 MB'],
  ['tr', '14 Şub 2027, 09:15', '2,5 MB'],
])('in %s the kept zip shows as %s, %s', async (language, date, size) => {
  await openWithKeptZip({ language });

  expect(screen.getByText(date)).toBeOnTheScreen();
  expect(screen.getByText(size)).toBeOnTheScreen();
});

test('Share again offers the kept zip', async () => {
  const app = await openWithKeptZip();

  await tap('Share again');

  expect(app.sharing.share.mock.lastCall[0].uri).toBe(`file:///documents/${KEPT_ZIP}`);
});

test('Delete removes the kept zip once confirmed', async () => {
  const app = await openWithKeptZip();

  await tap('Delete');
  await tap('Delete backup');

  expect(app.files.paths()).toEqual([]);
  expect(screen.getByText('None on this phone')).toBeOnTheScreen();
});

test('a Delete that is cancelled keeps the zip', async () => {
  const app = await openWithKeptZip();

  await tap('Delete');
  await tap('Cancel');

  expect(app.files.paths()).toEqual([KEPT_ZIP]);
});
