import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { gallery } from './gallery';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

function onVersion(version, { granted }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  requestPermissionsAsync.mockResolvedValue({ granted });
}

test('only permission to add is asked for', async () => {
  onVersion(29, { granted: true });

  await gallery.saveImage('file:///card.png');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('a refusal saves nothing', async () => {
  onVersion(29, { granted: false });

  await gallery.saveImage('file:///card.png');

  expect(Asset.create).not.toHaveBeenCalled();
});

test('from Android 11 no permission is needed', async () => {
  onVersion(30, { granted: false });

  expect(await gallery.saveImage('file:///card.png')).toBe(
    Platform.select({ ios: 'denied', android: 'saved' }),
  );
});
