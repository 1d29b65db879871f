import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { seedQuestion } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { readNeighbours } from './neighbours';

const ONLY_WRONG = { filter: { ...EVERY_QUESTION, stages: ['wrong'] } };

let database;

beforeEach(async () => {
  const app = await anApp();
  for (const stage of ['wrong', 'closed', 'wrong', 'wrong']) await seedQuestion(app, { stage });
  database = app.database;
});

test('a filter’s list runs from newest to oldest', async () => {
  expect(await readNeighbours(database, 3, ONLY_WRONG)).toEqual({ previous: 4, next: 1 });
});

test('a question that has left the filter keeps its place', async () => {
  expect(await readNeighbours(database, 2, ONLY_WRONG)).toEqual({ previous: 3, next: 1 });
});

test('a deleted question is passed over', async () => {
  expect(await readNeighbours(database, 2, { ids: [2, 404, 1] })).toEqual({
    previous: null,
    next: 1,
  });
});
