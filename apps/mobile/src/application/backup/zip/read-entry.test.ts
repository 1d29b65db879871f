import JSZip from 'jszip';
import { zipOf } from '@test/support/zips';
import { MEGABYTE } from '../format/limits';
import { listEntries } from './list-entries';
import { readEntry } from './read-entry';

afterEach(() => jest.restoreAllMocks());

/** Every way of unpacking an entry with jszip goes through this stream. */
function watchInflating() {
  const prototype = Object.getPrototypeOf(new JSZip().file('a', '').files.a);
  const { internalStream } = prototype;
  const inflated = { bytes: 0 };
  jest.spyOn(prototype, 'internalStream').mockImplementation(function (type) {
    return internalStream.call(this, type).on('data', (chunk) => (inflated.bytes += chunk.length));
  });
  return inflated;
}

test('inflating stops soon after an entry passes its stated size', async () => {
  const bytes = zipOf({ 'photos/1.jpg': Buffer.alloc(100 * MEGABYTE) }, { deflate: true });
  const zip = {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
  const [entry] = await listEntries(zip);
  const inflated = watchInflating();

  await expect(readEntry(zip, { ...entry, size: 1000 })).rejects.toThrow('backup.damaged');
  await new Promise((resolve) => setTimeout(resolve, 20));

  // jszip inflates 16 KB of input at a time, which can give about a thousand times as much.
  expect(inflated.bytes).toBeLessThan(20 * MEGABYTE);
});
