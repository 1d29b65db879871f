import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const mimeType = 'application/pdf';

function aFile(text) {
  const file = new File(Paths.document, 'stored.pdf');
  file.write(text);
  return file;
}

function lastShared() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('a file that keeps its name is shared from where it is', async () => {
  const { uri } = aFile('one');

  await sharing.share({ uri, mimeType });

  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
});

test('a file with a name for its recipient is shared as a copy in the cache', async () => {
  await sharing.share({ uri: aFile('one').uri, mimeType, name: 'Deneme 1.pdf' });

  expect(lastShared().uri).toBe(`${Paths.cache.uri}shared/Deneme%201.pdf`);
});

test('a name that is used again shares the newer content', async () => {
  await sharing.share({ uri: aFile('one').uri, mimeType, name: 'Test.pdf' });

  await sharing.share({ uri: aFile('two').uri, mimeType, name: 'Test.pdf' });

  expect(await lastShared().text()).toBe('two');
});

test('a share sheet that cannot open is a rejection', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(sharing.share({ uri: aFile('one').uri, mimeType })).rejects.toThrow('Another share');
});

test('clearing removes the copy, not the original', async () => {
  const original = aFile('one');
  await sharing.share({ uri: original.uri, mimeType, name: 'Test.pdf' });

  await sharing.clearCopies();

  expect([lastShared().exists, original.exists]).toEqual([false, true]);
});

test('clearing when there are no copies is no failure', async () => {
  await sharing.clearCopies();

  await expect(sharing.clearCopies()).resolves.toBeUndefined();
});
