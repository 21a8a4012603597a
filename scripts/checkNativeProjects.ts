import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidManifest } from './nativeProjects/androidManifest';
import { checkIosPropertyLists } from './nativeProjects/iosPropertyLists';
import { checkNotificationExtension } from './nativeProjects/notificationExtension';
import { ROOT_DIRECTORY, runScript, spawnExpo, waitForSuccess } from './processes';

const PROJECT_ENTRIES = ['app.config.ts', 'package.json', 'assets', 'plugins'];

function copyProject(projectDirectory: string): void {
  for (const entry of PROJECT_ENTRIES) {
    const source = path.join(ROOT_DIRECTORY, entry);
    cpSync(source, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
}

async function checkPrebuild(projectDirectory: string, ...args: string[]): Promise<void> {
  await waitForSuccess(spawnExpo(['prebuild', projectDirectory, '--no-install', ...args]));
  await checkAndroidManifest(projectDirectory);
  checkIosPropertyLists(projectDirectory);
  checkNotificationExtension(projectDirectory);
}

runScript(async () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'deskline-prebuild-'));
  try {
    copyProject(projectDirectory);
    await checkPrebuild(projectDirectory);
    // A prebuild over existing projects must not add a target or a service again.
    await checkPrebuild(projectDirectory, '--no-clean');
    console.log('The native projects have the expected permissions, services and extension');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
});
