import { createJob } from '@/shared/core/async/job';
import { seedQuestion } from '@test/support/archive';
import { anApp, relaunch } from '@test/support/launch';
import { measureQuestions } from './measure-questions';

let app;
let oldQuestion;

beforeEach(async () => {
  app = await anApp();
  oldQuestion = await seedQuestion(app, { textHeight: null });
  app.scanner.measureText.mockResolvedValue(31);
});

async function printedPhoto(question = oldQuestion) {
  const [{ photo }] = await measureQuestions(app, [question], createJob());
  return photo;
}

test.each([31, null])('a measured height of %s outlives a restart', async (textHeight) => {
  app.scanner.measureText.mockResolvedValue(textHeight);
  await printedPhoto();

  app = await relaunch(app);
  app.scanner.measureText.mockResolvedValue(99);

  expect(await printedPhoto()).toMatchObject({ textHeight });
});

test('a photo that was measured before still needs cleaning', async () => {
  await printedPhoto();

  expect(await printedPhoto()).toMatchObject({ needsCleaning: true });
});

test('the preview and the PDF measure a photo once between them', async () => {
  await Promise.all([printedPhoto(), printedPhoto()]);

  expect(app.scanner.measureText).toHaveBeenCalledTimes(1);
});

test('a replaced photo is measured afresh', async () => {
  await printedPhoto();
  app.scanner.measureText.mockResolvedValue(12);

  const photo = { ...oldQuestion.photo, path: 'photos/other.jpg' };

  expect(await printedPhoto({ ...oldQuestion, photo })).toMatchObject({ textHeight: 12 });
});

test('a height that cannot be stored is still used', async () => {
  app.faults.failWrite(1);

  expect(await printedPhoto()).toMatchObject({ textHeight: 31 });
});
