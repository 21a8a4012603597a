import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { version } from '../package.json';
import { ROOT_DIRECTORY, runScript, spawnExpo, waitForSuccess } from './processes';

const PROJECT_ENTRIES = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const TARGET_NAME = 'NotificationService';

function checkProject(projectDirectory: string): void {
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

runScript(async () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'deskline-prebuild-'));
  const runPrebuild = (...args: string[]) =>
    waitForSuccess(
      spawnExpo(['prebuild', projectDirectory, '--no-install', '--platform', 'ios', ...args]),
    );
  try {
    for (const entry of PROJECT_ENTRIES) {
      const source = path.join(ROOT_DIRECTORY, entry);
      cpSync(source, path.join(projectDirectory, entry), { recursive: true });
    }
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    await runPrebuild();
    checkProject(projectDirectory);
    // A prebuild over an existing project must not add the target again.
    await runPrebuild('--no-clean');
    checkProject(projectDirectory);
    console.log('ios: the app embeds the notification service extension');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
});
