import { File, Paths } from 'expo-file-system';
import type { PhotoCache } from '@/infrastructure/scanner/engine';
import { files, writeWhole } from '../storage/files';

let filesNamed = 0;

export const photoCache: PhotoCache = {
  read: async (uri) => new File(uri).bytes(),
  async writeJpeg(bytes) {
    filesNamed += 1;
    const file = new File(Paths.cache, `scan-${Date.now()}-${filesNamed}.jpg`);
    try {
      writeWhole(file, bytes);
      return file.uri;
    } catch (error) {
      await files.discard(file.uri);
      throw error;
    }
  },
  discard: files.discard,
};
