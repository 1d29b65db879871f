import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { pictureAt } from '@test/support/drafts';
import { pickPhotos } from '@test/support/journeys';
import { anApp } from '@test/support/launch';
import { controlNames, tap, type } from '@test/support/student';
import { choose } from '@test/support/whole-pages';

const ANSWER = 'Correct answer (optional)';

let app;

beforeEach(async () => {
  app = await anApp();
});

async function openMathForm(...pictures) {
  await renderApp(app);
  await pickPhotos(app, ...pictures);
  await tap('Math');
}

async function save() {
  await tap(/^Save/);
  return storedQuestions(app);
}

test('a letter answers the open question, so the next letter answers the next', async () => {
  await openMathForm({}, {});

  await tap('B');
  await tap('E');

  expect(await save()).toMatchObject([{ correctAnswer: 'B' }, { correctAnswer: 'E' }]);
});

test('the strip tells which questions lack an answer', async () => {
  await openMathForm({}, {});

  await tap('B');

  expect(controlNames(/^Question \d/)).toEqual(['Question 1', 'Question 2, no answer yet']);
});

test('the defaults fold into a line at the next question', async () => {
  await openMathForm({}, {});
  await choose('Topic', 'Limits');

  await tap('B');

  expect(screen.getByText('Math · Limits')).toBeOnTheScreen();
});

test('one question can have labels other than the defaults', async () => {
  await openMathForm({}, {});
  await choose('Error reason', 'Careless');

  await tap(/^Question 2/);
  await choose('Subject', 'Philosophy');
  await choose('Topic', 'Ethics');
  await choose('Error reason', 'Misread');

  expect(await save()).toMatchObject([
    { subjectId: 1, topic: null, errorReasonId: REASONS.careless },
    { subjectId: 2, topic: 'Ethics', errorReasonId: REASONS.misread },
  ]);
});

test('typing the name of an existing subject picks that subject', async () => {
  const { subjectId } = await seedQuestion(app, { subject: 'Fizik' });
  await openMathForm({});

  await tap('Subject, Math');
  await type('Find or add a subject', ' FİZİK ');
  await tap('Close');

  expect((await save())[1].subjectId).toBe(subjectId);
});

test('typing narrows the topics to those of the same subject', async () => {
  await seedQuestion(app, { subject: 'Math', topic: 'Üslü sayılar' });
  await seedQuestion(app, { subject: 'Physics', topic: 'Üslü gösterim' });
  await openMathForm({});

  await tap(/^Topic/);
  await type('Find or add a topic', 'uslu');

  expect(controlNames(/Üslü|Limit|uslu/)).toEqual(['Üslü sayılar', 'Use “uslu”']);
});

test('the topic’s keyboard key opens the sheet ready for typing', async () => {
  await openMathForm({});

  await tap('Type the topic');

  expect(screen.getByLabelText('Find or add a topic')).toHaveProp('autoFocus', true);
});

test('a recent source is given to the whole batch', async () => {
  await seedQuestion(app, { source: 'Mock 12' });
  await openMathForm({}, {});

  await choose('Source', 'Mock 12');

  expect((await save()).map(({ source }) => source)).toEqual(Array(3).fill('Mock 12'));
});

test('a note keeps its lines', async () => {
  await openMathForm({}, {});

  await tap('Note');
  await type('What to remember next time', 'Check the sign. \nThen the units.');
  await tap('Done');

  expect(await save()).toMatchObject([
    { note: 'Check the sign.\nThen the units.' },
    { note: null },
  ]);
});

test('a keystroke reads nothing from the database', async () => {
  await openMathForm({});
  await tap('Type the answer');
  const read = jest.spyOn(app.connection, 'getAllAsync');

  await type(ANSWER, '4');

  expect(read).not.toHaveBeenCalled();
});

test('a solution photo is stored with its own question', async () => {
  await openMathForm({}, {});
  app.photoPicker.willPick({ name: 'solution' });

  await tap(/^Question 2/);
  await tap('Add solution photo');
  await tap('Gallery');

  const [, { solutionPhoto }] = await save();
  expect(pictureAt(app, solutionPhoto.path)).toMatchObject({ name: 'solution', look: 'clean' });
});

test('a look can be given to the whole batch', async () => {
  await openMathForm({}, {});

  await tap('Look');
  await tap('Hide my marks');
  await tap('Use for all 2 questions');

  expect((await save()).map(({ photo }) => photo.look)).toEqual(['noMarks', 'noMarks']);
});

test('the return key goes on to type the next question’s answer', async () => {
  await openMathForm({}, {});
  await tap('Type the answer');
  await type(ANSWER, '12');

  fireEvent(screen.getByLabelText(ANSWER), 'submitEditing');
  await type(ANSWER, 'x = 3');

  expect(await save()).toMatchObject([{ correctAnswer: '12' }, { correctAnswer: 'x = 3' }]);
});
