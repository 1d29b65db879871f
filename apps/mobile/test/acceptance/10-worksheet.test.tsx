/** The browser journey reads the page size and text of a real PDF of the same worksheet. */
import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import { ANY_TILE } from '../support/journeys';
import { tap } from '../support/student';
import { printedAnswerKey, printedHtml } from '../support/worksheets';

async function printFourQuestions() {
  const app = await anApp();
  for (const correctAnswer of ['C', null, '42', null]) await seedQuestion(app, { correctAnswer });
  await renderApp(app, '/archive');

  await tap('Select');
  for (const oldestFirst of [3, 2, 1, 0]) await tap(ANY_TILE, oldestFirst);
  await tap('Create PDF');
  await tap('Create PDF');
  return app;
}

test('the questions are numbered 1 to 4', async () => {
  const app = await printFourQuestions();

  expect(printedHtml(app).match(/(?<=class="number">)\d+/g)).toEqual(['1', '2', '3', '4']);
});

test('the key has a dash for each question without an answer, in the order of picking', async () => {
  const app = await printFourQuestions();

  expect(printedAnswerKey(app)).toEqual(['1. C', '2. —', '3. 42', '4. —']);
});
