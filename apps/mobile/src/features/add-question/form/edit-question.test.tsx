import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas } from '@test/support/canvas';
import { controlNames, tap, type } from '@test/support/student';

const EDITOR_TOOLS = /^(Crop|Split|Cover|Rotate)$/;

let app;
let question;

beforeEach(async () => {
  app = await anApp();
  question = await seedQuestion(app, {
    stage: 'revisited',
    intervalStep: 2,
    dueDate: '2027-03-06',
    hasSolution: true,
  });
  await renderApp(app, `/question/${question.id}`);
  await tap('Edit');
});

test('an edit shows on the question at once', async () => {
  await type('Topic (optional)', 'Limit');

  await tap('Save changes');

  expect(screen.getByText('Limit')).toBeOnTheScreen();
});

test('an edit changes only what was edited', async () => {
  await tap('D');

  await tap('Save changes');

  expect(await storedQuestions(app)).toEqual([
    { ...question, correctAnswer: 'D', updatedAt: '2027-03-01T09:00:00.000Z' },
  ]);
});

test('a cancelled edit keeps the photo that it removed', async () => {
  await tap('Remove solution photo');

  await tap('Close');
  await tap('Discard');

  expect(app.files.paths()).toContain(question.solutionPhoto.path);
});

test('a replaced photo is deleted', async () => {
  app.photoPicker.willPick({});
  await tap('Replace');
  await tap('Gallery');

  await tap('Save changes');

  expect(app.files.paths()).not.toContain(question.photo.path);
});

test('a saved photo can be covered', async () => {
  await tap('Cover');
  await layOutCanvas();
  drag([
    [100, 200],
    [160, 240],
  ]);
  await tap('Use photo');

  await tap('Save changes');

  expect((await storedQuestions(app))[0].photo).toMatchObject({
    path: question.photo.path,
    covers: [{}],
  });
});

test('a saved photo can only be covered', async () => {
  await tap('Cover');

  expect(controlNames(EDITOR_TOOLS)).toEqual(['Cover']);
});

test('a replacement cannot be split into further questions', async () => {
  app.photoPicker.willPick({});
  await tap('Replace');
  await tap('Gallery');

  await tap('Crop');

  expect(controlNames(EDITOR_TOOLS)).toEqual(['Crop', 'Cover', 'Rotate']);
});
