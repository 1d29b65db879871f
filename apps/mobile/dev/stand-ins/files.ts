import type { Bytes, Files, FileWriter } from '@/infrastructure/ports/files';
import type { PhotoCache } from '@/infrastructure/scanner/engine';

const MISSING_FILE_URI = 'data:,';

/** The object URL of each stored path. */
const uris = new Map<string, string>();

/** The name of a stored file, which its object URL does not show. */
export function fileNameAt(uri: string): string | undefined {
  const path = [...uris.keys()].find((stored) => uris.get(stored) === uri);
  return path?.split('/').at(-1);
}

async function bytesOf(content: Blob | Response): Promise<Bytes> {
  return new Uint8Array(await content.arrayBuffer());
}

export const photoCache: PhotoCache = {
  read: async (uri) => bytesOf(await fetch(uri)),
  writeJpeg: (bytes) =>
    Promise.resolve(URL.createObjectURL(new Blob([bytes.slice()], { type: 'image/jpeg' }))),
  discard(uri) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};

/** Files in the browser's private file system, each under its whole path as one name. */
export async function openBrowserFiles(): Promise<Files> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('documents', { create: true });

  async function fileAt(path: string): Promise<File> {
    return (await folder.getFileHandle(encodeURIComponent(path))).getFile();
  }

  async function register(path: string): Promise<void> {
    uris.set(path, URL.createObjectURL(await fileAt(path)));
  }

  async function openWriter(path: string): Promise<FileWriter> {
    const handle = await folder.getFileHandle(encodeURIComponent(path), { create: true });
    const stream = await handle.createWritable();
    return {
      append: (bytes) => stream.write(bytes),
      async close() {
        await stream.close();
        await register(path);
      },
    };
  }

  async function write(path: string, bytes: Bytes): Promise<void> {
    const writer = await openWriter(path);
    await writer.append(bytes);
    await writer.close();
  }

  async function copyIn(uri: string, path: string): Promise<void> {
    await write(path, await bytesOf(await fetch(uri)));
  }

  async function read(path: string): Promise<Bytes> {
    return bytesOf(await fileAt(path));
  }

  async function remove(path: string): Promise<void> {
    if (uris.delete(path)) await folder.removeEntry(encodeURIComponent(path));
  }

  const names = await Array.fromAsync(folder.keys());
  await Promise.all(names.map((name) => register(decodeURIComponent(name))));

  return {
    uriOf: (path) => uris.get(path) ?? MISSING_FILE_URI,
    copyIn,
    discard: photoCache.discard,
    read,
    readPart: async (path, offset, length) =>
      bytesOf((await fileAt(path)).slice(offset, offset + length)),
    write,
    openWriter,
    async move(path, toPath) {
      await write(toPath, await read(path));
      await remove(path);
    },
    remove,
    sizeOf: async (path) => (uris.has(path) ? (await fileAt(path)).size : null),
    list: (name) => Promise.resolve([...uris.keys()].filter((path) => path.startsWith(`${name}/`))),
    freeBytes: () => Promise.resolve(null),
  };
}
