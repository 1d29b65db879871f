import { pictureBytes, readPicture } from '@test/fakes/photos';
import { referencedPaths, seedQuestion, storedQuestions } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { removeSolutionPhoto, saveAnswer, saveSolutionPhoto } from './save-answer';

let app;
let question;

beforeEach(async () => {
  app = await anApp();
  question = await seedQuestion(app, { correctAnswer: 'A', look: 'clean', hasSolution: true });
});

const aPhoto = (fields) => app.files.addToCache(pictureBytes({ name: 'notebook', ...fields }));

test('a note keeps its lines', async () => {
  await saveAnswer(app, question.id, { answer: 'A', note: ' Draw it first. \r\nMind the sign.\n' });

  expect(await storedQuestions(app)).toMatchObject([{ note: 'Draw it first.\nMind the sign.' }]);
});

test('blank text is stored as none', async () => {
  await saveAnswer(app, question.id, { answer: ' ', note: '\n' });

  expect(await storedQuestions(app)).toMatchObject([{ correctAnswer: null, note: null }]);
});

test('a solution photo is stored cleaned, beside its original', async () => {
  await saveSolutionPhoto(app, question.id, aPhoto());

  const [{ solutionPhoto }] = await storedQuestions(app);
  const lookAt = (path) => readPicture(app.files, app.files.uriOf(path)).look;
  expect([solutionPhoto.path, solutionPhoto.originalPath].map(lookAt)).toEqual([
    'clean',
    undefined,
  ]);
});

test('a replaced solution photo leaves no file behind', async () => {
  await saveSolutionPhoto(app, question.id, aPhoto());

  expect(app.files.paths()).toEqual(await referencedPaths(app));
});

test('an unreadable photo leaves the old solution', async () => {
  const saving = saveSolutionPhoto(app, question.id, aPhoto({ isUnreadable: true }));

  await expect(saving).rejects.toThrow('review.unreadablePhoto');
  expect(await storedQuestions(app)).toEqual([question]);
});

test('removing the solution photo deletes both of its files', async () => {
  await removeSolutionPhoto(app, question.id);

  expect(app.files.paths()).toEqual([question.photo.path, question.photo.originalPath].sort());
});
