import { screen, within } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { covers } from '@test/support/canvas';
import { addQuestion, ANY_TILE } from '@test/support/journeys';
import { control, controlNames, tap, type } from '@test/support/student';

const MATH = { subject: 'Math' };
const PHYSICS = { subject: 'Physics', topic: 'Optics', stage: 'closed' };

async function archiveOf(...questions) {
  const app = await anApp();
  for (const fields of questions) await seedQuestion(app, fields);
  await renderApp(app, '/archive');
  return app;
}

function tiles() {
  return controlNames(ANY_TILE);
}

test('the newest question comes first', async () => {
  await archiveOf(MATH, PHYSICS);

  expect(tiles()).toEqual(['Physics · Optics, Closed', 'Math, Wrong']);
});

test('no tile is drawn before its subject’s name is read', async () => {
  const app = await anApp();
  await seedQuestion(app);
  const { getAllAsync } = app.database;
  app.database.getAllAsync = (statement, values) =>
    statement.includes('FROM subjects') ? new Promise(jest.fn()) : getAllAsync(statement, values);

  await renderApp(app, '/archive');

  expect(tiles()).toEqual([]);
});

test('a thumbnail shows the covers of its photo', async () => {
  await archiveOf({ covers: [{ x: 0.5, y: 0.5, width: 0.25, height: 0.1 }] });

  expect(covers()[0].props).toMatchObject({ x: 600, y: 450, width: 300, height: 90 });
});

test.each(['Physics', 'Optics', 'Mock 12', '28 Feb'])('a tile shows %s', async (text) => {
  await archiveOf({ ...PHYSICS, source: 'Mock 12' });

  expect(within(control(ANY_TILE)).getByText(text)).toBeOnTheScreen();
});

test('a tile opens its question within the filtered list', async () => {
  await archiveOf(MATH, PHYSICS);
  await tap('Physics');

  await tap(ANY_TILE);

  expect(JSON.parse(screen.getSearchParams().list)).toMatchObject({ filter: { subjectId: 2 } });
});

test('a subject chip filters the archive', async () => {
  await archiveOf(MATH, PHYSICS);

  await tap('Math');

  expect(tiles()).toEqual(['Math, Wrong']);
});

test('the header counts the results', async () => {
  await archiveOf(MATH, MATH, PHYSICS);

  await tap('Math');

  expect(screen.getByText('2 QUESTIONS')).toBeOnTheScreen();
});

test('a leftover filter does not hide a question just added', async () => {
  const app = await archiveOf(PHYSICS);
  await tap('Physics');

  await tap('Home');
  await addQuestion(app);
  await tap('Archive');

  expect(tiles()).toContain('Math, Wrong');
});

test('a filter outlasts deleting the newest question', async () => {
  await archiveOf(PHYSICS, MATH, MATH);
  await tap('Math');

  for (const name of ['Math, Wrong', 'Delete', 'Delete question']) await tap(name);

  expect(tiles()).toEqual(['Math, Wrong']);
});

test('a filter on a subject ends when the subject is deleted', async () => {
  await archiveOf(MATH, PHYSICS);
  await tap('Math');

  for (const name of [
    'Profile',
    'Subjects',
    /^Math/,
    'Delete',
    'Physics',
    'Move and delete',
    'Back',
    'Archive',
  ])
    await tap(name);

  expect(tiles()).toHaveLength(2);
});

test('a reason chip filters the archive', async () => {
  await archiveOf({ ...MATH, errorReasonId: REASONS.misread }, PHYSICS);

  await tap('Filter');
  await tap('Misread');
  await tap('Show');

  expect(tiles()).toEqual(['Math, Wrong']);
});

test('search narrows the archive', async () => {
  await archiveOf(MATH, PHYSICS);

  await tap('Search');
  await type('Topic, source, note or answer', 'optic');

  expect(tiles()).toEqual(['Physics · Optics, Closed']);
});

test('Show all ends a filter that matches nothing', async () => {
  await archiveOf(MATH);
  await tap('Filter');
  await tap('Missed 3 times or more');
  await tap('Show');

  await tap('Show all');

  expect(tiles()).toEqual(['Math, Wrong']);
});
