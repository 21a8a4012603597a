import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

const EXPECTED_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readPropertyList(projectDirectory: string, fileName: string) {
  const filePath = path.join(projectDirectory, 'ios/Deskline', fileName);
  return plist.parse(readFileSync(filePath, 'utf8'));
}

export function checkIosPropertyLists(projectDirectory: string): void {
  const info = readPropertyList(projectDirectory, 'Info.plist');
  const purposeKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(purposeKeys.sort(), EXPECTED_PURPOSE_KEYS);
  for (const key of purposeKeys) {
    assert.match(info[key], /^Deskline /, `${key} has a library's default text: ${info[key]}`);
  }
  assert.deepEqual(info.UIBackgroundModes.sort(), ['audio', 'voip']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  // With scenes, React Native would not start when a VoIP push launches the app in the background.
  assert.equal(info.UIApplicationSceneManifest, undefined);

  const entitlements = readPropertyList(projectDirectory, 'Deskline.entitlements');
  assert.deepEqual(Object.keys(entitlements), ['aps-environment']);
}
