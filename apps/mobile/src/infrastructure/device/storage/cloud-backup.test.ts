import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { keepOutOfCloudBackup } from './cloud-backup';
import { archiveFolder } from './files';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document/SQLite' }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

function launchOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return keepOutOfCloudBackup();
}

afterEach(() => {
  jest.restoreAllMocks();
  if (archiveFolder().exists) archiveFolder().delete();
});

test('iOS is given both folders without a scheme', async () => {
  await launchOn('ios');

  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual([
    ['/mock/document/archive'],
    ['/mock/document/SQLite'],
  ]);
});

test('the first launch makes the archive’s folder, since only what exists can be marked', async () => {
  await launchOn('ios');

  expect(archiveFolder().exists).toBe(true);
});

test('a later launch accepts the folder that is there', async () => {
  archiveFolder().create();

  await expect(launchOn('ios')).resolves.toBeUndefined();
});

test('Android is not asked', async () => {
  await launchOn('android');

  expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
});
