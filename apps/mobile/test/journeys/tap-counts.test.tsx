/** The most taps that each everyday job may take, from Home. */
import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '../support/app';
import { seedQuestion, seedQuestions, storedAttempts, storedQuestions } from '../support/archive';
import { drag, layOutCanvas } from '../support/canvas';
import { pickPhotos, startReview } from '../support/journeys';
import { countTaps, tap } from '../support/student';
import { drawWholeLists } from '../support/whole-lists';
import { makeWorksheet, printedAnswerKey } from '../support/worksheets';

let app;

async function storedAnswers() {
  return (await storedQuestions(app)).map(({ correctAnswer }) => correctAnswer);
}

beforeAll(drawWholeLists);

beforeEach(async () => {
  app = await anApp();
});

test('the first due question is 2 taps away', async () => {
  await seedQuestion(app);
  await renderApp(app);

  const taps = await countTaps(startReview);

  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  expect(taps).toBe(2);
});

test('the open questions of the weakest topic are 1 tap away', async () => {
  await seedQuestions(app, 3, { topic: 'Limit' });
  await seedQuestions(app, 4, { topic: 'Türev' });
  await seedQuestion(app, { topic: 'Türev', stage: 'closed' });
  await renderApp(app);

  const taps = await countTaps(() => tap(/^Solve/));

  expect(screen.getByText('1 / 4')).toBeOnTheScreen();
  expect(taps).toBe(1);
});

test('30 camera questions with their answers take at most 70 taps', async () => {
  await renderApp(app);

  const taps = await countTaps(async () => {
    await tap('Add new question');
    await tap('Camera');
    for (let shot = 0; shot < 30; shot += 1) await tap('Take photo');
    await tap('Done (30)');
    await tap('Math');
    for (let question = 0; question < 30; question += 1) await tap('C');
    await tap('Save 30 questions');
  });

  expect(await storedAnswers()).toEqual(Array(30).fill('C'));
  expect(taps).toBeLessThanOrEqual(70);
});

test('the six questions of a page take at most 18 taps beside their six drags', async () => {
  await renderApp(app);

  const taps = await countTaps(async () => {
    await pickPhotos(app, { width: 3000, height: 4000 });
    await tap('Split');
    await layOutCanvas();
    for (const x of [30, 185]) {
      for (const y of [50, 185, 320])
        drag([
          [x, y],
          [x + 145, y + 130],
        ]);
    }
    await tap('Use 6 questions');
    await tap('Math');
    for (let question = 0; question < 6; question += 1) await tap('E');
    await tap('Save 6 questions');
  });

  expect(await storedAnswers()).toEqual(Array(6).fill('E'));
  expect(taps).toBeLessThanOrEqual(18);
});

test('a worksheet of one subject’s 60 open questions takes at most 10 taps', async () => {
  await seedQuestions(app, 40, { stage: 'wrong', correctAnswer: 'open' });
  await seedQuestions(app, 20, { stage: 'revisited', correctAnswer: 'open' });
  await seedQuestion(app, { stage: 'closed' });
  await seedQuestion(app, { subject: 'Physics' });
  await renderApp(app);

  const taps = await countTaps(async () => {
    for (const name of ['Archive', 'Math', 'Filter', 'Wrong', 'Revisited', 'Show', 'Select all'])
      await tap(name);
    await tap('Create PDF');
    await tap('Create PDF');
  });

  expect(printedAnswerKey(app).filter((entry) => entry.endsWith('open'))).toHaveLength(60);
  expect(taps).toBeLessThanOrEqual(10);
});

test.each([
  ['the archive', ['Archive', 'Filter', '7 more', 'Unit 1', 'Unit 2', 'Solve 4']],
  ['free study', ['Free study', 'Physics, 24', '6 more', 'Unit 1', 'Unit 2', 'Start']],
])('solving the two oldest of 12 topics takes at most 6 taps through %s', async (_, names) => {
  await seedQuestion(app);
  for (let unit = 1; unit <= 12; unit += 1)
    await seedQuestions(app, 2, { subject: 'Physics', topic: `Unit ${unit}` });
  await renderApp(app);

  const taps = await countTaps(async () => {
    for (const name of names) await tap(name);
  });

  expect(screen.getByText('1 / 4')).toBeOnTheScreen();
  expect(taps).toBeLessThanOrEqual(6);
});

test('marking 30 printed questions with 5 misses takes at most 8 taps', async () => {
  await makeWorksheet(app, await seedQuestions(app, 30));
  await renderApp(app);

  const taps = await countTaps(async () => {
    await tap('PDFs');
    await tap(/^Mark results/);
    for (const number of [2, 9, 10, 21, 30]) await tap(`Question ${number}: Not solved`);
    await tap('Mark the other 25 solved');
  });

  const results = (await storedAttempts(app)).map(({ result }) => result);
  expect(results).toEqual([...Array(5).fill('unsolved'), ...Array(25).fill('solved')]);
  expect(taps).toBeLessThanOrEqual(8);
});
