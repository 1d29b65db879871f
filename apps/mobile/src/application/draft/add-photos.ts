import type { OriginalPhoto } from '@/infrastructure/ports/photos';
import type { PhotoTarget } from '@/shared/core/draft/draft';
import {
  framedWhole,
  newDraftPage,
  newDraftPhoto,
  newDraftQuestion,
  uncroppedRecipe,
  type DraftPage,
  type DraftPhoto,
  type DraftQuestion,
} from '@/shared/core/draft/records';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { discardFiles, removeFiles } from '../files/stored-files';
import {
  batchFull,
  changeQuestion,
  removePhoto,
  removeSolution,
  roomLeft,
  setQuestionIds,
} from './change-draft';
import { copyIntoDraft } from './draft-files';
import type { DraftStore } from './draft-store';
import { framesOnlyOf, removeFrames } from './edit-page';
import { queuePhotos } from './prepare-photos';
import { preparePhotos } from './scan-photos';
import { shownPageId } from './whole-pages';

type Slot = Extract<PhotoTarget, { questionId: number }>;

/** Resolves with whether any photo was picked. */
export async function pickDraftPhotos(
  app: App,
  store: DraftStore,
  target: PhotoTarget,
): Promise<boolean> {
  if (pickLimit(store, target) < 1) throw batchFull();
  const originals = await openPicker(app, store, target);
  await addDraftPhotos(app, store, target, originals);
  return originals.length > 0;
}

function pickLimit(store: DraftStore, target: PhotoTarget): number {
  return 'questionId' in target ? 1 : roomLeft(store);
}

async function openPicker(
  app: App,
  store: DraftStore,
  target: PhotoTarget,
): Promise<OriginalPhoto[]> {
  try {
    store.state.setState({ pickTarget: target });
    await store.writer.flush();
    return await app.photoPicker.pick(pickLimit(store, target));
  } finally {
    store.state.setState({ pickTarget: null });
  }
}

/** Moves originals from the cache into the draft. */
export async function addDraftPhotos(
  app: App,
  store: DraftStore,
  target: PhotoTarget,
  originals: OriginalPhoto[],
): Promise<void> {
  const [first] = originals;
  if (!first) return;

  store.state.setState(({ addingCount }) => ({ addingCount: addingCount + 1 }));
  try {
    if ('questionId' in target) await fillSlot(app, store, target, first);
    else await addPages(app, store, target.slot === 'new' ? 'question' : 'wholePage', originals);
  } finally {
    store.state.setState(({ addingCount }) => ({ addingCount: addingCount - 1 }));
    await discardFiles(
      app,
      originals.map(({ uri }) => uri),
    );
  }
}

/** Each page joins the draft as soon as it is copied. Scanning would slow the copying, so it comes after. */
async function addPages(
  app: App,
  store: DraftStore,
  role: DraftPage['role'],
  originals: OriginalPhoto[],
): Promise<void> {
  if (originals.length > roomLeft(store)) throw batchFull();
  const photos: DraftPhoto[] = [];
  try {
    for (const original of originals) {
      const page = await copyAsPage(app, store, role, original);
      if (store.state.getState().isClosed) {
        await removeFiles(app, [page.path]);
        return;
      }

      const photo = newDraftPhoto(
        store.newId(),
        uncroppedRecipe(page.id, store.state.getState().look),
      );
      photos.push(photo);
      store.photos.put(photo);
      if (role === 'wholePage') addWholePage(store, page, photo.id);
      else addQuestion(store, page, photo.id);
    }
  } finally {
    queuePhotos(app, store, photos);
  }
}

function addWholePage(store: DraftStore, page: DraftPage, previewPhotoId: number): void {
  store.pages.put({ ...page, previewPhotoId });
  store.state.setState((state) => ({
    wholePageIds: [...state.wholePageIds, page.id],
    openPageId: shownPageId(state) ?? page.id,
  }));
}

function addQuestion(store: DraftStore, page: DraftPage, photoId: number): void {
  const question = newDraftQuestion(store.newId(), photoId);
  store.pages.put(framedWhole(page, question.id));
  store.questions.put(question);
  setQuestionIds(store, [...store.state.getState().questionIds, question.id]);
}

/** The new photo is read first, so that a bad file leaves the slot as it was. */
async function fillSlot(
  app: App,
  store: DraftStore,
  { slot, questionId }: Slot,
  original: OriginalPhoto,
): Promise<void> {
  const page = await copyAsPage(app, store, slot === 'photo' ? 'question' : 'solution', original);
  const look = slot === 'photo' ? store.state.getState().look : 'clean';
  const whole = newDraftPhoto(store.newId(), uncroppedRecipe(page.id, look));
  const { view, photos } = await store.decodeQueue(() => preparePhotos(app, store, page, [whole]));
  const [photo] = photos;
  const question = store.questions.find(questionId);
  if (!photo || !question) return;
  if (photo.status === 'failed') {
    throw photo.problem === 'diskFull' ? new Failure('failure.diskFull') : unreadable(original);
  }

  store.photos.put(photo);
  if (slot === 'photo') setPhoto(store, question, { ...page, ...view }, photo.id);
  else setSolution(store, question, { ...page, ...view }, photo.id);
}

function setPhoto(
  store: DraftStore,
  question: DraftQuestion,
  page: DraftPage,
  photoId: number,
): void {
  const { position } = store.pages.get(store.photos.get(question.photoId).pageId);
  removeFrames(store, framesOnlyOf(store, question.id));
  store.pages.put(framedWhole({ ...page, position }, question.id));
  changeQuestion(store, question.id, { photoId });
  removePhoto(store, question.photoId);
}

function setSolution(
  store: DraftStore,
  question: DraftQuestion,
  page: DraftPage,
  solutionId: number,
): void {
  removeSolution(store, question.id);
  store.pages.put(framedWhole(page, null));
  changeQuestion(store, question.id, { solutionId });
}

function unreadable({ fileName }: OriginalPhoto): Failure {
  if (fileName === null) return new Failure('draft.photoNotRead');
  return new Failure('draft.fileNotRead', { values: { name: fileName } });
}

async function copyAsPage(
  app: App,
  store: DraftStore,
  role: DraftPage['role'],
  { uri, fileName }: OriginalPhoto,
): Promise<DraftPage> {
  const path = await copyIntoDraft(app, store.kind, 'original', uri);
  return { ...newDraftPage(store.newId(), role, path), fileName };
}
