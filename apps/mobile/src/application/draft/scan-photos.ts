/** Every call that a draft makes to the scanner. Pictures move from the cache into the draft's folder. */
import type { ScannedPicture, ScanOptions } from '@/infrastructure/ports/scanner';
import { Cancellation } from '@/shared/core/async/job';
import type { Region } from '@/shared/core/canvas/geometry';
import { STORED_PHOTO_BOX } from '@/shared/core/canvas/photo-sizing';
import {
  isSavedPicture,
  isUncropped,
  type DraftPage,
  type DraftPhoto,
  type DraftPicture,
} from '@/shared/core/draft/records';
import { AS_TAKEN, type Look } from '@/shared/core/question';
import type { PageScan } from '@/shared/core/scan/page-scan';
import type { App } from '../app';
import { logAndExplain } from '../errors/failure';
import { discardFiles } from '../files/stored-files';
import { copyIntoDraft } from './draft-files';
import type { DraftStore } from './draft-store';
import { scannedParts } from './stored-photo';

/** Each takes about 7 MB on screen. */
const MAX_STRIPS = 8;

/** A page as it looks at one of its turns. */
export interface PageView {
  quarterTurns: number;
  scan: PageScan;
  preview: DraftPicture;
}

/** For the editor. It waits only for the page that is being prepared. */
export function viewPage(
  app: App,
  store: DraftStore,
  page: DraftPage,
  look: Look,
): Promise<PageView> {
  return store.decodeQueue(() => scanPage(app, store, page, look));
}

export interface PageStrip {
  region: Region;
  picture: DraftPicture;
}

/** For the editor: a page that is longer than a stored photo, in strips from top to bottom. */
export function viewStrips(
  app: App,
  store: DraftStore,
  { path, scan }: { path: string; scan: PageScan },
  look: Look,
): Promise<PageStrip[]> {
  const count = Math.min(MAX_STRIPS, Math.ceil(scan.size.height / STORED_PHOTO_BOX.height));
  const regionAt = (index: number): Region => ({
    x: 0,
    y: index / count,
    width: 1,
    height: 1 / count,
  });
  const regions = Array.from({ length: count }, (_, index) => regionAt(index));

  return store.decodeQueue(async () => {
    const scanned = await app.scanner.crop(app.files.uriOf(path), scan, regions, look);
    const pictures = await keepPictures(app, store, scanned);
    return pictures.map((picture, index) => ({ region: regionAt(index), picture }));
  });
}

export async function scanPage(
  app: App,
  store: DraftStore,
  page: DraftPage,
  look: Look,
): Promise<PageView> {
  const { quarterTurns } = page;
  const { scan, preview: scanned } = await app.scanner.scan(app.files.uriOf(page.path), {
    quarterTurns,
    look,
    content: contentOf(page),
    // Until it is turned, a saved photo's page must match its stored file.
    shouldStraighten: page.saved === null || quarterTurns !== 0,
  });
  const [preview] = await keepPictures(app, store, [scanned]);
  if (!preview) throw new Error('The page was not kept.');
  return { quarterTurns, scan, preview };
}

interface Prepared {
  /** Set if the page had to be scanned first. */
  view: PageView | null;
  photos: DraftPhoto[];
}

/**
 * Prepares photos of one page and one look. Each comes back ready or failed, and none comes back if
 * the draft was closed meanwhile.
 */
export async function preparePhotos(
  app: App,
  store: DraftStore,
  page: DraftPage,
  photos: DraftPhoto[],
): Promise<Prepared> {
  try {
    const [first] = photos;
    if (!first) return { view: null, photos };
    if (isSavedPicture(first, page))
      return { view: null, photos: [await cleanSavedPhoto(app, store, page, first)] };
    if (page.scan)
      return { view: null, photos: await cropPhotos(app, store, page, page.scan, photos) };

    const view = await scanPage(app, store, page, first.look);
    if (isUncropped(first))
      return { view, photos: [{ ...first, status: 'ready', picture: view.preview }] };
    return { view, photos: await cropPhotos(app, store, page, view.scan, photos) };
  } catch (error) {
    // Discarding the draft deletes the page that is being read.
    if (store.state.getState().isClosed) return { view: null, photos: [] };
    const { messageKey } = await logAndExplain(app, 'prepare photo', error, 'draft.unreadable');
    const problem = messageKey === 'failure.diskFull' ? 'diskFull' : 'unreadable';
    return { view: null, photos: photos.map((photo) => ({ ...photo, status: 'failed', problem })) };
  }
}

/** The uncleaned file stays the archive's own, so it is never compressed again. */
async function cleanSavedPhoto(
  app: App,
  store: DraftStore,
  page: DraftPage,
  photo: DraftPhoto,
): Promise<DraftPhoto> {
  const { look } = photo;
  const cleaned =
    look === 'original'
      ? null
      : await app.scanner.clean(app.files.uriOf(page.path), look, contentOf(page));
  const textHeight = page.preview?.textHeight ?? null;
  const [picture] = await keepPictures(
    app,
    store,
    cleaned ? [{ ...cleaned, look, originalUri: null, textHeight }] : [],
  );

  return picture
    ? { ...photo, status: 'ready', picture: { ...picture, originalPath: page.path } }
    : { ...photo, status: 'saved', picture: { ...AS_TAKEN, path: page.path } };
}

/** Several photos of one part each, which share a decoding of the page, or one photo of several parts. */
async function cropPhotos(
  app: App,
  store: DraftStore,
  page: DraftPage,
  scan: PageScan,
  photos: DraftPhoto[],
): Promise<DraftPhoto[]> {
  const [first] = photos;
  if (!first) return [];
  const frames = photos.flatMap(({ parts }) => parts.map(({ region }) => region));
  const scanned =
    first.parts.length > 1
      ? [await stackParts(app, store, first)]
      : await app.scanner.crop(app.files.uriOf(page.path), scan, frames, first.look);

  const pictures = await keepPictures(app, store, scanned);
  return photos.map((photo, index) => {
    const picture = pictures[index];
    if (!picture) throw new Error('A frame was not cropped.');
    return { ...photo, status: 'ready', picture };
  });
}

function stackParts(app: App, store: DraftStore, photo: DraftPhoto): Promise<ScannedPicture> {
  const parts = scannedParts(store, photo).map(({ page, ...part }) => ({
    ...part,
    uri: app.files.uriOf(page.path),
  }));
  return app.scanner.stack(parts, photo.look);
}

async function keepPictures(
  app: App,
  store: DraftStore,
  scanned: ScannedPicture[],
): Promise<DraftPicture[]> {
  const keep = (uri: string): Promise<string> => copyIntoDraft(app, store.kind, 'prepared', uri);
  try {
    if (store.state.getState().isClosed) throw new Cancellation();
    const pictures: DraftPicture[] = [];
    for (const { uri, originalUri, ...picture } of scanned) {
      pictures.push({
        ...picture,
        path: await keep(uri),
        originalPath: originalUri && (await keep(originalUri)),
      });
    }
    return pictures;
  } finally {
    await discardFiles(
      app,
      scanned.flatMap(({ uri, originalUri }) => (originalUri ? [uri, originalUri] : uri)),
    );
  }
}

function contentOf({ role }: DraftPage): ScanOptions['content'] {
  return role === 'solution' ? 'solution' : 'question';
}
