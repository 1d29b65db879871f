import { seedAttempt, seedQuestion } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { EVERY_QUESTION, searchQuestions } from './question-search';

let app;

async function topicsFound(filter) {
  const found = await searchQuestions(app.database, { ...EVERY_QUESTION, ...filter }, 10);
  return found.map(({ topic }) => topic);
}

beforeAll(async () => {
  app = await anApp();
  const missedTwice = await seedQuestion(app, {
    subject: 'Fizik',
    topic: 'Işık',
    errorReasonId: REASONS.time,
  });
  const missedThrice = await seedQuestion(app, {
    topic: 'Yüzde',
    correctAnswer: '%50',
    stage: 'closed',
  });
  await seedQuestion(app, { topic: 'Dizi', correctAnswer: "a_n'", errorReasonId: REASONS.blank });
  for (const result of ['unsolved', 'unsolved', 'solved'])
    await seedAttempt(app, missedTwice, { result });
  for (const mode of ['review', 'free', 'check']) await seedAttempt(app, missedThrice, { mode });
});

test.each([
  ['', ['Dizi', 'Yüzde', 'Işık']],
  ['isik', ['Işık']],
  ['FİZİK', ['Işık']],
  [' math  yuzde ', ['Yüzde']],
  ['%', ['Yüzde']],
  ['_', ['Dizi']],
  ["'", ['Dizi']],
  ['"', []],
])('searching for [%s] finds %j', async (search, topics) => {
  expect(await topicsFound({ search })).toEqual(topics);
});

test.each([
  [{ stages: ['closed', 'check'] }, ['Yüzde']],
  [{ reasonIds: [REASONS.time, null] }, ['Yüzde', 'Işık']],
  [{ isOftenMissed: true }, ['Yüzde']],
])('the filter %j finds %j', async (filter, topics) => {
  expect(await topicsFound(filter)).toEqual(topics);
});
