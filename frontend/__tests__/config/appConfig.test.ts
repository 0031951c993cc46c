import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');

// Introspection runs every config plugin and needs no platform SDK.
const {
  _internal,
  mods: _mods,
  ...config
} = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  }),
);
const { infoPlist, entitlements } = _internal.modResults.ios;
const { manifest } = _internal.modResults.android.manifest;

function listAndroidPermissions({ removed }: { removed: boolean }) {
  const entries: { $: Record<string, string> }[] = manifest['uses-permission'];
  return entries
    .filter((entry) => (entry.$['tools:node'] === 'remove') === removed)
    .map(({ $ }) => [$['android:name']?.split('.').pop(), $['android:maxSdkVersion']].filter(Boolean).join(' up to '))
    .sort();
}

it('uses one identifier on both platforms', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['app.aviso.reminders', 'app.aviso.reminders']);
});

it('refers only to images that exist', () => {
  const imagePaths = [...new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g))];
  expect(imagePaths).toHaveLength(7);
  expect(imagePaths.filter((imagePath) => !existsSync(path.join(PROJECT_ROOT, imagePath)))).toEqual([]);
});

describe('Android', () => {
  // The libraries' own manifests add the camera, notification, boot and network state permissions at build time.
  it('declares exact alarms and no unneeded permission', () => {
    expect(listAndroidPermissions({ removed: false })).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM up to 32',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE up to 28',
    ]);
  });

  it('removes the permissions that libraries add and the app does not use', () => {
    expect(listAndroidPermissions({ removed: true })).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'USE_BIOMETRIC']),
    );
  });

  it('turns the system backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  const PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

  it('has the time-sensitive entitlement and no other', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('requires HTTPS outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  });

  // expo-dev-launcher adds the local network key, and removes it from a release in an Xcode build phase.
  it('asks only for the camera and photos', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort()).toEqual(PERMISSION_KEYS);
  });

  it.each(PERMISSION_KEYS)('translates %s into each language', (key) => {
    const texts = ['en', 'fr', 'es'].map((language) => config.locales[language].ios[key]);
    expect(new Set(texts.filter(Boolean)).size).toBe(3);
  });
});
