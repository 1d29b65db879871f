import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '@/infrastructure/ports/photos';

/** Android's picker refuses to open if it is asked for more. */
const MAX_PHOTOS_PER_PICK = 100;

function urisOf(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map(({ uri }) => uri);
}

/** The system's picker needs no permission. */
export const photoPicker: PhotoPicker = {
  async pick(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: Math.min(limit, MAX_PHOTOS_PER_PICK),
    });
    return urisOf(result);
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(result.message);
    return urisOf(result);
  },
};
