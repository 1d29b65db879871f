import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { askExpo, requireFromApp } from './expo-tools.mts';

const config = askExpo('cli', 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;

/** A native build merges these into the app's own manifest. */
function permissionsOfLibraries() {
  const { modules } = askExpo('autolinking', 'resolve', '--platform', 'android');
  const { dependencies } = askExpo('autolinking', 'react-native-config', '--platform', 'android');
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

function usageStringsIn(plist) {
  return Object.fromEntries(
    Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription')),
  );
}

describe('Android', () => {
  const { manifest } = android.manifest;
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const nameOf = (entry) => entry['android:name'];
  const blocked = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);

  test('the app holds only the permissions that it needs', () => {
    const declared = new Set([...entries.map(nameOf), ...permissionsOfLibraries()]);

    const held = [...declared].filter((name) => !blocked.includes(name));

    assert.deepEqual(held.sort(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  for (const name of [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ]) {
    test(`no Gradle dependency can bring in ${name}`, () => assert.ok(blocked.includes(name)));
  }

  test('writing to storage is asked for only up to Android 12', () => {
    const entry = entries.find((entry) => nameOf(entry).endsWith('WRITE_EXTERNAL_STORAGE'));

    assert.equal(entry['android:maxSdkVersion'], '32');
  });

  test('the archive stays out of the system’s cloud backup', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  test('no rule keeps the archive out of a transfer to a new phone', () => {
    assert.equal(manifest.application[0].$['android:dataExtractionRules'], undefined);
  });

  test('the camera is built without its barcode scanner', () => {
    const flag = android.gradleProperties.find(({ key }) => key?.includes('barcode-scanner'));
    const { autolinking } = requireFromApp('./package.json').expo;

    assert.equal(flag.value, 'false');
    assert.deepEqual(autolinking.android.buildFromSource, ['expo-camera']);
  });
});

describe('iOS', () => {
  const usageKeys = Object.keys(usageStringsIn(ios.infoPlist)).sort();

  test('the app explains only the access that it needs', () => {
    assert.deepEqual(usageKeys, [
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('no plugin’s default wording replaces the app’s own', () => {
    assert.deepEqual(usageStringsIn(ios.infoPlist), requireFromApp('./locales/en.json').ios);
  });

  test('every explanation is also in Turkish', () => {
    assert.deepEqual(Object.keys(requireFromApp('./locales/tr.json').ios).sort(), usageKeys);
  });

  test('Sign in with Apple is the only entitlement', () => {
    assert.deepEqual(ios.entitlements, { 'com.apple.developer.applesignin': ['Default'] });
  });

  test('the app declares its scene, without which an Xcode 27 build stops at launch', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

    assert.equal(UISceneConfigurations.UIWindowSceneSessionRoleApplication.length, 1);
  });

  test('nothing runs in the background', () => {
    assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  });

  test('the camera is built without its barcode scanner', () => {
    assert.equal(ios.podfileProperties['expo.camera.barcode-scanner-enabled'], 'false');
  });

  test('the privacy manifest declares no tracking', () => {
    assert.equal(config.ios.privacyManifests.NSPrivacyTracking, false);
  });
});
