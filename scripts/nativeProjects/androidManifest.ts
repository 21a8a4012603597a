import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { packages } from '../../package-lock.json';
import { ROOT_DIRECTORY } from '../processes';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'INTERNET',
  'MANAGE_OWN_CALLS',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECORD_AUDIO',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
  // expo-image-picker requests it for the camera before Android 10.
  'WRITE_EXTERNAL_STORAGE',
];

/** The manifests of npm packages and local modules. Those of Maven artifacts are not available. */
function readLibraryManifests(): Promise<Manifest[]> {
  const localModules = readdirSync(path.join(ROOT_DIRECTORY, 'modules'));
  const libraryDirectories = [
    ...Object.keys(packages).filter(Boolean),
    ...localModules.map((name) => path.join('modules', name)),
  ];
  const manifestPaths = libraryDirectories
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

/** Follows Gradle's manifest merger: the union, without entries marked `tools:node="remove"`. */
function mergePermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

export async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const permissions = mergePermissions([manifest, ...(await readLibraryManifests())]);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);

  const { $: attributes, service = [], receiver = [] } = getMainApplicationOrThrow(manifest);
  assert.equal(attributes['android:allowBackup'], 'false');
  const ownComponents = [...service, ...receiver]
    .filter(({ $ }) => $['android:name'].startsWith('com.deskline.'))
    .map(({ $ }) => [$['android:name'], $['android:exported']]);
  assert.deepEqual(ownComponents, [
    ['com.deskline.calltask.CallTaskService', 'false'],
    ['com.deskline.calltask.CallEventReceiver', 'false'],
  ]);
  const taskSourcePath = path.join(sourceDirectory, 'java/com/deskline/calltask/CallTask.kt');
  assert.ok(existsSync(taskSourcePath), `${taskSourcePath} does not exist`);
}
