import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import { REASONS } from '../support/builders';
import { tap } from '../support/student';

beforeEach(async () => {
  const app = await anApp();
  await seedQuestion(app, { subject: 'Physics', errorReasonId: REASONS.misread });
  await seedQuestion(app, { subject: 'Math', errorReasonId: REASONS.careless });
  await renderApp(app);
  await tap('Start review');
  await tap('Careless, 1');
});

test('filtering by careless reviews only the careless question', async () => {
  await tap('Start');

  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  expect(screen.getByText('Review · Math')).toBeOnTheScreen();
});

test('clearing the filter reviews both questions', async () => {
  await tap('All, 2');
  await tap('Start');

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});
