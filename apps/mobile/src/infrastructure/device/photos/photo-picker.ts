import * as ImagePicker from 'expo-image-picker';
import type { OriginalPhoto, PhotoPicker } from '@/infrastructure/ports/photos';

/** Android's picker refuses to open if it is asked for more. */
const MAX_PHOTOS_PER_PICK = 100;

function photosOf(result: ImagePicker.ImagePickerResult): OriginalPhoto[] {
  if (result.canceled) return [];
  return result.assets.map(({ uri, fileName }) => ({ uri, fileName: fileName ?? null }));
}

export const photoPicker: PhotoPicker = {
  // The system's picker needs no permission.
  async pick(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: Math.min(limit, MAX_PHOTOS_PER_PICK),
    });
    return photosOf(result);
  },

  async shoot() {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return photosOf(result)[0] ?? null;
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(result.message);
    return photosOf(result);
  },
};
