import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '../support/app';
import { addQuestion, startReview } from '../support/journeys';
import { returnToApp } from '../support/student';

beforeEach(async () => {
  const app = await anApp({ now: '2027-03-01 22:00' });
  await renderApp(app);
  await addQuestion(app);
  app.clock.set('2027-03-02 07:00');
  await returnToApp();
});

test('a question added yesterday is counted as due', () => {
  expect(screen.getByLabelText('1 question due')).toBeOnTheScreen();
});

test('a question added yesterday appears in the review', async () => {
  await startReview();

  expect(screen.getByText('Review · Math')).toBeOnTheScreen();
});
