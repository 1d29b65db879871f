import { WHOLE_PHOTO, type Region } from '@/shared/core/canvas/geometry';
import { coversWithin } from '@/shared/core/canvas/regions';
import type { DraftPage, DraftPhoto } from '@/shared/core/draft/records';
import type { QuestionPhoto } from '@/shared/core/question';
import {
  coversInStack,
  layOutStack,
  MIN_LEGIBLE_TEXT_HEIGHT,
  type PagePart,
} from '@/shared/core/scan/stack-layout';
import type { DraftStore } from './draft-store';

/** A question's photo as it will be stored, or `null` if it has not been prepared. */
export function questionPhotoOf(store: DraftStore, photo: DraftPhoto): QuestionPhoto | null {
  if (photo.status === 'ready') return { ...photo.picture, covers: coversOf(store, photo) };
  const { preview, covers } = store.pages.get(photo.pageId);
  return photo.status === 'saved' && preview ? { ...preview, ...photo.picture, covers } : null;
}

/** Whether stacking has left the print too small to read. */
export function isIllegible(photo: DraftPhoto): boolean {
  if (photo.status !== 'ready' || photo.parts.length === 1) return false;
  return (photo.picture.textHeight ?? Infinity) < MIN_LEGIBLE_TEXT_HEIGHT;
}

/** For a photo whose pages have been scanned, as every page with a frame drawn on it has. */
export function scannedParts(
  store: DraftStore,
  { parts }: DraftPhoto,
): (PagePart & { page: DraftPage })[] {
  return parts.map(({ pageId, region }) => {
    const page = store.pages.get(pageId);
    if (!page.scan) throw new Error('The page has not been scanned.');
    return { page, scan: page.scan, frame: region };
  });
}

function coversOf(store: DraftStore, photo: DraftPhoto): Region[] {
  const [first, second] = photo.parts;
  if (first && !second) return coversWithin(first.region, store.pages.get(first.pageId).covers);

  const parts = scannedParts(store, photo);
  const { places } = layOutStack(parts);
  return parts.flatMap(({ frame, page }, index) =>
    coversInStack(frame, places[index] ?? WHOLE_PHOTO, page.covers),
  );
}
