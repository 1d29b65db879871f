import { InjectedFault } from './faults';

const DOCUMENTS = 'file:///documents/';

export function createFakeFiles(faults) {
  const stored = new Map();
  const cache = new Map();
  let filesCached = 0;
  let openWriters = 0;
  let freeBytes = 2 ** 34;

  function bytesAt(uri) {
    const bytes = uri.startsWith(DOCUMENTS)
      ? stored.get(uri.slice(DOCUMENTS.length))
      : cache.get(uri);
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  }

  function countWrite(bytes) {
    faults.countWrite();
    if (bytes.length > freeBytes) throw new InjectedFault('No space left on device');
  }

  async function write(path, bytes) {
    // A write that fails leaves part of its file behind.
    stored.set(path, bytes.slice(0, 1));
    countWrite(bytes);
    stored.set(path, bytes);
  }

  async function openWriter(path) {
    await write(path, new Uint8Array());
    openWriters += 1;
    return {
      async append(bytes) {
        countWrite(bytes);
        stored.set(path, new Uint8Array(Buffer.concat([stored.get(path), bytes])));
      },
      async close() {
        openWriters -= 1;
      },
    };
  }

  return {
    uriOf: (path) => DOCUMENTS + path,
    copyIn: async (uri, path) => write(path, bytesAt(uri)),
    discard: async (uri) => void cache.delete(uri),
    read: async (path) => bytesAt(DOCUMENTS + path),
    readPart: async (path, offset, length) =>
      bytesAt(DOCUMENTS + path).slice(offset, offset + length),
    write,
    openWriter,
    async move(path, toPath) {
      faults.countWrite();
      stored.set(toPath, bytesAt(DOCUMENTS + path));
      stored.delete(path);
    },
    async remove(path) {
      faults.countWrite();
      stored.delete(path);
    },
    sizeOf: async (path) => stored.get(path)?.length ?? null,
    list: async (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`)),
    freeBytes: async () => freeBytes,

    // For tests and the other fakes.
    bytesAt,
    paths: () => [...stored.keys()].sort(),
    cachedUris: () => [...cache.keys()],
    openWriterCount: () => openWriters,
    addToCache(bytes) {
      filesCached += 1;
      const uri = `file:///cache/${filesCached}`;
      cache.set(uri, bytes);
      return uri;
    },
    setFreeBytes(count) {
      freeBytes = count;
    },
  };
}
