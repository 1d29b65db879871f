import { File, Paths } from 'expo-file-system';
import { photoCache } from './photo-cache';

afterEach(() => jest.restoreAllMocks());

test('a later picture does not replace an earlier one', async () => {
  const uri = await photoCache.writeJpeg(Uint8Array.of(1, 2));

  await photoCache.writeJpeg(Uint8Array.of(3));

  expect([...(await photoCache.read(uri))]).toEqual([1, 2]);
});

test('a failed write leaves no file', async () => {
  const fileCount = Paths.cache.list().length;
  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error('No space');
  });

  await expect(photoCache.writeJpeg(Uint8Array.of(1))).rejects.toThrow('No space');

  expect(Paths.cache.list()).toHaveLength(fileCount);
});
