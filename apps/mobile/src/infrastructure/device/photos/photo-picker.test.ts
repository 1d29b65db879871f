import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { photoPicker } from './photo-picker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picked = {
  canceled: false,
  assets: [{ uri: 'file:///b', fileName: 'IMG_2.heic' }, { uri: 'file:///a' }],
};

test('several photos are asked for in the order of tapping', async () => {
  launchImageLibraryAsync.mockResolvedValue(picked);

  await photoPicker.pick(30);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 30,
  });
});

test('no more are asked for than Android allows', async () => {
  launchImageLibraryAsync.mockResolvedValue(picked);

  await photoPicker.pick(200);

  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(100);
});

test('a cancel picks nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pick(1)).toEqual([]);
});

test.each([
  [
    picked,
    [
      { uri: 'file:///b', fileName: 'IMG_2.heic' },
      { uri: 'file:///a', fileName: null },
    ],
  ],
  [null, []],
])('the pending result %j is recovered as %j', async (pending, uris) => {
  getPendingResultAsync.mockResolvedValue(pending);

  expect(await photoPicker.recover()).toEqual(uris);
});

test('a pending error is a failure', async () => {
  getPendingResultAsync.mockResolvedValue({ code: 'E_READ', message: 'Unreadable' });

  await expect(photoPicker.recover()).rejects.toThrow('Unreadable');
});

test('the system’s camera gives its one photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///shot' }] });

  expect(await photoPicker.shoot()).toEqual({ uri: 'file:///shot', fileName: null });
});

test('a cancelled camera gives no photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.shoot()).toBeNull();
});
