import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { Gallery } from '@/infrastructure/ports/sharing';

const ANDROID_11 = 30;
const WRITE_ONLY = true;

async function mayAddImages(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  return (await requestPermissionsAsync(WRITE_ONLY)).granted;
}

export const gallery: Gallery = {
  async saveImage(uri) {
    if (!(await mayAddImages())) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
