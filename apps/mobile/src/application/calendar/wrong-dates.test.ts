import { readWeekFigures } from '@/infrastructure/database/queries/weekly-report';
import { weekFrom } from '@/shared/core/days';
import { seedAttempt, seedQuestion, storedQuestions } from '@test/support/archive';
import { instant } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { countWrongDates, fixWrongDates } from './wrong-dates';

let app;

beforeEach(async () => {
  app = await anApp();
});

test('a day’s difference, as after a flight west, is no wrong date', async () => {
  await seedQuestion(app, { stage: 'closed', dueDate: '2027-03-16' });

  expect(await countWrongDates(app.database, '2027-03-01')).toBe(0);
});

describe('after the fix', () => {
  test.each([
    ['a new question', { stage: 'wrong' }, '2027-03-02'],
    ['a question missed once', { stage: 'revisited', intervalStep: 1 }, '2027-03-04'],
    ['a question missed twice', { stage: 'revisited', intervalStep: 2 }, '2027-03-08'],
    ['a closed question', { stage: 'closed' }, '2027-03-15'],
  ])('%s is scheduled from today', async (_, schedule, dueDate) => {
    await seedQuestion(app, { ...schedule, dueDate: '2028-03-02' });

    await fixWrongDates(app);

    expect(await storedQuestions(app)).toMatchObject([{ ...schedule, dueDate }]);
  });

  test('a date that the schedule could have made stays', async () => {
    await seedQuestion(app, { stage: 'closed', dueDate: '2027-03-10' });

    await fixWrongDates(app);

    expect(await storedQuestions(app)).toMatchObject([{ dueDate: '2027-03-10' }]);
  });

  test('work that was dated next year counts in this week', async () => {
    const nextYear = instant('2028-03-01 10:00');
    const question = await seedQuestion(app, { createdAt: nextYear, dueDate: '2028-03-04' });
    await seedAttempt(app, question, { at: nextYear });

    await fixWrongDates(app);

    expect(
      await readWeekFigures(app.database, { period: weekFrom('2027-03-01'), subjectId: null }),
    ).toMatchObject({ added: 1, reviews: 1 });
  });
});
