import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { version } from '../../package.json';

const TARGET_NAME = 'NotificationService';

export function checkNotificationExtension(projectDirectory: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [app, extension, ...otherTargets] = IOSConfig.Target.getNativeTargets(project);
  assert.ok(app && extension && otherTargets.length === 0, 'Expected exactly two targets');
  assert.match(extension[1].productType, /app-extension/);
  assert.equal(app[1].dependencies.length, 1, 'The app must depend on the extension');

  const listSettings = ([, { buildConfigurationList }]: typeof app) =>
    IOSConfig.XcodeUtils.getBuildConfigurationsForListId(project, buildConfigurationList).map(
      ([, { buildSettings }]) => buildSettings,
    );
  const { unquote } = IOSConfig.XcodeUtils;
  const appIdentifier = unquote(listSettings(app)[0]?.PRODUCT_BUNDLE_IDENTIFIER ?? '');
  for (const settings of listSettings(extension)) {
    const identifier = unquote(settings.PRODUCT_BUNDLE_IDENTIFIER ?? '');
    assert.equal(identifier, `${appIdentifier}.${TARGET_NAME}`);
    assert.equal(settings.MARKETING_VERSION, version);
    const plistPath = path.join(projectDirectory, 'ios', unquote(settings.INFOPLIST_FILE));
    assert.match(readFileSync(plistPath, 'utf8'), /com\.apple\.usernotifications\.service/);
  }

  const [sourceFile] = project.pbxSourcesBuildPhaseObj(extension[0]).files;
  assert.match(sourceFile.comment, /NotificationService\.swift/);
  assert.ok(existsSync(path.join(projectDirectory, 'ios', TARGET_NAME, `${TARGET_NAME}.swift`)));
  assert.match(project.pbxCopyfilesBuildPhaseObj(app[0]).files[0].comment, /\.appex/);
}
