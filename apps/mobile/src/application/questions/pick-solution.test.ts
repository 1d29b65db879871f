import { NEW_QUESTIONS } from '@/shared/core/draft/draft';
import { seedQuestion } from '@test/support/archive';
import { aDraftOf } from '@test/support/drafts';
import { anApp } from '@test/support/launch';
import { findInterruptedDraft } from '../draft/open-draft';
import { pickSolution, takeInterruptedSolution } from './pick-solution';

/** Resolves once the picker is open. The picker never answers. */
function leavePickerOpen(app, { id }) {
  return new Promise((onOpen) => {
    void pickSolution(app, id, () => new Promise(() => onOpen()));
  });
}

test('a pick that has ended is not taken for an interrupted one', async () => {
  const app = await anApp();

  await pickSolution(app, (await seedQuestion(app)).id, app.photoPicker.shoot);

  expect(await takeInterruptedSolution(app)).toBeNull();
});

test('an interrupted pick is given once', async () => {
  const app = await anApp();
  await leavePickerOpen(app, await seedQuestion(app));

  const ids = [await takeInterruptedSolution(app), await takeInterruptedSolution(app)];

  expect(ids).toEqual([1, null]);
});

test('the form stops waiting for an earlier pick of its own', async () => {
  const { app, store } = await aDraftOf([{}]);
  store.state.setState({ pickTarget: NEW_QUESTIONS });
  await store.writer.flush();

  await leavePickerOpen(app, await seedQuestion(app));

  expect(await findInterruptedDraft(app.database)).toBeNull();
});
