import { anApp, renderApp } from '../support/app';
import { seedQuestion, storedQuestions } from '../support/archive';
import { startReview } from '../support/journeys';
import { tap } from '../support/student';

test('a question that is not solved is revisited in three days', async () => {
  const app = await anApp({ now: '2027-03-01 10:00' });
  await seedQuestion(app);
  await renderApp(app);

  await startReview();
  await tap('Not solved');

  expect(await storedQuestions(app)).toMatchObject([{ stage: 'revisited', dueDate: '2027-03-04' }]);
});
