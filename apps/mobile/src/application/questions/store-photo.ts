import type { Cleaning } from '@/shared/core/cleaned-files';
import type { Look, ScannedFile } from '@/shared/core/question';
import type { App } from '../app';
import { failWith } from '../errors/failure';
import type { NewPath } from '../files/stored-files';

/** A new photo to copy in, or one that the archive has already. */
export type PhotoFile = { uri: string } | { path: string };

export interface PhotoFiles {
  look: Look;
  file: PhotoFile;
  /** The same picture uncleaned. `null` when the look is `original`. */
  originalFile: PhotoFile | null;
}

export async function storePhoto(
  app: App,
  { look, file, originalFile }: PhotoFiles,
  newPath: NewPath,
): Promise<ScannedFile> {
  async function store(source: PhotoFile, cleaning?: Cleaning): Promise<string> {
    if ('path' in source) return source.path;
    const path = newPath('photos', cleaning);
    await app.files.copyIn(source.uri, path).catch(failWith('failure.photoNotStored'));
    return path;
  }

  const cleaning = { look, originalPath: originalFile && (await store(originalFile)) };
  return { ...cleaning, path: await store(file, cleaning) };
}
