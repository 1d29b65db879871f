import { replaceArchive } from '@/infrastructure/database/archive/replace-archive';
import { readWholeArchive } from '@/infrastructure/database/archive/whole-archive';
import { aDraftOf, openDraft, savedQuestions } from '@test/support/drafts';
import { deleteReason, saveReason, saveSubject } from '../labels/save-labels';
import { changeFields, changeQuestion } from './change-draft';
import { closeDraft } from './close-draft';

jest.useFakeTimers();

const SUBJECT_ID = 1;
const OWN_REASON_ID = 6;

let app;

// The first question has the reason as its own, and the second as the default.
beforeEach(async () => {
  const draft = await aDraftOf([{}, {}]);
  const { store } = draft;
  app = draft.app;
  await saveSubject(app, null, 'Math');
  await saveReason(app, null, 'Guessed');
  changeQuestion(store, store.state.getState().questionIds[0], { reasonId: OWN_REASON_ID });
  changeFields(store, { reasonId: OWN_REASON_ID });
  await closeDraft(app, store);
});

async function saved(field) {
  const questions = await savedQuestions({ app, store: await openDraft(app) });
  return questions.map((question) => question[field]);
}

test('a deleted reason is taken off a waiting draft', async () => {
  await deleteReason(app, OWN_REASON_ID);

  expect(await saved('errorReasonId')).toEqual([null, null]);
});

test('an imported reason with the same id does not become a waiting draft’s reason', async () => {
  const reasons = [{ id: OWN_REASON_ID, labelTr: 'Rushed', labelEn: 'Rushed' }];
  const imported = { ...(await readWholeArchive(app.database)), reasons };

  await app.database.write((sql) => replaceArchive(sql, imported));

  expect(await saved('errorReasonId')).toEqual([null, null]);
});

test('a renamed subject stays a waiting draft’s subject', async () => {
  await saveSubject(app, SUBJECT_ID, 'Algebra');

  expect(await saved('subjectId')).toEqual([SUBJECT_ID, SUBJECT_ID]);
});
