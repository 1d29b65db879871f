import { daysAfter } from '@/shared/core/days';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { seedAttempt, seedQuestion, seedQuestions } from '@test/support/archive';
import { instant } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { listExamQuestions, listIdsByLastTry } from './study-order';

const TODAY = '2027-03-01';

let app;

beforeEach(async () => {
  app = await anApp();
});

const daysAgo = (days) => instant(`${daysAfter(TODAY, -days)} 09:00`);

/** Stores a question with this many misses, and then a solved attempt. */
async function seedTried(days, misses = 0, fields = {}) {
  const question = await seedQuestion(app, { createdAt: daysAgo(100), ...fields });
  for (let miss = 0; miss < misses; miss += 1)
    await seedAttempt(app, question, { at: daysAgo(99) });
  await seedAttempt(app, question, { at: daysAgo(days), result: 'solved', mode: 'free' });
}

describe('free study', () => {
  const order = () => listIdsByLastTry(app.database, EVERY_QUESTION);

  test('begins with the question whose last try is oldest', async () => {
    await seedTried(5);
    await seedTried(1, 1);
    await seedTried(9);

    expect(await order()).toEqual([3, 1, 2]);
  });

  test('counts an untried question from when it was added', async () => {
    await seedTried(1);
    await seedTried(9);
    await seedQuestion(app, { createdAt: daysAgo(5) });

    expect(await order()).toEqual([2, 3, 1]);
  });
});

describe('a mock exam', () => {
  async function exam(size = 10) {
    return (await listExamQuestions(app.database, size, TODAY)).map(({ id }) => id);
  }

  test('puts the most missed first, among those tried on one day', async () => {
    for (const misses of [1, 3, 0]) await seedTried(0, misses);

    expect(await exam()).toEqual([2, 1, 3]);
  });

  test('puts the longest unseen first, among those missed equally', async () => {
    for (const days of [1, 0, 30]) await seedTried(days);

    expect(await exam()).toEqual([3, 1, 2]);
  });

  test('ranks by (misses + 1) × (days + 1)', async () => {
    await seedTried(10, 0);
    await seedTried(2, 3);
    await seedTried(12, 0);

    expect(await exam()).toEqual([3, 2, 1]);
  });

  test('keeps a place for each subject', async () => {
    await seedTried(0, 0, { subject: 'Physics' });
    await seedTried(1, 0, { subject: 'Physics' });
    for (const days of [10, 20, 30]) await seedTried(days);

    expect(await exam(3)).toEqual([5, 4, 2]);
  });

  test('takes the older of equal weights', async () => {
    await seedQuestions(app, 4);

    expect(await exam(2)).toEqual([1, 2]);
  });

  test('includes checked questions', async () => {
    await seedTried(1, 0, { stage: 'check', dueDate: null });

    expect(await exam()).toEqual([1]);
  });

  test('counts a try in the future as today’s', async () => {
    await seedTried(1, 0);
    await seedTried(-30, 2);

    expect(await exam()).toEqual([2, 1]);
  });
});
