import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../support/expo.ts';

let infoPlist;
let manifest;

beforeAll(async () => {
  const printed = await runExpo(['config', '--type', 'introspect', '--json'], {
    GOOGLE_MAPS_API_KEY: 'the-key',
  });
  const { ios, android } = JSON.parse(printed)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

test.each([
  [
    'NSLocationWhenInUseUsageDescription',
    'Lorg uses your location to show lost and found pets near you, and to place the pin on your listing.',
  ],
  ['NSCameraUsageDescription', 'Lorg uses the camera to take a photo of the pet for your listing.'],
  ['NSPhotoLibraryUsageDescription', 'Lorg uses the photo that you choose for your listing.'],
])('iOS explains %s', (key, wording) => {
  expect(infoPlist[key]).toBe(wording);
});

test('iOS declares no microphone, Face ID or background use', () => {
  const unwanted = /Microphone|FaceID|LocationAlways|BackgroundModes/;

  expect(Object.keys(infoPlist).filter((key) => unwanted.test(key))).toEqual([]);
});

test('Android asks for no more than the network, foreground location, camera and photos', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

  expect(kept.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("the Google Maps key reaches Android's manifest", () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'the-key' },
  });
});

test('a release build refuses an API address that is not HTTPS', async () => {
  const build = runExpo(['export'], { EXPO_PUBLIC_API_URL: 'http://api.lorg.test' });

  await expect(build).rejects.toThrow('needs EXPO_PUBLIC_API_URL to be an https:// address');
});
