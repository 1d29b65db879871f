import { seedQuestion, storedAttempts, storedQuestions } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { deleteQuestions } from '../questions/save-questions';
import { recordResult, undoResult } from './record-result';

const ink = { pngBase64: btoa('ink'), page: { x: 0, y: 0, width: 10, height: 20 } };

async function aDueQuestion() {
  const app = await anApp();
  const question = await seedQuestion(app);
  return { app, question, solved: { question, mode: 'review', result: 'solved' } };
}

test('a second result for the same state of a question is refused', async () => {
  const { app, solved } = await aDueQuestion();
  await recordResult(app, solved);

  await expect(recordResult(app, solved)).rejects.toThrow('failure.questionChanged');
});

test('a result for a deleted question is refused', async () => {
  const { app, question, solved } = await aDueQuestion();
  await deleteQuestions(app, [question.id]);

  await expect(recordResult(app, solved)).rejects.toThrow('failure.questionGone');
});

test('a result is kept when its ink cannot be written', async () => {
  const { app, solved } = await aDueQuestion();
  app.faults.failWrite(1);

  await recordResult(app, solved, ink);

  expect(await storedAttempts(app)).toMatchObject([{ result: 'solved', ink: null }]);
});

test('undo restores the question exactly', async () => {
  const { app, question, solved } = await aDueQuestion();

  await undoResult(app, await recordResult(app, solved));

  expect(await storedQuestions(app)).toEqual([question]);
});

test('undo removes the saved ink', async () => {
  const { app, question, solved } = await aDueQuestion();

  await undoResult(app, await recordResult(app, solved, ink));

  expect(app.files.paths()).toEqual([question.photo.path]);
});
