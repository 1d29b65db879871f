import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { archiveFolder } from './files';

/**
 * Keeps the files and the database out of iCloud. Call it once the database's folder exists. On
 * Android, `allowBackup` in app.json does the same.
 */
export async function keepOutOfCloudBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const folder = archiveFolder();
  folder.create({ idempotent: true });
  for (const location of [folder.uri, String(defaultDatabaseDirectory)]) {
    // The library adds the scheme itself.
    await BlobUtil.ios.excludeFromBackupKey(location.replace('file://', ''));
  }
}
