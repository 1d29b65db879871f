import type { Files } from '@/infrastructure/ports/files';
import type { ScannedFile } from '@/shared/core/question';

/** The picture before cleaning, or `null` if the photo was never cleaned. */
export function originalUriOf(files: Files, photo: ScannedFile | null): string | null {
  return photo?.originalPath ? files.uriOf(photo.originalPath) : null;
}
