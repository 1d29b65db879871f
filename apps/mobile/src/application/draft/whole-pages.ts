import type { DraftPage } from '@/shared/core/draft/records';
import { removePhoto } from './change-draft';
import type { DraftState, DraftStore } from './draft-store';

/** `null` goes to the form. */
export function openWholePage(store: DraftStore, pageId: number | null): void {
  store.state.setState({ openPageId: pageId });
}

/** The page that shows in place of the form. Without a question there is no form to show. */
export function shownPageId({ openPageId, questionIds, wholePageIds }: DraftState): number | null {
  if (openPageId !== null || questionIds.length > 0) return openPageId;
  return wholePageIds[0] ?? null;
}

export function changePage(
  store: DraftStore,
  pageId: number,
  fields: Partial<Pick<DraftPage, 'subject' | 'pendingEdit'>>,
): void {
  store.pages.put({ ...store.pages.get(pageId), ...fields });
}

/** A whole page's subject carries forward until a later page has another. */
export function subjectOfPage(store: DraftStore, pageId: number): string | null {
  const { wholePageIds } = store.state.getState();
  const setOnId = wholePageIds
    .slice(0, wholePageIds.indexOf(pageId) + 1)
    .findLast((id) => store.pages.get(id).subject !== null);
  return setOnId === undefined ? null : store.pages.get(setOnId).subject;
}

/** For a page that could not be read, and so has no questions. The next page opens. */
export function removeWholePage(store: DraftStore, pageId: number): void {
  const page = store.pages.find(pageId);
  if (!page) return;

  store.state.setState(({ wholePageIds }) => ({
    openPageId: wholePageIds[wholePageIds.indexOf(pageId) + 1] ?? null,
    wholePageIds: wholePageIds.filter((id) => id !== pageId),
  }));
  if (page.previewPhotoId !== null) removePhoto(store, page.previewPhotoId);
  store.pages.remove(pageId);
}
