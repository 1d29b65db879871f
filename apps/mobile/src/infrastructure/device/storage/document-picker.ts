import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '@/infrastructure/ports/sharing';

export const documentPicker: DocumentPicker = {
  async pickZip() {
    const { assets } = await getDocumentAsync({
      // Android matches whichever of these labels the file's provider gave it.
      type: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
      // The picker would copy on the main thread, and freeze the app for a large backup.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, size: asset.size ?? null } : null;
  },
};
