import { seedAttempt, seedQuestion, storedAttempts } from '@test/support/archive';
import { anEntry } from '@test/support/entries';
import { anApp } from '@test/support/launch';
import { deleteQuestions, editQuestion } from './save-questions';

const COVER = { x: 0, y: 0.5, width: 0.25, height: 0.25 };

describe('replacing a photo', () => {
  async function replaceInkedPhoto() {
    const app = await anApp();
    const question = await seedQuestion(app, { covers: [COVER] });
    await seedAttempt(app, question, { hasInk: true });
    await editQuestion(app, question.id, anEntry(app));
    return { app, oldPhoto: question.photo };
  }

  test('leaves saved ink on the photo that it was drawn on', async () => {
    const { app, oldPhoto } = await replaceInkedPhoto();

    const [{ ink }] = await storedAttempts(app);

    expect(ink.photo).toEqual({ path: oldPhoto.path, width: 1200, height: 900, covers: [COVER] });
  });

  test('keeps the old file for as long as ink lies on it', async () => {
    const { app, oldPhoto } = await replaceInkedPhoto();

    await editQuestion(app, 1, anEntry(app));

    expect(app.files.paths()).toContain(oldPhoto.path);
  });

  test('leaves no file behind once the question is deleted', async () => {
    const { app } = await replaceInkedPhoto();

    await deleteQuestions(app, [1]);

    expect(app.files.paths()).toEqual([]);
  });

  test('removes the old file if no ink lies on it', async () => {
    const app = await anApp();
    const question = await seedQuestion(app);

    await editQuestion(app, question.id, anEntry(app));

    expect(app.files.paths()).not.toContain(question.photo.path);
  });
});
