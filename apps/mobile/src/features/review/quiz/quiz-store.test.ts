import { seedAttempt, seedQuestion, seedQuestions, storedAttempts } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { readQuizQuestion } from './quiz-question';
import { needsAsking, returnDays, scoresBySubject } from './quiz-results';
import { createQuizStore } from './quiz-store';

let app;
let quiz;

beforeEach(async () => {
  app = await anApp();
});

function start(questions) {
  const ids = questions.map(({ id }) => id);
  quiz = createQuizStore(app, { kind: 'set', ids }, ids).getState;
}

async function mark(...results) {
  for (const result of results) {
    const id = quiz().questionIds[quiz().position];
    await quiz().record(await readQuizQuestion(app.database, id, 'set', '2027-03-01'), result);
  }
}

describe('an attempt', () => {
  beforeEach(async () => start(await seedQuestions(app, 2)));

  test('is timed until the answer is first seen', async () => {
    app.clock.set('2027-03-01 10:01:42');
    quiz().showAnswer('B');
    app.clock.set('2027-03-01 10:05:00');

    await mark('unsolved');

    expect(await storedAttempts(app)).toMatchObject([{ seconds: 102 }]);
  });

  test('does not get the time of a skipped question', async () => {
    app.clock.set('2027-03-01 10:01:00');
    quiz().skip();
    app.clock.set('2027-03-01 10:01:20');

    await mark('solved');

    expect(await storedAttempts(app)).toMatchObject([{ seconds: 20 }]);
  });

  test('is saved even if the clock was set back meanwhile', async () => {
    app.clock.set('2027-03-01 09:00:00');

    await mark('solved');

    expect(await storedAttempts(app)).toMatchObject([{ seconds: 0 }]);
  });

  test('keeps its first letter through an undo', async () => {
    quiz().showAnswer('B');
    await mark('unsolved');
    await quiz().undo();

    quiz().showAnswer('D');
    await mark('solved');

    expect(await storedAttempts(app)).toMatchObject([{ letter: 'B' }]);
  });

  test('keeps its first letter through an undo of the question before it', async () => {
    await mark('solved');
    quiz().showAnswer('B');
    await quiz().undo();
    await mark('unsolved');

    quiz().showAnswer('D');
    await mark('solved');

    expect(await storedAttempts(app)).toMatchObject([{ letter: null }, { letter: 'B' }]);
  });
});

test('a missed question can be answered afresh when it is tried again', async () => {
  start([await seedQuestion(app)]);
  quiz().showAnswer('B');
  await mark('unsolved');

  quiz().retry([1]);

  expect(quiz().reveal).toBeNull();
});

test.each([
  ['is not offered at a second miss', 1, {}, 'unsolved', false],
  ['is offered at a third miss', 2, {}, 'unsolved', true],
  ['is not offered once the question is solved', 3, {}, 'solved', false],
  ['is not offered for a question that has the mark', 2, { isToAsk: true }, 'unsolved', false],
])('To ask %s', async (_, earlierMisses, fields, result, isOffered) => {
  const question = await seedQuestion(app, fields);
  for (let miss = 0; miss < earlierMisses; miss += 1) await seedAttempt(app, question);
  start([question]);

  await mark(result);

  expect(needsAsking(quiz().results[0])).toBe(isOffered);
});

test('every return day is counted apart', async () => {
  start([...(await seedQuestions(app, 3)), await seedQuestion(app, { stage: 'closed' })]);

  await mark('unsolved', 'solved', 'unsolved', 'unsolved');

  expect(returnDays(quiz().results)).toEqual([
    { day: '2027-03-02', mode: 'review', count: 1 },
    { day: '2027-03-04', mode: 'review', count: 2 },
    { day: '2027-03-15', mode: 'check', count: 1 },
  ]);
});

test('free study has no return day', async () => {
  start([await seedQuestion(app, { dueDate: '2027-03-05' })]);

  await mark('unsolved');

  expect(returnDays(quiz().results)).toEqual([]);
});

test('results are scored by subject', async () => {
  start([await seedQuestion(app, { subject: 'Physics' }), ...(await seedQuestions(app, 2))]);

  await mark('unsolved', 'solved', 'unsolved');

  expect(scoresBySubject(quiz().results)).toMatchObject([
    { name: 'Math', solved: 1, total: 2 },
    { name: 'Physics', solved: 0, total: 1 },
  ]);
});
