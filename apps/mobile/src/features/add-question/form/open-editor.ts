import { router } from 'expo-router';
import type { DraftStore } from '@/application/draft/draft-store';
import type { DraftQuestion } from '@/shared/core/draft';

/** Does nothing until the question's page has been read. */
export function openEditor(store: DraftStore, { id, photoId }: DraftQuestion): void {
  const page = store.pages.get(store.photos.get(photoId).pageId);
  if (page.preview) router.navigate({ pathname: '/draft/editor', params: { questionId: id } });
}
