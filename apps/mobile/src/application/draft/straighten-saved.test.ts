import { pictureBytes } from '@test/fakes/photos';
import { seedAttempt, seedQuestion, storedAttempts } from '@test/support/archive';
import { openDraft, savedQuestions } from '@test/support/drafts';
import { anApp } from '@test/support/launch';
import { changeLook } from './change-photo';
import { questionPages } from './draft-store';
import { editPage } from './edit-page';
import { prepareWaitingPhotos } from './prepare-photos';
import { viewPage } from './scan-photos';

jest.useFakeTimers();

const TOP_RIGHT = { x: 0.5, y: 0, width: 0.5, height: 0.5 };

async function anEditFromRelease1({ isTilted }) {
  const app = await anApp();
  const question = await seedQuestion(app, { look: 'original', covers: [TOP_RIGHT] });
  const picture = pictureBytes({ width: 1200, height: 900, isTilted });
  await app.files.remove(question.photo.path);
  await app.files.copyIn(app.files.addToCache(picture), question.photo.path);
  return { app, question, store: await openDraft(app, question.id) };
}

async function setLook({ app, store }, look) {
  changeLook(app, store, store.state.getState().openQuestionId, 'photoId', look);
  await prepareWaitingPhotos(app, store);
}

function mark({ app, store }, changesOf) {
  const [page] = questionPages(store);
  editPage(app, store, page.id, { ...page, ...changesOf(page) });
}

test('cleaning a level photo keeps its file as the original', async () => {
  const edit = await anEditFromRelease1({ isTilted: false });

  await setLook(edit, 'clean');

  expect(await savedQuestions(edit)).toMatchObject([
    { photo: { look: 'clean', originalPath: edit.question.photo.path } },
  ]);
});

describe('a tilted photo from release 1', () => {
  let edit;

  beforeEach(async () => {
    edit = await anEditFromRelease1({ isTilted: true });
  });

  test('is straightened when it is cleaned', async () => {
    await setLook(edit, 'clean');

    expect(await savedQuestions(edit)).toMatchObject([{ photo: { look: 'clean', height: 1125 } }]);
  });

  test('is straightened when it is turned', async () => {
    const [page] = questionPages(edit.store);

    const { preview } = await viewPage(edit.app, edit.store, { ...page, quarterTurns: 2 }, 'clean');

    expect(preview.height).toBe(1125);
  });

  test('takes its covers along', async () => {
    await setLook(edit, 'clean');

    const [{ photo }] = await savedQuestions(edit);

    expect(photo.covers).toMatchObject([{ x: 0.5, y: expect.closeTo(0.1) }]);
  });

  test('takes an earlier crop along', async () => {
    mark(edit, ({ frames }) => ({ frames: [{ ...frames[0], region: TOP_RIGHT }] }));

    await setLook(edit, 'clean');

    expect(await savedQuestions(edit)).toMatchObject([
      { photo: { width: 600, height: expect.closeTo(562, -1) } },
    ]);
  });

  test('stays under the ink that was drawn on it', async () => {
    await seedAttempt(edit.app, edit.question, { hasInk: true });
    await setLook(edit, 'clean');

    await savedQuestions(edit);

    expect(await storedAttempts(edit.app)).toMatchObject([
      { ink: { photo: { path: edit.question.photo.path } } },
    ]);
  });

  test('stays as it was if Original is chosen again', async () => {
    await setLook(edit, 'clean');

    await setLook(edit, 'original');

    expect((await savedQuestions(edit))[0].photo).toEqual(edit.question.photo);
  });

  test('keeps a change to its covers if Original is chosen again', async () => {
    await setLook(edit, 'clean');
    mark(edit, () => ({ covers: [] }));

    await setLook(edit, 'original');

    expect(await savedQuestions(edit)).toMatchObject([{ photo: { covers: [] } }]);
  });
});
