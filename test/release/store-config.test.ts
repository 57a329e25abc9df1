import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { runExpo } from './support/commands';

let config;
test.beforeAll(async () => {
  config = JSON.parse(await runExpo('config --type introspect --json'));
});

/** A blocked permission is removed from the manifest even if a library declares it. */
function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }) {
  return config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

test('the app has its own name, ids and scheme', () => {
  expect(config).toMatchObject({
    name: 'Zoji',
    scheme: 'zoji',
    ios: { bundleIdentifier: 'app.zoji.rentals' },
    android: { package: 'app.zoji.rentals' },
  });
});

test('every icon and splash image exists', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g)!;
  expect(imagePaths).toEqual(
    expect.arrayContaining([config.icon, './assets/images/splash-icon.png']),
  );
  expect(imagePaths.filter((imagePath) => !existsSync(path.join('mobile', imagePath)))).toEqual([]);
});

test('the Android manifest asks only for the camera, network, photo storage and vibration', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android manifest blocks the microphone and overlays', () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual([
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('iOS asks only for the camera and the photo library, each with its reason', () => {
  const usageDescriptions = Object.entries(config.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('scan booking codes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('vehicle photos'),
  });
});
