import { orderedQuestions, type DraftStore } from '@/application/draft/draft-store';
import type { Translate } from '@/shared/i18n/translate';

const MAX_NAMES = 3;

/** Names the first few of these photos: each by its file, or else by its number. */
export function namePhotos(store: DraftStore, photoIds: number[], t: Translate): string {
  function namePhoto(id: number): string {
    const page = store.pages.get(store.photos.get(id).pageId);
    if (page.fileName !== null) return page.fileName;
    if (page.previewPhotoId === id)
      return t('pages.page', { number: store.state.getState().wholePageIds.indexOf(page.id) + 1 });
    const index = orderedQuestions(store).findIndex(({ photoId }) => photoId === id);
    return t('draft.question', { number: index + 1 });
  }

  const names = photoIds.slice(0, MAX_NAMES).map(namePhoto).join(', ');
  const count = photoIds.length - MAX_NAMES;
  return count > 0 ? t('draft.andMore', { names, count }) : names;
}
