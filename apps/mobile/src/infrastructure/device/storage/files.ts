/* eslint-disable @typescript-eslint/require-await -- A synchronous failure must reach callers as a rejection. */
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import type { Files } from '@/infrastructure/ports/files';
import { errorCodeOf } from '../error-code';

export function archiveFolder(): Directory {
  return new Directory(Paths.document, 'archive');
}

function fileAt(path: string): File {
  return new File(archiveFolder(), path);
}

export function newFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function openEmpty(file: File): FileHandle {
  // iOS opens only a file that exists.
  file.create({ overwrite: true });
  return file.open(FileMode.WriteOnly);
}

/** On Android `File.write` ignores a short write, so a disk that fills would cut the file unseen. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  const handle = openEmpty(file);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const files: Files = {
  uriOf: (path) => Paths.join(Paths.document, 'archive', path),
  copyIn: async (uri, path) => new File(uri).copy(newFileAt(path)),
  async discard(uri) {
    // Android would pass the deletion on to the provider, which holds the student's original.
    if (!uri.startsWith('content:')) deleteIfThere(new File(uri));
  },
  read: async (path) => fileAt(path).bytes(),
  async readPart(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  write: async (path, bytes) => writeWhole(newFileAt(path), bytes),
  async openWriter(path) {
    const handle = openEmpty(newFileAt(path));
    return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  move: async (path, toPath) => fileAt(path).move(newFileAt(toPath), { overwrite: true }),
  remove: async (path) => deleteIfThere(fileAt(path)),
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(folder) {
    const directory = new Directory(archiveFolder(), folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  async freeBytes() {
    try {
      // On iOS, `Paths.availableDiskSpace` leaves out what the system would clear to make room.
      return await getFreeDiskStorageAsync();
    } catch (error) {
      if (errorCodeOf(error) === 'ERR_CANNOT_DETERMINE_DISK_CAPACITY') return null;
      throw error;
    }
  },
};
