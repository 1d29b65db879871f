import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas } from '@test/support/canvas';
import { pictureAt } from '@test/support/drafts';
import { controlNames, tap } from '@test/support/student';
import { choose } from '@test/support/whole-pages';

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
  await choose('Topic', 'Limits');

  await tap('Save changes');

  expect(screen.getByText('Limits')).toBeOnTheScreen();
});

test('an edit changes only what was edited', async () => {
  await tap('D');

  await tap('Save changes');

  expect(await storedQuestions(app)).toEqual([
    { ...question, correctAnswer: 'D', updatedAt: '2027-03-01T09:00:00.000Z' },
  ]);
});

test('a cancelled edit keeps the photo that it removed', async () => {
  await tap('Edit solution photo');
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

test('a saved photo can be cropped', async () => {
  await tap('Crop');
  await layOutCanvas({ width: 448, height: 348 });
  drag([
    [224, 324],
    [224, 224],
  ]);
  await tap('Use photo');

  await tap('Save changes');

  expect(await storedQuestions(app)).toMatchObject([{ photo: { width: 1200, height: 600 } }]);
});

test('a saved solution can be rotated', async () => {
  await tap('Edit solution photo');
  await tap('Crop or rotate');
  await tap('Rotate');
  await tap('Use photo');

  await tap('Save changes');

  const [{ solutionPhoto }] = await storedQuestions(app);
  expect(pictureAt(app, solutionPhoto.path)).toMatchObject({ width: 900, height: 1200 });
});

test('a replacement cannot be split into further questions', async () => {
  app.photoPicker.willPick({});
  await tap('Replace');
  await tap('Gallery');

  await tap('Crop');

  expect(controlNames(EDITOR_TOOLS)).toEqual(['Crop', 'Cover', 'Rotate']);
});
