const assert = require('node:assert/strict');
const { existsSync } = require('node:fs');
const { describe, it } = require('node:test');
const { AndroidConfig } = require('expo/config-plugins');

const { readJson } = require('../readOutput');

function getGradleProjectDirectories() {
  const expoProjects = readJson('expo-android.json').modules.flatMap(
    ({ projects }) => projects,
  );
  const reactNativeProjects = Object.values(
    readJson('react-native-android.json').dependencies,
  ).map(({ platforms }) => platforms.android);
  return [
    'android/app',
    ...[...expoProjects, ...reactNativeProjects].map(
      ({ sourceDir }) => sourceDir,
    ),
  ];
}

async function readPermissionEntries(manifestPath) {
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isRemoval: $['tools:node'] === 'remove',
  }));
}

/**
 * Returns the sorted permissions that the app and its autolinked libraries
 * request in `buildType`. The manifests of Maven dependencies are not included.
 */
async function getPermissions(buildType) {
  const manifestPaths = getGradleProjectDirectories()
    .flatMap((directory) => [
      `${directory}/src/main/AndroidManifest.xml`,
      `${directory}/src/${buildType}/AndroidManifest.xml`,
    ])
    .filter(existsSync);
  const entries = (
    await Promise.all(manifestPaths.map(readPermissionEntries))
  ).flat();

  const permissions = new Set(entries.map(({ name }) => name));
  for (const { name, isRemoval } of entries) {
    if (isRemoval) permissions.delete(name);
  }
  return [...permissions].sort();
}

describe('Android permissions', () => {
  it('cover only alarms, sound and the camera in a release build', async () => {
    assert.deepEqual(await getPermissions('release'), [
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('include INTERNET in a debug build, which must reach Metro', async () => {
    assert.ok((await getPermissions('debug')).includes('INTERNET'));
  });
});
