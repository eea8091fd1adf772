import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { spawnExpo } from '../../dev/expo';

// The manifest, property list and entitlements that `expo prebuild` would write.
const expo = spawnExpo(
  'mobile',
  ['config', '--type', 'introspect', '--json'],
  ['ignore', 'pipe', 'inherit'],
);
const { android, ios } = (await json(expo.stdout))._internal.modResults;
const { manifest } = android.manifest;

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE'])(
  'the Android manifest removes the permission %s',
  (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: expect.objectContaining({
        'android:name': `android.permission.${name}`,
        'tools:node': 'remove',
      }),
    });
  },
);

test('the storage permission that the camera needs ends with Android 9', () => {
  const permission = manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );

  expect(permission.$['android:maxSdkVersion']).toBe('28');
});

test('iOS does not ask for the microphone', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('iOS is entitled to time-sensitive pushes', () => {
  expect(ios.entitlements).toMatchObject({
    'aps-environment': expect.any(String),
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});
