import { countDraft } from '@/infrastructure/database/tables/drafts';
import { WHOLE_PAGES } from '@/shared/core/draft/draft';
import { newFrame } from '@/shared/core/draft/records';
import { aDraftOf, cell, openDraft, pictureAt, savedQuestions } from '@test/support/drafts';
import { aPage } from '@test/support/whole-pages';
import { saveSubject } from '../labels/save-labels';
import { changeFields } from './change-draft';
import { closeDraft } from './close-draft';
import { orderedQuestions } from './draft-store';
import { editPage, removeQuestion } from './edit-page';
import { labelsOf } from './question-labels';
import { changePage } from './whole-pages';

jest.useFakeTimers();

let draft;
let pageIds;

beforeEach(async () => {
  draft = await aDraftOf([aPage('one'), aPage('two'), aPage('three')], WHOLE_PAGES);
  pageIds = draft.store.state.getState().wholePageIds;
});

function mark(pageIndex, frames, covers = []) {
  const { app, store } = draft;
  editPage(app, store, pageIds[pageIndex], {
    ...store.pages.get(pageIds[pageIndex]),
    frames,
    covers,
  });
}

function removeFirstQuestion() {
  removeQuestion(draft.app, draft.store, draft.store.state.getState().questionIds[0]);
}

async function savedNames() {
  return (await savedQuestions(draft)).map(({ photo }) => pictureAt(draft.app, photo.path).name);
}

const labelsIn = (store) => orderedQuestions(store).map((question) => labelsOf(store, question));
const QUESTION = newFrame(cell(1, 3));
const PASSAGE = newFrame(cell(0, 0), 'passage');
const CONTINUATION = newFrame(cell(0, 0), 'continuation');

test('questions keep the order of the pages, whichever was marked first', async () => {
  mark(2, [QUESTION]);
  mark(0, [QUESTION]);

  expect(await savedNames()).toEqual(['one', 'three']);
});

test('a subject carries forward until it is changed', () => {
  for (const index of [0, 1, 2]) mark(index, [QUESTION]);

  changePage(draft.store, pageIds[0], { subject: 'Turkish' });
  changePage(draft.store, pageIds[2], { subject: 'Physics' });

  expect(labelsIn(draft.store).map(({ subject }) => subject)).toEqual([
    'Turkish',
    'Turkish',
    'Physics',
  ]);
});

test('the default topic stays with the default subject', () => {
  for (const index of [0, 1]) mark(index, [QUESTION]);
  changeFields(draft.store, { topic: 'Limits' });

  changePage(draft.store, pageIds[1], { subject: 'Physics' });

  expect(labelsIn(draft.store).map(({ topic }) => topic)).toEqual(['Limits', '']);
});

test('a page’s subject follows a rename while the draft waits', async () => {
  const { app, store } = draft;
  await saveSubject(app, null, 'Physics');
  mark(0, [QUESTION]);
  changePage(store, pageIds[0], { subject: 'Physics' });
  await closeDraft(app, store);

  await saveSubject(app, 1, 'Mechanics');

  expect(labelsIn(await openDraft(app))).toMatchObject([{ subject: 'Mechanics' }]);
});

test('pages without a question yet wait as pages', async () => {
  await closeDraft(draft.app, draft.store);

  expect(await countDraft(draft.app.database)).toEqual({ questionCount: 0, wholePageCount: 3 });
});

describe('a question that runs on to the next page', () => {
  beforeEach(() => {
    mark(1, [QUESTION]);
    mark(2, [CONTINUATION, QUESTION], [CONTINUATION.region]);
  });

  test('is stacked into one photo', async () => {
    expect(await savedNames()).toEqual(['two + three', 'three']);
  });

  test('has the covers of its second part on that part', async () => {
    expect((await savedQuestions(draft))[0].photo.covers).toEqual([
      { x: 0, y: 0.5, width: 1, height: 0.5 },
    ]);
  });

  test('takes its second part along when it is removed', async () => {
    removeFirstQuestion();

    expect(await savedNames()).toEqual(['three']);
  });

  test('does not leave its second part to another question when its frame is removed', async () => {
    mark(0, [QUESTION]);

    mark(1, []);

    expect(await savedNames()).toEqual(['one', 'three']);
  });
});

describe('a shared passage', () => {
  test('stays with the other question when one is removed', async () => {
    mark(0, [PASSAGE, newFrame(cell(0, 1)), QUESTION]);

    removeFirstQuestion();

    expect(await savedNames()).toEqual(['one + one']);
  });

  test('goes with its last question', async () => {
    mark(0, [PASSAGE, QUESTION]);
    mark(1, [QUESTION]);

    removeFirstQuestion();

    expect(await savedNames()).toEqual(['two']);
  });
});

test('a question that was joined to another can be made a question again', async () => {
  const setRole = (role) =>
    mark(
      1,
      draft.store.pages.get(pageIds[1]).frames.map((frame) => ({ ...frame, role })),
    );
  mark(0, [QUESTION]);
  mark(1, [QUESTION]);
  setRole('continuation');

  setRole('question');

  expect(await savedNames()).toEqual(['one', 'two']);
});

test('photos that are not whole pages are never joined', async () => {
  draft = await aDraftOf([aPage('one'), aPage('two')]);
  pageIds = draft.store.pages.all().map(({ id }) => id);

  mark(1, [CONTINUATION]);

  expect(await savedNames()).toEqual(['one', 'two']);
});
