import { screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, renderApp } from '@test/support/app';
import { tap } from '@test/support/student';

test('Profile leads to the version', async () => {
  await renderApp(await anApp(), '/profile');

  await tap('About');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test.each(['/about', '/privacy'])('%s opens the policy in the app’s language', async (route) => {
  const app = await anApp({ language: 'tr' });
  await renderApp(app, route);

  await tap(/^Gizlilik politikası/);

  expect(app.system.openInBrowser).toHaveBeenCalledWith('https://ramak.test/privacy?lang=tr');
});

test('a phone that cannot open the policy says so', async () => {
  const app = await anApp();
  app.system.openInBrowser.mockRejectedValue(new InjectedFault('No activity found'));
  await renderApp(app, '/about');

  await tap('Privacy policy');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not open/);
});

test('a build without a server shows its own privacy summary', async () => {
  await renderApp({ ...(await anApp()), serverUrl: null }, '/about');

  await tap('Privacy policy');

  expect(screen.getByText('Your archive stays with you')).toBeOnTheScreen();
});

test('a font’s licence can be read', async () => {
  await renderApp(await anApp(), '/about');

  await tap('Licences');
  await tap(/^Source Serif 4/);

  expect(screen.getByText(/licensed under the SIL Open Font License/)).toBeOnTheScreen();
});
