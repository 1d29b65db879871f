import { anApp, renderApp } from '../support/app';
import { seedQuestion, storedAttempts, storedQuestions } from '../support/archive';
import { tap } from '../support/student';

async function solveInFreeStudy(dueDate) {
  const app = await anApp({ now: '2027-03-01 10:00' });
  const question = await seedQuestion(app, { dueDate });
  await renderApp(app);
  await tap('Free study');
  await tap('Start');
  await tap('Solved');
  return { app, question };
}

test('free study logs an attempt', async () => {
  const { app } = await solveInFreeStudy('2027-03-05');

  expect(await storedAttempts(app)).toMatchObject([{ mode: 'free', result: 'solved' }]);
});

test.each(['2027-03-05', '2027-03-01'])(
  'free study leaves a question due %s unchanged',
  async (dueDate) => {
    const { app, question } = await solveInFreeStudy(dueDate);

    expect(await storedQuestions(app)).toEqual([question]);
  },
);
