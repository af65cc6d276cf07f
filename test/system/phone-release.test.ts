import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import { glob } from 'tinyglobby';
import { test as baseTest, expect } from 'vitest';
import { EXAMPLE_RELEASE_SETTINGS } from '../../scripts/example-release-settings';
import { EXPO_ENVIRONMENT } from '../../scripts/expo-environment';

function introspectConfig(overrides) {
  return execa('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: 'apps/patient',
    env: { ...EXPO_ENVIRONMENT, ...EXAMPLE_RELEASE_SETTINGS, ...overrides },
    preferLocal: true,
  });
}

/** Gradle merges these into the app's manifest, so introspection does not list them. */
async function listLibraryPermissions() {
  const paths = await glob('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml');
  const manifests = await Promise.all(paths.map((path) => readFile(path, 'utf8')));
  const matches = manifests.join('').matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g);
  return [...matches].map(([, name]) => name);
}

const test = baseTest.extend({
  config: [
    async ({}, provide) => provide(JSON.parse((await introspectConfig()).stdout)),
    { scope: 'file' },
  ],
  manifest: ({ config }, provide) => provide(config._internal.modResults.android.manifest.manifest),
  infoPlist: ({ config }, provide) => provide(config._internal.modResults.ios.infoPlist),
});

test('identifiers come from the settings', ({ config }) => {
  const { APP_IDENTIFIER, EAS_PROJECT_ID } = EXAMPLE_RELEASE_SETTINGS;

  expect(config).toMatchObject({
    ios: { bundleIdentifier: APP_IDENTIFIER },
    android: { package: APP_IDENTIFIER },
    extra: { eas: { projectId: EAS_PROJECT_ID } },
  });
});

test('Android requests only the documented permissions', async ({ manifest }) => {
  const permissions = new Set(await listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
  ]);
});

test('iOS has a usage description only for Face ID', ({ infoPlist }) => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys).toEqual(['NSFaceIDUsageDescription']);
});

test('Android backup is off', ({ manifest }) => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('neither platform allows cleartext traffic', ({ manifest, infoPlist }) => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});

test.for([
  [
    { EXPO_PUBLIC_API_URL: 'http://portal.example' },
    'EXPO_PUBLIC_API_URL must start with https://',
  ],
  [{ EAS_PROJECT_ID: undefined }, 'EAS_PROJECT_ID must be set'],
])('%o stops the build', async ([overrides, expectedMessage]) => {
  await expect(introspectConfig(overrides)).rejects.toThrow(expectedMessage);
});
