import { router } from 'expo-router';
import type { DraftItem } from '../draft/draft';

/** Does nothing until the photo has been read. */
export function openEditor({ key, photo }: Pick<DraftItem, 'key' | 'photo'>): void {
  if (photo.page) router.navigate({ pathname: '/draft/editor', params: { item: key } });
}
