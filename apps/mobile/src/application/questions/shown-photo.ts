import type { Files } from '@/infrastructure/ports/files';
import type { Question, ShownPhoto, StoredPhoto } from '@/shared/core/question';

export function shownPhoto(files: Files, { photo }: { photo: StoredPhoto }): ShownPhoto {
  return { ...photo, uri: files.uriOf(photo.path) };
}

export function solutionUri(files: Files, { solutionPhoto }: Question): string | null {
  return solutionPhoto && files.uriOf(solutionPhoto.path);
}
