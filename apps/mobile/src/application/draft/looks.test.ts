import { referencedPaths, seedAttempt, seedQuestion, storedAttempts } from '@test/support/archive';
import { aDraftOf, cell, openDraft, pictureAt, savedQuestions } from '@test/support/drafts';
import { anApp } from '@test/support/launch';
import { changeEveryLook, changeLook } from './change-photo';

jest.useFakeTimers();

function setLook({ app, store }, look, slot = 'photoId') {
  changeLook(app, store, store.state.getState().questionIds[0], slot, look);
}

describe('a new photo', () => {
  test('is stored cleaned, beside its uncleaned picture', async () => {
    const draft = await aDraftOf([{}]);

    const [{ photo }] = await savedQuestions(draft);

    expect([photo.path, photo.originalPath].map((path) => pictureAt(draft.app, path).look)).toEqual(
      ['clean', undefined],
    );
  });

  test('records its text height at the stored size', async () => {
    const draft = await aDraftOf([{ width: 3200, height: 2400, textHeight: 60 }]);

    expect(await savedQuestions(draft)).toMatchObject([{ photo: { textHeight: 30 } }]);
  });

  test('left as Original is stored once', async () => {
    const draft = await aDraftOf([{}]);
    setLook(draft, 'original');

    const [{ photo }] = await savedQuestions(draft);

    expect(draft.app.files.paths()).toEqual([photo.path]);
  });

  test('takes the look of the batch, unless it is a screenshot', async () => {
    const draft = await aDraftOf([{}, { kind: 'screenshot' }, {}]);

    changeEveryLook(draft.app, draft.store, 'noMarks');

    expect((await savedQuestions(draft)).map(({ photo }) => photo.look)).toEqual([
      'noMarks',
      'original',
      'noMarks',
    ]);
  });
});

describe('editing a saved question', () => {
  async function anEdit(look) {
    const app = await anApp();
    const question = await seedQuestion(app, {
      look,
      covers: [cell(0, 0)],
      textHeight: 28,
      hasSolution: true,
      source: 'Mock 3',
      note: 'Units!\nAgain.',
    });
    return { app, question, store: await openDraft(app, question.id) };
  }

  test('keeps everything that was not changed', async () => {
    const edit = await anEdit('noMarks');

    expect(await savedQuestions(edit)).toEqual([
      { ...edit.question, updatedAt: expect.any(String) },
    ]);
  });

  test('makes another look from the same uncleaned file', async () => {
    const edit = await anEdit('clean');
    setLook(edit, 'noMarks');

    const [{ photo }] = await savedQuestions(edit);

    expect(photo).toEqual({ ...edit.question.photo, look: 'noMarks', path: expect.any(String) });
    expect(pictureAt(edit.app, photo.path)).toMatchObject({
      name: photo.originalPath,
      look: 'noMarks',
    });
  });

  test('keeps a photo from release 1 as the original when it is cleaned', async () => {
    const edit = await anEdit('original');

    setLook(edit, 'clean', 'solutionId');

    expect(await savedQuestions(edit)).toMatchObject([
      { solutionPhoto: { look: 'clean', originalPath: edit.question.solutionPhoto.path } },
    ]);
  });

  test('deletes the cleaned file on going back to Original', async () => {
    const edit = await anEdit('clean');
    setLook(edit, 'original');

    const [{ photo }] = await savedQuestions(edit);

    expect(photo.path).toBe(edit.question.photo.originalPath);
    expect(edit.app.files.paths()).toEqual(await referencedPaths(edit.app));
  });

  test('keeps the stored files if the first look is chosen again', async () => {
    const edit = await anEdit('clean');
    setLook(edit, 'noMarks');

    setLook(edit, 'clean');

    expect(await savedQuestions(edit)).toMatchObject([{ photo: edit.question.photo }]);
  });

  test('leaves saved ink on the question’s own photo through a change of look', async () => {
    const edit = await anEdit('original');
    await seedAttempt(edit.app, edit.question, { hasInk: true });
    setLook(edit, 'clean');

    await savedQuestions(edit);

    expect(await storedAttempts(edit.app)).toMatchObject([{ ink: { photo: null } }]);
  });
});
