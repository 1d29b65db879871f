import { seedAttempt, seedQuestion } from '@test/support/archive';
import { instant, REASONS } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { readWeekReport } from './week-report';

let app;

function reportOf(monday, today = '2028-01-01') {
  return readWeekReport(app.database, { monday, subjectId: null }, today, 'en');
}

beforeEach(async () => {
  app = await anApp();
});

test.each([
  ['an ordinary week', '2027-03-01', '2027-02-28', '2027-03-07', '2027-03-08'],
  ['New Year', '2026-12-28', '2026-12-27', '2027-01-03', '2027-01-04'],
  ['the spring clock change', '2027-03-22', '2027-03-21', '2027-03-28', '2027-03-29'],
  ['the autumn clock change', '2027-10-25', '2027-10-24', '2027-10-31', '2027-11-01'],
])(
  'a week runs from midnight to midnight over %s',
  async (_, monday, sundayBefore, sunday, mondayAfter) => {
    const inside = [`${monday} 00:00`, `${sunday} 23:59`];
    const outside = [`${sundayBefore} 23:59`, `${mondayAfter} 00:00`];
    for (const time of inside)
      await seedQuestion(app, { subject: 'Inside', createdAt: instant(time) });
    for (const time of outside)
      await seedQuestion(app, { subject: 'Outside', createdAt: instant(time) });

    expect((await reportOf(monday)).bySubject).toMatchObject([{ name: 'Inside', count: 2 }]);
  },
);

test('free study is counted apart from reviews', async () => {
  const question = await seedQuestion(app);
  for (const mode of ['review', 'check', 'free']) await seedAttempt(app, question, { mode });

  expect((await reportOf('2027-03-01')).figures).toMatchObject({ reviews: 2, freeAttempts: 1 });
});

test('a question solved in review is closed once, even if reopened since', async () => {
  const question = await seedQuestion(app, { stage: 'revisited' });
  await seedAttempt(app, question, { result: 'solved' });
  await seedAttempt(app, question, { result: 'solved' });

  expect((await reportOf('2027-03-01')).figures.closed).toBe(1);
});

test('a question that was both added and attempted counts once for its reason', async () => {
  const question = await seedQuestion(app, {
    errorReasonId: REASONS.misread,
    createdAt: instant('2027-03-01 08:00'),
  });
  await seedAttempt(app, question);

  expect((await reportOf('2027-03-01')).byReason).toEqual([{ name: 'Misread', count: 1 }]);
});

test('spellings of a topic count together', async () => {
  for (const topic of ['Türev', 'LİMİT', 'Limit'])
    await seedAttempt(app, await seedQuestion(app, { topic }));

  expect((await reportOf('2027-03-01')).topics).toMatchObject([
    { name: expect.stringMatching(/^Math · L/), count: 2 },
    { name: 'Math · Türev', count: 1 },
  ]);
});

describe('after one question on Monday and on Friday, and two on the next Monday', () => {
  beforeEach(async () => {
    for (const day of ['2027-02-22', '2027-02-26', '2027-03-01', '2027-03-01'])
      await seedQuestion(app, { createdAt: instant(`${day} 10:00`) });
  });

  test.each([
    ['2027-03-02', 'You added 2 questions, 1 more than by this day last week.'],
    ['2027-03-07', 'You added 2 questions, the same as the week before.'],
  ])('the report on %s says: %s', async (today, sentence) => {
    expect((await reportOf('2027-03-01', today)).change).toBe(sentence);
  });

  test('a closed question is named before the added ones', async () => {
    await seedAttempt(app, { id: 1 }, { result: 'solved' });

    expect((await reportOf('2027-03-01')).change).toMatch(/^You closed 1 question, 1 more/);
  });

  test('an empty week points past other empty weeks', async () => {
    expect((await reportOf('2027-03-29')).lastActiveMonday).toBe('2027-03-01');
  });
});
