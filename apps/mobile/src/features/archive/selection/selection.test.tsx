import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { deleteQuestions, editQuestion } from '@/application/questions/save-questions';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion } from '@test/support/archive';
import { exportZip, importZip } from '@test/support/backup';
import { anEntry } from '@test/support/entries';
import { ANY_TILE } from '@test/support/journeys';
import { control, controlNames, controls, front, settle, tap } from '@test/support/student';
import { printedAnswerKey } from '@test/support/worksheets';

const MATH = { subject: 'Math' };
const PHYSICS = { subject: 'Physics', topic: 'Optics', stage: 'closed' };
const SIXTY_ONE = Array.from({ length: 61 }, (_, index) => ({ correctAnswer: `x${index + 1}` }));

async function selectingIn(...questions) {
  const app = await anApp();
  for (const fields of questions) await seedQuestion(app, fields);
  await renderApp(app, '/archive');
  await tap('Select');
  return app;
}

async function selectBeyondTheView() {
  await selectingIn(MATH, MATH, MATH, PHYSICS);
  await tap('Select all');
  await tap('Physics');
  await tap('Options');
}

function expectSelected(count) {
  expect(screen.getByRole('heading', { name: String(count) })).toBeOnTheScreen();
}

test('a long press starts selecting', async () => {
  await selectingIn(MATH);
  await tap('Cancel');

  fireEvent(control(ANY_TILE), 'longPress');

  expectSelected(1);
});

test('the selection survives filtering', async () => {
  await selectingIn(MATH, PHYSICS);
  await tap('Math, Wrong');

  await tap('Physics');
  await tap('Select all');

  expectSelected(2);
});

test('Select all goes beyond the 60 of a worksheet', async () => {
  await selectingIn(...SIXTY_ONE);

  await tap('Select all');
  await tap('Options');

  expect(front().getByText('61 questions')).toBeOnTheScreen();
});

test('after Select all, Create PDF offers the newest 60 in the order of adding', async () => {
  const app = await selectingIn(...SIXTY_ONE);
  await tap('Select all');

  await tap('Create PDF');
  await tap('Use the first 60');
  await tap('Create PDF');

  expect(printedAnswerKey(app).map((entry) => entry.match(/x\d+/)[0])).toEqual(
    SIXTY_ONE.slice(1).map(({ correctAnswer }) => correctAnswer),
  );
});

test('Create PDF is disabled while nothing is selected', async () => {
  await selectingIn(MATH);

  expect(control('Create PDF')).toBeDisabled();
});

test('a worksheet of the selection ends it', async () => {
  await selectingIn(MATH);
  await tap('Select all');

  await tap('Create PDF');
  await tap('Create PDF');
  await tap('Archive');

  expect(controls('Select')).toHaveLength(1);
});

test('a worksheet begun on another screen leaves the selection alone', async () => {
  await selectingIn(MATH, PHYSICS);
  await tap('Select all');

  act(() => router.navigate('/worksheet/new?questions=1'));
  await settle();
  await tap('Create PDF');
  await tap('Archive');

  expect(control('Math, Wrong')).toBeChecked();
});

test('Solve goes through the selection in the order of picking', async () => {
  await selectingIn(MATH, PHYSICS, { subject: 'History' });

  for (const name of [/^Physics ·/, 'History, Wrong', 'Math, Wrong', 'Solve 3']) await tap(name);

  expect(screen).toHaveSearchParams({ questions: '2,3,1', kind: 'set' });
});

test('selected questions can be moved to another subject', async () => {
  await selectingIn(MATH, PHYSICS);
  await tap('Select all');

  await tap('Options');
  await tap('Move to another subject');
  await tap('Math');

  expect(controlNames(ANY_TILE)).toEqual(['Math · Optics, Closed', 'Math, Wrong']);
});

test('selected questions can be deleted', async () => {
  await selectingIn(MATH, PHYSICS);
  await tap('Math, Wrong');

  await tap('Options');
  await tap('Delete');
  await tap('Delete question');

  expect(controlNames(ANY_TILE)).toEqual(['Physics · Optics, Closed']);
});

test.each(['Delete', 'Move to another subject'])('%s names what is out of view', async (action) => {
  await selectBeyondTheView();

  await tap(action);

  expect(
    front()
      .getAllByText(/^(Math:|Physics:|The filter)/)
      .map(({ props }) => props.children),
  ).toEqual(['Math: 3 questions', 'Physics: 1 question', 'The filter hides 3 selected questions.']);
});

test('a question deleted elsewhere leaves the selection', async () => {
  const app = await selectingIn(MATH, PHYSICS);
  await tap('Select all');

  await act(() => deleteQuestions(app, [1]));
  await settle();
  await tap('Options');

  expect(front().getByText('1 question')).toBeOnTheScreen();
});

test('a question keeps its number when its photo is replaced', async () => {
  const app = await selectingIn(MATH, PHYSICS);
  await tap('Select all');

  await act(() => editQuestion(app, 1, anEntry(app)));
  await settle();

  expect(within(control(/^Math.*Wrong$/)).getByText('1')).toBeOnTheScreen();
});

test('an import ends the selection, although its ids exist again', async () => {
  jest.useRealTimers();
  const otherPhone = await anApp();
  await seedQuestion(otherPhone, PHYSICS);
  const zip = await exportZip(otherPhone);
  const app = await selectingIn(MATH);
  await tap('Select all');

  await Promise.all([importZip(app, zip), settle()]);

  expect(controls('Select')).toHaveLength(1);
});
