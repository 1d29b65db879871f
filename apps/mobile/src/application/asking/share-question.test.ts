import { InjectedFault } from '@test/fakes/faults';
import { readPicture } from '@test/fakes/photos';
import { seedFile, seedQuestion } from '@test/support/archive';
import { anApp } from '@test/support/launch';
import { shareQuestion, shareWithUnsavedInk } from './share-question';

const COVER = { x: 0, y: 0.8, width: 0.2, height: 0.1 };
const INK = { pngBase64: btoa('ink'), page: { x: 0, y: 0, width: 10, height: 20 } };

let app;
let question;
let sentPicture;

beforeEach(async () => {
  app = await anApp();
  const { photo } = await seedQuestion(app, { covers: [COVER] });
  question = { photo, subject: 'Math' };
  sentPicture = null;
  app.sharing.share.mockImplementation(async ({ uri }) => {
    sentPicture = readPicture(app.files, uri);
  });
});

test('the covers are part of the shared picture', async () => {
  await shareQuestion(app, question);

  expect(sentPicture).toMatchObject({ covers: [COVER], hasInk: false });
});

test('ink from the page is part of the shared picture', async () => {
  await shareWithUnsavedInk(app, question, INK);

  expect(sentPicture.hasInk).toBe(true);
});

test('ink from the page is not kept', async () => {
  await shareWithUnsavedInk(app, question, INK);

  expect(app.files.paths()).toEqual([question.photo.path]);
});

test('saved ink is shared on the photo that it was drawn on', async () => {
  const photo = { ...question.photo, path: await seedFile(app, 'photos', 'jpg') };

  await shareQuestion(app, question, {
    path: await seedFile(app, 'ink', 'png'),
    page: INK.page,
    photo,
  });

  expect(sentPicture.name).toBe(photo.path);
});

test('nothing is shared if the covers cannot be drawn in', async () => {
  app.scanner.flattenToFile.mockRejectedValue(new InjectedFault());

  await expect(shareQuestion(app, question)).rejects.toThrow('question.pictureFailed');

  expect(sentPicture).toBeNull();
});
