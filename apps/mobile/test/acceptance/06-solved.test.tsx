import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import { startReview } from '../support/journeys';
import { tap } from '../support/student';

beforeEach(async () => {
  const app = await anApp();
  await seedQuestion(app);
  await renderApp(app);
  await startReview();
  await tap('Solved');
  await tap('Done');
});

test('a solved question moves the ring', () => {
  expect(screen.getByText('1/1')).toBeOnTheScreen();
});

test('a solved question stays in the archive, as closed', async () => {
  await tap('Archive');

  expect(screen.getByRole('button', { name: 'Math, Closed' })).toBeOnTheScreen();
});
