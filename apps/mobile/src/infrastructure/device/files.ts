/* eslint-disable @typescript-eslint/require-await -- A synchronous failure must reach callers as a rejection. */
import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '../ports/files';

export function archiveFolder(): Directory {
  return new Directory(Paths.document, 'archive');
}

function fileAt(path: string): File {
  return new File(archiveFolder(), path);
}

function newFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const files: Files = {
  uriOf: (path) => Paths.join(Paths.document, 'archive', path),
  copyIn: async (uri, path) => new File(uri).copy(newFileAt(path)),
  discard: async (uri) => deleteIfThere(new File(uri)),
  read: async (path) => fileAt(path).bytes(),
  write: async (path, bytes) => newFileAt(path).write(bytes),
  writeBase64: async (path, base64) => newFileAt(path).write(base64, { encoding: 'base64' }),
  remove: async (path) => deleteIfThere(fileAt(path)),
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(folder) {
    const directory = new Directory(archiveFolder(), folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  freeBytes: () => Paths.availableDiskSpace,
};
