import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

const uri = 'content://com.android.providers.downloads.documents/document/42';

test('the picker offers a zip under any of its labels, without copying it', async () => {
  await documentPicker.pickZip();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
    copyToCacheDirectory: false,
  });
});

test('a chosen file comes with its size', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, size: 2048 }] });

  expect(await documentPicker.pickZip()).toEqual({ uri, size: 2048 });
});

test('a size that the provider leaves out is null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });

  expect(await documentPicker.pickZip()).toEqual({ uri, size: null });
});

test('a cancel gives no file', async () => {
  expect(await documentPicker.pickZip()).toBeNull();
});

test('a picker that fails is a rejection', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document.'));

  await expect(documentPicker.pickZip()).rejects.toThrow('Failed to read');
});
