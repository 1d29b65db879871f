import type { OriginalPhoto } from '@/infrastructure/ports/photos';
import {
  newDraftPage,
  newDraftPhoto,
  newDraftQuestion,
  type DraftPage,
  type PhotoTarget,
} from '@/shared/core/draft';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { discardFiles } from '../files/stored-files';
import { changeFields, changeQuestion, removePhoto, requireRoom, roomLeft } from './change-draft';
import { copyIntoDraft } from './draft-files';
import type { DraftStore } from './draft-store';
import { cropPhotos, putPreparedPhoto, queuePhotos } from './prepare-photos';

type Slot = Exclude<PhotoTarget, { slot: 'new' }>;

/** Resolves with whether any photo was picked. */
export async function pickDraftPhotos(
  app: App,
  store: DraftStore,
  target: PhotoTarget,
): Promise<boolean> {
  if (target.slot === 'new') requireRoom(store, 1);
  const originals = await openPicker(app, store, target);
  await addDraftPhotos(app, store, target, originals);
  return originals.length > 0;
}

async function openPicker(
  app: App,
  store: DraftStore,
  target: PhotoTarget,
): Promise<OriginalPhoto[]> {
  try {
    store.state.setState({ pickTarget: target });
    await store.writer.flush();
    return await app.photoPicker.pick(target.slot === 'new' ? roomLeft(store) : 1);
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
    if (target.slot === 'new') await addAsQuestions(app, store, originals);
    else await fillSlot(app, store, target, first);
  } finally {
    store.state.setState(({ addingCount }) => ({ addingCount: addingCount - 1 }));
    await discardFiles(
      app,
      originals.map(({ uri }) => uri),
    );
  }
}

async function addAsQuestions(
  app: App,
  store: DraftStore,
  originals: OriginalPhoto[],
): Promise<void> {
  requireRoom(store, originals.length);
  const pages: DraftPage[] = [];
  for (const original of originals) pages.push(await copyAsPage(app, store, original));

  const photos = pages.map((page) => newDraftPhoto(store.newId(), page.id));
  const questions = photos.map((photo) => newDraftQuestion(store.newId(), photo.id));
  pages.forEach(store.pages.put);
  queuePhotos(app, store, photos);
  questions.forEach(store.questions.put);
  const { questionIds } = store.state.getState();
  changeFields(store, { questionIds: [...questionIds, ...questions.map(({ id }) => id)] });
}

/** The new photo is read first, so that a bad file leaves the slot as it was. */
async function fillSlot(
  app: App,
  store: DraftStore,
  { slot, questionId }: Slot,
  original: OriginalPhoto,
): Promise<void> {
  const page = await copyAsPage(app, store, original);
  const whole = newDraftPhoto(store.newId(), page.id);
  const [photo] = await store.decodeQueue(() => cropPhotos(app, store, page, [whole]));
  const question = store.questions.find(questionId);
  if (!photo || !question) return;
  if (photo.status === 'failed') {
    throw photo.problem === 'diskFull' ? new Failure('failure.diskFull') : unreadable(original);
  }

  const field = slot === 'photo' ? 'photoId' : 'solutionId';
  const replacedId = question[field];
  store.pages.put(page);
  putPreparedPhoto(store, photo);
  changeQuestion(store, questionId, { [field]: photo.id });
  if (replacedId !== null) removePhoto(store, replacedId);
}

function unreadable({ fileName }: OriginalPhoto): Failure {
  if (fileName === null) return new Failure('draft.photoNotRead');
  return new Failure('draft.fileNotRead', { values: { name: fileName } });
}

async function copyAsPage(
  app: App,
  store: DraftStore,
  { uri, fileName }: OriginalPhoto,
): Promise<DraftPage> {
  const path = await copyIntoDraft(app, store.kind, 'original', uri);
  return { ...newDraftPage(store.newId(), path), fileName };
}
