import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { anApp, relaunch, renderApp } from '@test/support/app';
import { seedQuestions, storedQuestions } from '@test/support/archive';
import { asPicked, everythingIn, exportZip } from '@test/support/backup';
import { aFullPhone } from '@test/support/backup-archives';
import {
  emptied,
  headerDamaged,
  pageDamaged,
  relaunchWithDatabase,
  removed,
} from '@test/support/lost-database';
import { controlNames, tap } from '@test/support/student';

// Mounting the routes fakes the timers, and jszip needs real ones until then.
beforeEach(() => jest.useRealTimers());

async function aPhoneWithQuestions() {
  const app = await anApp();
  await seedQuestions(app, 3);
  return app;
}

async function openAfter(harm, before) {
  const app = await relaunchWithDatabase(harm, before);
  return { app, view: await renderApp(app) };
}

async function restart(app) {
  screen.unmount();
  return renderApp(await relaunch(app));
}

test.each([
  ['is gone', removed],
  ['is empty', emptied],
  ['has a damaged header', headerDamaged],
])('a database that %s leads to recovery', async (_, harm) => {
  const { view } = await openAfter(harm, await aPhoneWithQuestions());

  expect(view.getPathname()).toBe('/recovery');
});

test('a damaged page of questions leads to recovery', async () => {
  const before = await aPhoneWithQuestions();

  const { view } = await openAfter(await pageDamaged(before, 'questions'), before);

  expect(view.getPathname()).toBe('/recovery');
});

test('a sound archive never sees the screen', async () => {
  const view = await renderApp(await relaunch(await aPhoneWithQuestions()), '/recovery');

  expect(view.getPathname()).toBe('/');
});

test('with no photo or backup left, only a file is offered', async () => {
  await openAfter(headerDamaged, await anApp());

  expect(controlNames(/backup|photos/)).toEqual([expect.stringMatching(/^Choose backup file/)]);
});

test('the latest backup brings the whole archive back', async () => {
  const before = await aFullPhone();
  await exportZip(before);
  const archive = await everythingIn(before);
  const { app } = await openAfter(headerDamaged, before);

  await tap(/^Restore the latest backup.*2 questions/);
  await tap('Import');

  expect(await everythingIn(app)).toEqual(archive);
});

test('a chosen file ends on Home, with no way back to recovery', async () => {
  const zip = await exportZip(await aFullPhone());
  const { app, view } = await openAfter(removed, await aPhoneWithQuestions());
  app.documentPicker.pickZip.mockResolvedValueOnce(asPicked(app, zip));

  await tap(/^Choose backup file/);
  await tap('Import');

  expect(view.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('the photos come back as questions', async () => {
  const { app, view } = await openAfter(removed, await aPhoneWithQuestions());

  await tap(/^Bring the photos back.*3 photos/);
  await tap('Bring back');

  expect(await storedQuestions(app)).toHaveLength(3);
  expect(view.getPathname()).toBe('/');
});

test('a restart in the middle returns to recovery', async () => {
  const { app } = await openAfter(headerDamaged, await aPhoneWithQuestions());
  await tap(/^Bring the photos back/);
  app.faults.failWrite(2, { killed: true });
  await tap('Bring back');

  const view = await restart(app);

  expect(view.getPathname()).toBe('/recovery');
});

test('going on without is remembered', async () => {
  const { app } = await openAfter(removed, await aPhoneWithQuestions());
  await tap('Continue with an empty archive');

  const view = await restart(app);

  expect(view.getPathname()).toBe('/');
});

test('after going on without, the backup screen still offers the photos', async () => {
  await openAfter(removed, await aPhoneWithQuestions());
  await tap('Continue with an empty archive');

  await tap('I have a backup');

  expect(screen.getByText(/not in your archive: 3 photos/)).toBeOnTheScreen();
});
