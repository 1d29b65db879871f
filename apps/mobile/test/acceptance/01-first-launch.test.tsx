import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '../support/app';
import { tap } from '../support/student';

test('after the guide, a fresh install shows an empty Home', async () => {
  await renderApp(await anApp({ onboardingSeen: false }));

  await tap('Next');
  await tap('Next');
  await tap('Next');
  await tap('Done');

  expect(screen.getByLabelText('0 questions due')).toBeOnTheScreen();
  expect(screen.getByText('0/0')).toBeOnTheScreen();
  expect(screen.getByText('Add your first missed question.')).toBeOnTheScreen();
});
