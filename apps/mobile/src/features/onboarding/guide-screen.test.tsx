import { screen } from '@testing-library/react-native';
import { anApp, relaunch, renderApp } from '@test/support/app';
import { asPicked, exportZip } from '@test/support/backup';
import { aFullPhone } from '@test/support/backup-archives';
import { tap } from '@test/support/student';

test('a skipped guide does not come back', async () => {
  const app = await anApp({ onboardingSeen: false });
  await renderApp(app);
  await tap('Skip');
  screen.unmount();

  const view = await renderApp(await relaunch(app));

  expect(view.getPathname()).toBe('/');
});

test('the language can be changed on the first card', async () => {
  await renderApp(await anApp({ onboardingSeen: false }));

  await tap('TR');

  expect(screen.getByText('Ramak mı kaldı?')).toBeOnTheScreen();
});

test('the guide opened from Profile leads to Home', async () => {
  const view = await renderApp(await anApp(), '/profile');

  await tap('Show guide again');
  await tap('Skip');

  expect(view.getPathname()).toBe('/');
});

test('"I have a backup" ends on Home with the archive', async () => {
  // Mounting the routes fakes the timers, and jszip needs real ones until then.
  jest.useRealTimers();
  const zip = await exportZip(await aFullPhone());
  const app = await anApp({ onboardingSeen: false });
  app.documentPicker.pickZip.mockResolvedValueOnce(asPicked(app, zip));
  const view = await renderApp(app);

  await tap('I have a backup');
  await tap('Import');

  expect(view.getPathname()).toBe('/');
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});
