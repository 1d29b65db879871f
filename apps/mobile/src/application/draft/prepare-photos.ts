import { logAs } from '@/infrastructure/ports/error-log';
import { newDraftPhoto, type DraftPhoto } from '@/shared/core/draft/records';
import type { App } from '../app';
import type { DraftStore } from './draft-store';
import { preparePhotos } from './scan-photos';
import { straightenIfCleaned } from './straighten-saved';

/** A photo that runs the phone out of memory would otherwise kill the app whenever the form opens. */
const MAX_DECODES_STARTED = 3;

function putPreparedPhoto(store: DraftStore, photo: DraftPhoto): void {
  store.photos.put(photo);
  if (photo.status === 'failed') {
    store.state.setState(({ failedPhotoIds }) => ({
      failedPhotoIds: [...failedPhotoIds, photo.id],
    }));
  }
}

/** Prepares those of the draft's photos that are waiting, in the background. */
export function queuePhotos(app: App, store: DraftStore, photos: DraftPhoto[]): void {
  const waiting = photos.filter(({ status }) => status === 'waiting');
  const groups = new Map<string, number[]>();
  for (const { id, pageId, parts, look } of waiting) {
    const key = parts.length > 1 ? `stack ${id}` : `page ${pageId} ${look}`;
    groups.set(key, [...(groups.get(key) ?? []), id]);
  }
  const { waitingCount } = store.state.getState();
  store.waitingGroups.push(...groups.values());
  store.state.setState({ waitingCount: waitingCount + waiting.length });
  if (waitingCount === 0)
    prepareWaitingPhotos(app, store).catch(logAs(app.errorLog, 'prepare photos'));
}

export function retryPhoto(app: App, store: DraftStore, failed: DraftPhoto): void {
  if (!store.state.getState().failedPhotoIds.includes(failed.id)) return;
  const photo = newDraftPhoto(failed.id, failed);
  clearFailure(store, photo.id);
  store.photos.put(photo);
  queuePhotos(app, store, [photo]);
}

export function clearFailure(store: DraftStore, photoId: number): void {
  store.state.setState(({ failedPhotoIds }) => ({
    failedPhotoIds: failedPhotoIds.filter((id) => id !== photoId),
  }));
}

/**
 * Resolves once no photo is waiting. Pages join the decode queue one by one, so a replacement photo
 * waits only for the current page.
 */
export async function prepareWaitingPhotos(app: App, store: DraftStore): Promise<void> {
  while (store.state.getState().waitingCount > 0 && !store.state.getState().isClosed) {
    await store.decodeQueue(() => prepareNextPage(app, store));
  }
}

async function prepareNextPage(app: App, store: DraftStore): Promise<void> {
  const ids = takeNextGroup(store);
  for (const id of ids) countDecode(store, id);
  await store.writer.flush().catch(logAs(app.errorLog, 'store draft'));
  for (const id of ids) await straightenIfCleaned(app, store, id);

  // A photo may be removed at any time. One that is given another frame also gets another id.
  const photos = ids.map(store.photos.find).filter((photo) => photo?.status === 'waiting');
  const [first] = photos;
  if (first && !store.state.getState().isClosed) {
    const prepared = await preparePhotos(app, store, store.pages.get(first.pageId), photos);
    const stillWanted = prepared.photos.filter(({ id }) => store.photos.find(id));
    if (prepared.view && stillWanted.length > 0)
      store.pages.put({ ...store.pages.get(first.pageId), ...prepared.view });
    for (const photo of stillWanted) putPreparedPhoto(store, photo);
  }
  store.state.setState(({ waitingCount }) => ({ waitingCount: waitingCount - ids.length }));
}

/** What the student is looking at goes first. */
function takeNextGroup(store: DraftStore): number[] {
  const shownId = shownPhotoId(store);
  const index = store.waitingGroups.findIndex((ids) => ids.some((id) => id === shownId));
  return store.waitingGroups.splice(Math.max(0, index), 1).flat();
}

function shownPhotoId(store: DraftStore): number | null {
  const { openPageId, openQuestionId } = store.state.getState();
  if (openPageId !== null) return store.pages.get(openPageId).previewPhotoId;
  return openQuestionId === null ? null : store.questions.get(openQuestionId).photoId;
}

function countDecode(store: DraftStore, photoId: number): void {
  const photo = store.photos.find(photoId);
  if (photo?.status !== 'waiting') return;

  if (photo.decodesStarted < MAX_DECODES_STARTED) {
    store.photos.put({ ...photo, decodesStarted: photo.decodesStarted + 1 });
  } else {
    putPreparedPhoto(store, { ...photo, status: 'failed', problem: 'unreadable' });
  }
}
