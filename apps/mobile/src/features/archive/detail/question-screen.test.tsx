import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { anApp, renderApp } from '@test/support/app';
import { seedAttempt, seedQuestion, storedQuestions } from '@test/support/archive';
import { imagesOnCanvas, layOutCanvas, photoOnScreen, pinch } from '@test/support/canvas';
import { tap } from '@test/support/student';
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

  await tap('Show answer');
  await tap('Saved ink');
  await layOutCanvas();

  expect(imagesOnCanvas()).toEqual([
    expect.stringContaining('photos/'),
    expect.stringContaining('ink/'),
  ]);
});

test.each(['You chose B', 'Saved ink', 'Mind the sign'])(
  '"%s" waits for Show answer',
  async (text) => {
    const question = await seedQuestion(app, { note: 'Mind the sign' });
    await seedAttempt(app, question, { letter: 'B', hasInk: true });
    await open(question);
    expect(screen.queryByText(text)).toBeNull();

    await tap('Show answer');

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('an attempt’s time stands beside the one before', async () => {
  const question = await seedQuestion(app);
  for (const seconds of [190, null, 102]) await seedAttempt(app, question, { seconds });

  await open(question);

  expect(screen.getByText('1:42, last time 3:10')).toBeOnTheScreen();
});

test('the source is shown', async () => {
  await open(await seedQuestion(app, { source: 'TYT deneme 12' }));

  expect(screen.getByText('TYT deneme 12')).toBeOnTheScreen();
});

test.each([
  ['Question photo', 'photo'],
  ['Solution photo', 'solutionPhoto'],
])('the %s can be seen uncleaned', async (label, field) => {
  const question = await seedQuestion(app, { look: 'clean', hasSolution: true });
  await open(question);
  await tap('Show answer');
  await tap(label);
  await layOutCanvas();

  await tap('Original photo');

  expect(imagesOnCanvas()).toEqual([app.files.uriOf(question[field].originalPath)]);
});

test('the question can be shared as a picture', async () => {
  await open(await seedQuestion(app));

  await tap('Share the question');

  expect(app.sharing.share).toHaveBeenCalledWith(expect.objectContaining({ name: 'Math.jpg' }));
});

describe('in a list', () => {
  beforeEach(async () => {
    await seedQuestion(app);
    await seedQuestion(app, { topic: 'Limits', correctAnswer: '√2' });
    await renderApp(app, `/question/1?list=${encodeURIComponent('{"ids":[1,2]}')}`);
  });

  test('Next opens the next question', async () => {
    await tap('Next question');

    expect(screen.getByText('Limits')).toBeOnTheScreen();
  });

  test('the next answer starts hidden', async () => {
    await tap('Show answer');

    await tap('Next question');

    expect(screen.queryByText('√2')).toBeNull();
  });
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
