import { router } from 'expo-router';
import type { Tool } from './markup';

/** If the photo's page does not offer the tool, the editor opens with the first that it does. */
export function openEditor(photoId: number, tool: Tool): void {
  router.navigate({ pathname: '/draft/editor', params: { photoId, tool } });
}
