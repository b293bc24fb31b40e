import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

let config;

// Introspection runs the config plugins, which are what add permissions to the native projects.
beforeAll(async () => {
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  config = JSON.parse(stdout);
});

test('Android requests no camera, location, microphone or storage permission, and no backup', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has no usage description and no background mode', () => {
  const { infoPlist } = config._internal.modResults.ios;
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test("the native root stays left to right, so the phone's language cannot mirror the layout", () => {
  const { ios, android } = config._internal.modResults;
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe(
    'false',
  );
});

test('phones stay in portrait, and an iPad rotates', () => {
  const { ios, android } = config._internal.modResults;
  expect(android.manifest.manifest.application[0].activity[0].$['android:screenOrientation']).toBe(
    'portrait',
  );
  expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad'].join()).toContain('Landscape');
});
