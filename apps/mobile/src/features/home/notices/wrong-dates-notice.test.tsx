import { screen } from '@testing-library/react-native';
import { readWeekFigures } from '@/infrastructure/database/weekly-report';
import { weekFrom } from '@/shared/core/days';
import { anApp, renderApp } from '@test/support/app';
import { seedAttempt, seedQuestion, storedQuestions } from '@test/support/archive';
import { instant } from '@test/support/builders';
import { tap } from '@test/support/student';

async function homeWith(...questions) {
  const app = await anApp();
  for (const fields of questions) await seedQuestion(app, fields);
  await renderApp(app);
  return app;
}

test('a question due in a year makes Home ask if the phone’s date is right', async () => {
  await homeWith({ dueDate: '2028-03-02' });

  expect(screen.getByRole('alert')).toHaveTextContent(/today is 1 Mar 2027\. Is that right\?/);
});

test('a day’s difference, as after a flight west, asks nothing', async () => {
  await homeWith({ stage: 'closed', dueDate: '2027-03-16' });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('no date moves until the student says that today is right', async () => {
  const app = await homeWith({ dueDate: '2028-03-02' });

  expect(await storedQuestions(app)).toMatchObject([{ dueDate: '2028-03-02' }]);
});

describe('once the student says so', () => {
  test.each([
    ['a new question', { stage: 'wrong' }, '2027-03-02'],
    ['a question missed once', { stage: 'revisited', intervalStep: 1 }, '2027-03-04'],
    ['a question missed twice', { stage: 'revisited', intervalStep: 2 }, '2027-03-08'],
    ['a closed question', { stage: 'closed' }, '2027-03-15'],
  ])('%s is scheduled from today', async (_, schedule, dueDate) => {
    const app = await homeWith({ ...schedule, dueDate: '2028-03-02' });

    await tap('Yes, fix their dates');

    expect(await storedQuestions(app)).toMatchObject([{ ...schedule, dueDate }]);
  });

  test('a date that the schedule could have made stays', async () => {
    const app = await homeWith(
      { stage: 'closed', dueDate: '2027-03-10' },
      { dueDate: '2028-03-02' },
    );

    await tap('Yes, fix their dates');

    expect((await storedQuestions(app))[0].dueDate).toBe('2027-03-10');
  });

  test('work that was dated next year counts in this week', async () => {
    const app = await anApp();
    const nextYear = instant('2028-03-01 10:00');
    const question = await seedQuestion(app, { createdAt: nextYear, dueDate: '2028-03-04' });
    await seedAttempt(app, question, { at: nextYear });
    await renderApp(app);

    await tap('Yes, fix their dates');

    expect(
      await readWeekFigures(app.database, { period: weekFrom('2027-03-01'), subjectId: null }),
    ).toMatchObject({ added: 1, reviews: 1 });
  });
});
