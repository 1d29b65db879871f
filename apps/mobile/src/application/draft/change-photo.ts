import { shallow } from 'zustand/shallow';
import {
  isSavedPicture,
  isUncropped,
  newDraftPhoto,
  type DraftPhoto,
  type PhotoRecipe,
} from '@/shared/core/draft/records';
import { AS_TAKEN, type Look } from '@/shared/core/question';
import type { App } from '../app';
import { changeFields, changeQuestion, removePhoto } from './change-draft';
import type { DraftStore } from './draft-store';
import { queuePhotos } from './prepare-photos';
import { undoStraightening } from './straighten-saved';

export type PhotoSlot = 'photoId' | 'solutionId';

/** A photo that needs no work comes back prepared. Any other is waiting, for `queuePhotos`. */
export function photoFrom(store: DraftStore, recipe: PhotoRecipe): DraftPhoto {
  const photo = newDraftPhoto(store.newId(), recipe);
  const page = store.pages.get(recipe.pageId);
  if (page.saved && isSavedPicture(recipe, page)) {
    if (recipe.look === page.saved.look) return { ...photo, status: 'saved', picture: page.saved };
    if (recipe.look === 'original')
      return { ...photo, status: 'saved', picture: { ...AS_TAKEN, path: page.path } };
  } else if (isUncropped(recipe) && page.preview?.look === recipe.look) {
    return { ...photo, status: 'ready', picture: page.preview };
  }
  return photo;
}

/** Gives a question another photo, which the caller queues. Nothing changes if it would be the same. */
export function remakePhoto(
  store: DraftStore,
  questionId: number,
  slot: PhotoSlot,
  changes: Partial<PhotoRecipe>,
): DraftPhoto[] {
  const oldId = store.questions.get(questionId)[slot];
  if (oldId === null) return [];
  const old = store.photos.get(oldId);
  const recipe = { ...old, ...changes };
  if (isSameRecipe(old, recipe)) return [];

  const photo = photoFrom(store, recipe);
  store.photos.put(photo);
  changeQuestion(store, questionId, { [slot]: photo.id });
  removePhoto(store, oldId);
  return [photo];
}

export function changeLook(
  app: App,
  store: DraftStore,
  questionId: number,
  slot: PhotoSlot,
  look: Look,
): void {
  const photoId = store.questions.get(questionId)[slot];
  if (photoId === null) return;
  const photo = store.photos.get(photoId);
  const parts = look === 'original' ? undoStraightening(store, photo) : photo.parts;
  queuePhotos(app, store, remakePhoto(store, questionId, slot, { look, parts }));
}

/** Also for the questions that are added later. Solution photos keep their own look. */
export function changeEveryLook(app: App, store: DraftStore, look: Look): void {
  const { questionIds } = store.state.getState();
  changeFields(store, { look });
  queuePhotos(
    app,
    store,
    questionIds.flatMap((id) => remakePhoto(store, id, 'photoId', { look })),
  );
}

function isSameRecipe(one: PhotoRecipe, other: PhotoRecipe): boolean {
  const numbersOf = ({ parts }: PhotoRecipe): number[] =>
    parts.flatMap(({ pageId, quarterTurns, region }) => [
      pageId,
      quarterTurns,
      region.x,
      region.y,
      region.width,
      region.height,
    ]);
  return one.look === other.look && shallow(numbersOf(one), numbersOf(other));
}
