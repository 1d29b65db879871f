import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { seedQuestions } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { listStudyIds } from './study-plan';

let app;

beforeAll(async () => {
  app = await anApp();
  await seedQuestions(app, 4);
});

test('a portion takes those tried longest ago', async () => {
  const plan = { filter: EVERY_QUESTION, portion: 2, isShuffled: false };

  expect(await listStudyIds(app.database, plan)).toEqual([1, 2]);
});

test('a shuffled portion is drawn from all the questions', async () => {
  const random = jest.spyOn(Math, 'random');
  for (const rank of [0.9, 0.2, 0.8, 0.1]) random.mockReturnValueOnce(rank);
  const plan = { filter: EVERY_QUESTION, portion: 2, isShuffled: true };

  expect(await listStudyIds(app.database, plan)).toEqual([4, 2]);
});
