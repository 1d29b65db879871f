import { logAs } from '@/infrastructure/ports/error-log';
import type { Picture } from '@/infrastructure/ports/photos';
import { newDraftPhoto, type DraftPage, type DraftPhoto } from '@/shared/core/draft';
import type { App } from '../app';
import { logAndExplain } from '../errors/failure';
import { discardFiles } from '../files/stored-files';
import { copyIntoDraft } from './draft-files';
import type { DraftStore } from './draft-store';

/** A photo that runs the phone out of memory would otherwise kill the app whenever the form opens. */
const MAX_DECODES_STARTED = 3;

/**
 * Crops photos from their page, which is decoded once. Each comes back ready or failed, and none
 * comes back if the draft was closed meanwhile.
 */
export async function cropPhotos(
  app: App,
  store: DraftStore,
  page: DraftPage,
  photos: DraftPhoto[],
): Promise<DraftPhoto[]> {
  let pictures: Picture[] = [];
  try {
    const frames = photos.map(({ frame }) => frame);
    pictures = await app.photoProcessor.crop(app.files.uriOf(page.path), page.quarterTurns, frames);
    if (store.state.getState().isClosed) return [];

    const ready: DraftPhoto[] = [];
    for (const [index, photo] of photos.entries()) {
      const picture = pictures[index];
      if (!picture) throw new Error('A frame was not cropped.');
      const { uri, ...size } = picture;
      const path = await copyIntoDraft(app, store.kind, 'prepared', uri);
      ready.push({ ...photo, status: 'ready', picture: { path, ...size } });
    }
    return ready;
  } catch (error) {
    // Discarding the draft deletes the page that is being read.
    if (store.state.getState().isClosed) return [];
    const { messageKey } = await logAndExplain(app, 'prepare photo', error, 'draft.unreadable');
    const problem = messageKey === 'failure.diskFull' ? 'diskFull' : 'unreadable';
    return photos.map((photo) => ({ ...photo, status: 'failed', problem }));
  } finally {
    await discardFiles(
      app,
      pictures.map(({ uri }) => uri),
    );
  }
}

/** A page is first prepared whole, and that picture stays as its preview. */
export function putPreparedPhoto(store: DraftStore, photo: DraftPhoto): void {
  const page = store.pages.get(photo.pageId);
  store.photos.put(photo);
  if (photo.status === 'ready' && !page.preview)
    store.pages.put({ ...page, preview: photo.picture });
  if (photo.status === 'failed') {
    store.state.setState(({ failedPhotoIds }) => ({
      failedPhotoIds: [...failedPhotoIds, photo.id],
    }));
  }
}

/** Puts waiting photos into the draft, and prepares them in the background. */
export function queuePhotos(app: App, store: DraftStore, photos: DraftPhoto[]): void {
  const idsByPage = new Map<number, number[]>();
  for (const photo of photos) {
    store.photos.put(photo);
    idsByPage.set(photo.pageId, [...(idsByPage.get(photo.pageId) ?? []), photo.id]);
  }
  const { waitingCount } = store.state.getState();
  store.waitingGroups.push(...idsByPage.values());
  store.state.setState({ waitingCount: waitingCount + photos.length });
  if (waitingCount === 0)
    prepareWaitingPhotos(app, store).catch(logAs(app.errorLog, 'prepare photos'));
}

export function retryPhoto(app: App, store: DraftStore, { id, pageId, frame }: DraftPhoto): void {
  if (!store.state.getState().failedPhotoIds.includes(id)) return;
  clearFailure(store, id);
  queuePhotos(app, store, [newDraftPhoto(id, pageId, frame)]);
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
  const ids = store.waitingGroups.shift() ?? [];
  for (const id of ids) countDecode(store, id);
  await store.writer.flush().catch(logAs(app.errorLog, 'store draft'));

  // A photo may be removed at any time. One that is given another frame also gets another id.
  const photos = ids.map(store.photos.find).filter((photo) => photo?.status === 'waiting');
  const [first] = photos;
  const prepared = first ? await cropPhotos(app, store, store.pages.get(first.pageId), photos) : [];

  for (const photo of prepared) {
    if (store.photos.find(photo.id)) putPreparedPhoto(store, photo);
  }
  store.state.setState(({ waitingCount }) => ({ waitingCount: waitingCount - ids.length }));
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
