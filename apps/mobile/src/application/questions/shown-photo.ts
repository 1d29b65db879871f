import type { Files } from '@/infrastructure/ports/files';
import type { Question, ShownPhoto } from '@/shared/core/question';

export function shownPhoto(files: Files, { photo }: Pick<Question, 'photo'>): ShownPhoto {
  return { ...photo, uri: files.uriOf(photo.path) };
}

export function solutionUri(files: Files, { solutionPhotoPath }: Question): string | null {
  return solutionPhotoPath && files.uriOf(solutionPhotoPath);
}
