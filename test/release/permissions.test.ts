import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import lock from '../../package-lock.json';
import manifest from '../../package.json';

let android, infoPlist, gradleProperties;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env },
  );
  const { modResults } = JSON.parse(config)._internal;
  android = modResults.android.manifest.manifest;
  gradleProperties = modResults.android.gradleProperties;
  infoPlist = modResults.ios.infoPlist;
}, 120_000);

/** Gradle merges these into the app's manifest. */
function librariesPermissions() {
  return Object.keys(lock.packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

test('Android is asked only for what the features need', () => {
  const declared = android['uses-permission'].map(({ $ }) => $);
  const removed = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = new Set([...declared.map((entry) => entry['android:name']), ...librariesPermissions()]);
  const kept = [...asked]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  expect(kept.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS has prompts only for the camera, Face ID and photos, in our own words', () => {
  const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(prompts.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, text] of prompts) expect(text).toMatch(/^Quirelock /);
  expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
});

test('Android backs nothing up, and its WebView reports nothing', () => {
  const [application] = android.application;
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(
    Object.fromEntries(application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']])),
  ).toMatchObject({
    'android.webkit.WebView.MetricsOptOut': 'true',
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
  });
});

test('the camera is built without ML Kit', () => {
  expect(gradleProperties.find(({ key }) => key === 'expo.camera.barcode-scanner-enabled').value).toBe('false');
  expect(manifest.expo.autolinking.android.buildFromSource).toContain('expo-camera');
});
