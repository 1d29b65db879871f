import { Failure } from '@/application/errors/failure';
import {
  MAX_DRAFT_QUESTIONS,
  newPhoto,
  type DraftItem,
  type DraftPhoto,
  type PhotoEdit,
  type PhotoTarget,
} from './draft';

export function withItemChanged(
  items: DraftItem[],
  key: number,
  fields: Partial<DraftItem>,
): DraftItem[] {
  return items.map((item) => (item.key === key ? { ...item, ...fields } : item));
}

export function withPhotosAdded(
  items: DraftItem[],
  target: PhotoTarget,
  uris: string[],
): DraftItem[] {
  const photos = uris.map(newPhoto);
  if (target.slot !== 'new')
    return withItemChanged(items, target.item, { [target.slot]: photos[0] });

  requireRoom(items, photos.length);
  const firstKey = unusedKey(items);
  return [...items, ...photos.map((photo, index) => newItem(firstKey + index, photo))];
}

/** The first edit changes the item itself. Each further one becomes a new question behind it. */
export function withPhotoEdited(items: DraftItem[], key: number, edits: PhotoEdit[]): DraftItem[] {
  requireRoom(items, edits.length - 1);
  const firstKey = unusedKey(items);

  return items.flatMap((item) => {
    if (item.key !== key) return item;
    return edits.map((edit, index) => {
      const photo = edited(item.photo, edit);
      return index === 0 ? { ...item, photo } : newItem(firstKey + index, photo);
    });
  });
}

/** Replaces photos wherever they still are. One that was edited or removed meanwhile is passed over. */
export function withPhotosReplaced(
  items: DraftItem[],
  replacements: Map<DraftPhoto, DraftPhoto>,
): DraftItem[] {
  return items.map((item) => {
    const photo = replacements.get(item.photo) ?? item.photo;
    const solution = item.solution && (replacements.get(item.solution) ?? item.solution);
    return photo === item.photo && solution === item.solution ? item : { ...item, photo, solution };
  });
}

export function requireRoom(items: DraftItem[], count: number): void {
  if (items.length + count > MAX_DRAFT_QUESTIONS) {
    throw new Failure('draft.batchFull', { values: { limit: MAX_DRAFT_QUESTIONS } });
  }
}

function edited(photo: DraftPhoto, edit: PhotoEdit): DraftPhoto {
  const isSameCrop =
    edit.quarterTurns === photo.edit.quarterTurns && edit.frame === photo.edit.frame;
  return isSameCrop || photo.savedPath ? { ...photo, edit } : { ...photo, edit, picture: null };
}

function newItem(key: number, photo: DraftPhoto): DraftItem {
  return { key, photo, solution: null, answer: '', reasonId: 'shared' };
}

function unusedKey(items: DraftItem[]): number {
  return Math.max(0, ...items.map(({ key }) => key)) + 1;
}
