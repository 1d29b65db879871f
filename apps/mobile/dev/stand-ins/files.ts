import type { Files } from '@/infrastructure/ports/files';

const MISSING_FILE_URI = 'data:,';

/** Files in the browser's private file system, each under its whole path as one name. */
export async function openBrowserFiles(): Promise<Files> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('documents', { create: true });
  const uris = new Map<string, string>();

  async function fileAt(path: string): Promise<File> {
    return (await folder.getFileHandle(encodeURIComponent(path))).getFile();
  }

  async function register(path: string): Promise<void> {
    uris.set(path, URL.createObjectURL(await fileAt(path)));
  }

  async function write(path: string, content: FileSystemWriteChunkType): Promise<void> {
    const handle = await folder.getFileHandle(encodeURIComponent(path), { create: true });
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
    await register(path);
  }

  async function copyIn(uri: string, path: string): Promise<void> {
    await write(path, await (await fetch(uri)).blob());
  }

  const names = await Array.fromAsync(folder.keys());
  await Promise.all(names.map((name) => register(decodeURIComponent(name))));

  return {
    uriOf: (path) => uris.get(path) ?? MISSING_FILE_URI,
    copyIn,
    discard(uri) {
      URL.revokeObjectURL(uri);
      return Promise.resolve();
    },
    read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    write,
    writeBase64: (path, base64) => copyIn(`data:;base64,${base64}`, path),
    async remove(path) {
      if (uris.delete(path)) await folder.removeEntry(encodeURIComponent(path));
    },
    sizeOf: async (path) => (uris.has(path) ? (await fileAt(path)).size : null),
    list: (name) => Promise.resolve([...uris.keys()].filter((path) => path.startsWith(`${name}/`))),
    freeBytes: () => null,
  };
}
