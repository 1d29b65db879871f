import { screen } from '@testing-library/react-native';
import { InjectedFault } from '../fakes/faults';
import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import { tap } from '../support/student';
import { makeWorksheet } from '../support/worksheets';

async function openBrokenScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await anApp();
  await makeWorksheet(app, [await seedQuestion(app)]);
  app.PdfViewer = () => {
    throw new InjectedFault('The view broke.');
  };
  await renderApp(app, '/pdfs');
  await tap(/^Practice/);
}

test('a screen that breaks says so', async () => {
  await openBrokenScreen();

  expect(screen.getByText(/This screen could not be shown/)).toBeOnTheScreen();
});

test('Try again leads out of a screen that would only break again', async () => {
  await openBrokenScreen();

  await tap('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a link to nowhere opens Home', async () => {
  const view = await renderApp(await anApp(), '/no/such/screen');

  expect(view.getPathname()).toBe('/');
});
