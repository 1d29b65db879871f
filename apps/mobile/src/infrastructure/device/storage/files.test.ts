import { File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { archiveFolder, files } from './files';

jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: jest.fn() }));

const DOCUMENT_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fyedek%20(1).zip';

function aCachedFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(Uint8Array.of(7, 8));
  return file;
}

async function contentOf(path) {
  return [...(await files.read(path))];
}

afterEach(() => {
  jest.restoreAllMocks();
  if (archiveFolder().exists) archiveFolder().delete();
});

test('a path lies in the archive’s own part of the document folder', () => {
  expect(files.uriOf('photos/a.jpg')).toBe(`${Paths.document.uri}archive/photos/a.jpg`);
});

test('a write replaces all of a longer file', async () => {
  await files.write('photos/a.jpg', Uint8Array.of(1, 2, 3));

  await files.write('photos/a.jpg', Uint8Array.of(9));

  expect(await contentOf('photos/a.jpg')).toEqual([9]);
});

test('a writer appends in order', async () => {
  const writer = await files.openWriter('transit/a.zip');

  await writer.append(Uint8Array.of(1, 2));
  await writer.append(Uint8Array.of(3));
  await writer.close();

  expect(await contentOf('transit/a.zip')).toEqual([1, 2, 3]);
});

test.each([
  [1, 2, [2, 3]],
  [3, 10, [4]],
])('the part from %i, at most %i long, is %j', async (offset, length, part) => {
  await files.write('transit/a.zip', Uint8Array.of(1, 2, 3, 4));

  expect([...(await files.readPart('transit/a.zip', offset, length))]).toEqual(part);
});

test.each([
  ['write', () => files.write('photos/a.jpg', Uint8Array.of(1))],
  ['read', () => files.readPart('photos/a.jpg', 0, 1)],
])('a failed %s closes its handle', async (_, use) => {
  const fail = () => {
    throw new Error('I/O error');
  };
  const handle = { readBytes: fail, writeBytes: fail, close: jest.fn() };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);

  await expect(use()).rejects.toThrow('I/O error');

  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('a move leaves the file at its new path alone', async () => {
  await files.write('transit/a.zip', Uint8Array.of(1));

  await files.move('transit/a.zip', 'backups/b.zip');

  expect([await files.list('transit'), await files.list('backups')]).toEqual([
    [],
    ['backups/b.zip'],
  ]);
});

test('a file is copied into a folder that did not exist', async () => {
  await files.copyIn(aCachedFile().uri, 'photos/a.jpg');

  expect(await contentOf('photos/a.jpg')).toEqual([7, 8]);
});

test('a content URI reaches the copy exactly as Android granted it', async () => {
  const copy = jest.spyOn(File.prototype, 'copy').mockResolvedValue();

  await files.copyIn(DOCUMENT_URI, 'transit/a.zip');

  expect(copy.mock.contexts[0].uri).toBe(DOCUMENT_URI);
});

test('a temporary file is discarded', async () => {
  const file = aCachedFile();

  await files.discard(file.uri);

  expect(file.exists).toBe(false);
});

test('the student’s own document is never discarded', async () => {
  const document = new File(DOCUMENT_URI);
  document.create({ intermediates: true });

  await files.discard(DOCUMENT_URI);

  expect(document.exists).toBe(true);
});

test('a file’s size is in bytes', async () => {
  await files.write('photos/a.jpg', Uint8Array.of(1, 2, 3));

  expect(await files.sizeOf('photos/a.jpg')).toBe(3);
});

test('a removed file has no size', async () => {
  await files.write('photos/a.jpg', Uint8Array.of(1));

  await files.remove('photos/a.jpg');

  expect(await files.sizeOf('photos/a.jpg')).toBeNull();
});

test('removing a missing file is no failure', async () => {
  await expect(files.remove('photos/gone.jpg')).resolves.toBeUndefined();
});

test('a folder that was never made is empty', async () => {
  expect(await files.list('worksheets')).toEqual([]);
});

test('free space includes what iOS would clear to make room', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(100);
  getFreeDiskStorageAsync.mockResolvedValue(5000);

  expect(await files.freeBytes()).toBe(5000);
});

test('free space is unknown when iOS cannot tell', async () => {
  getFreeDiskStorageAsync.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ERR_CANNOT_DETERMINE_DISK_CAPACITY' }),
  );

  expect(await files.freeBytes()).toBeNull();
});
