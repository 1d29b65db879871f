import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { anApp, renderApp } from '@test/support/app';
import { seedAttempt, seedQuestion, storedQuestions } from '@test/support/archive';
import { layOutCanvas, photoOnScreen, pinch } from '@test/support/canvas';
import { front, tap } from '@test/support/student';
import { makeWorksheet, storedWorksheets } from '@test/support/worksheets';

let app;

beforeEach(async () => {
  app = await anApp();
});

function open(question) {
  return renderApp(app, `/question/${question.id}`);
}

test('the answer is folded away', async () => {
  await open(await seedQuestion(app, { correctAnswer: '√2' }));
  expect(screen.queryByText('√2')).toBeNull();

  await tap('Show answer');

  expect(screen.getByText('√2')).toBeOnTheScreen();
});

test('the photo opens to be zoomed', async () => {
  await open(await seedQuestion(app));
  await tap('Question photo');
  await layOutCanvas();

  pinch([180, 250], 2);

  expect(photoOnScreen().width).toBe(688);
});

test('a lost photo says so', async () => {
  await open(await seedQuestion(app));

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

test('an attempt is listed with its day', async () => {
  const question = await seedQuestion(app);
  await seedAttempt(app, question, { mode: 'free' });

  await open(question);

  expect(screen.getByText('Today · Free study')).toBeOnTheScreen();
});

test('saved ink opens over its photo', async () => {
  const question = await seedQuestion(app);
  await seedAttempt(app, question, { hasInk: true });
  await open(question);

  await tap('Saved ink');
  await layOutCanvas();

  const uris = front()
    .UNSAFE_getAllByType(Image)
    .map(({ props }) => props.source.uri);
  expect(uris).toEqual([expect.stringContaining('photos/'), expect.stringContaining('ink/')]);
});

test.each([
  [{ dueDate: '2027-03-01' }, 'Review · Math'],
  [{ dueDate: '2027-03-01', stage: 'closed' }, 'Check · Math'],
  [{ dueDate: '2027-03-02' }, 'Free study · Math'],
])('Solve now on %j is a "%s"', async (fields, heading) => {
  await open(await seedQuestion(app, fields));

  await tap('Solve now');

  expect(screen.getByText(heading)).toBeOnTheScreen();
});

test('a cancelled delete keeps the question', async () => {
  await open(await seedQuestion(app));

  await tap('Delete');
  await tap('Cancel');

  expect(await storedQuestions(app)).toHaveLength(1);
});

test('deleting leaves no file but the worksheet', async () => {
  const question = await seedQuestion(app, { hasSolution: true });
  await seedAttempt(app, question, { hasInk: true });
  await makeWorksheet(app, [question]);
  await open(question);

  await tap('Delete');
  await tap('Delete question');

  const [worksheet] = await storedWorksheets(app);
  expect(app.files.paths()).toEqual([worksheet.filePath]);
});

test('a link to a question that is gone says so', async () => {
  await open({ id: 404 });

  expect(screen.getByText('This question is no longer in your archive.')).toBeOnTheScreen();
});
