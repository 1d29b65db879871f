import { Failure } from '@/application/errors/failure';
import type { Bytes, Files } from '@/infrastructure/ports/files';
import { LIMITS } from '../format/limits';

/** A zip on disk. Offsets and lengths come from the zip itself, so `read` trusts neither. */
export interface ZipFile {
  size: number;
  read: (offset: number, length: number) => Promise<Bytes>;
}

export async function openZipFile(files: Files, path: string): Promise<ZipFile> {
  const size = await files.sizeOf(path);
  if (size === null) throw new Error(`There is no file at ${path}.`);

  return {
    size,
    async read(offset, length) {
      if (offset + length > size) throw new Failure('backup.damaged');
      if (length > LIMITS.readBytes) throw new Failure('backup.tooLarge');
      return files.readPart(path, offset, length);
    },
  };
}
