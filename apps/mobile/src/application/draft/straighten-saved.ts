/** Release 1 stored photos as they were taken. The first cleaning of such a photo straightens it too. */
import { shallow } from 'zustand/shallow';
import { partsOf, type DraftPage, type DraftPhoto } from '@/shared/core/draft/records';
import { moversBetween } from '@/shared/core/draft/rescan';
import { turning } from '@/shared/core/scan/transform';
import type { App } from '../app';
import type { DraftStore } from './draft-store';
import { scanPage } from './scan-photos';

/** Runs before a photo is prepared. A page that is level already stays the archive's own file. */
export async function straightenIfCleaned(
  app: App,
  store: DraftStore,
  photoId: number,
): Promise<void> {
  const photo = store.photos.find(photoId);
  if (photo?.status !== 'waiting' || photo.look === 'original') return;
  const page = store.pages.get(photo.pageId);
  const { saved, quarterTurns, scan, preview, frames, covers } = page;
  if (saved?.look !== 'original') return;

  const view = await scanPage(app, store, { ...page, saved: null }, photo.look).catch(
    (error: unknown) => {
      // Closing the draft stops the scan.
      if (!store.state.getState().isClosed) app.errorLog.record('straighten photo', error);
    },
  );
  if (!view || !store.photos.find(photoId)) return;
  if (shallow(view.scan.transform, turning(quarterTurns))) return;

  const { moveRegion, moveFrame } = moversBetween(scan, view.scan);
  const straight: DraftPage = {
    ...page,
    ...view,
    frames: frames.map(moveFrame),
    covers: covers.map(moveRegion),
    saved: null,
    unstraightened: { saved, quarterTurns, scan, preview, frames, covers },
  };
  store.pages.put(straight);
  store.photos.put({ ...photo, parts: partsOf(straight) });
}

/** Puts the page back as it was before cleaning, and returns the photo's parts on it. */
export function undoStraightening(store: DraftStore, photo: DraftPhoto): DraftPhoto['parts'] {
  const page = store.pages.get(photo.pageId);
  if (!page.unstraightened) return photo.parts;

  const restored = { ...page, ...page.unstraightened, unstraightened: null };
  store.pages.put(restored);
  return partsOf(restored);
}
