import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runScript, spawnExpo, waitForSuccess } from './processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_SOURCE = /^\/?(dev|e2e|src\/testing)\/|\.test\.tsx?$/;

function findBundleFile(platform: string, extension: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`No ${extension} file in ${directory}`);
  return path.join(directory, fileName);
}

function readTestCredentials(): string[] {
  const accounts: { domain: string; userId: string; password: string }[] = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'dev/accounts.json'), 'utf8'),
  );
  return [
    ...new Set(accounts.flatMap(({ domain, userId, password }) => [domain, userId, password])),
  ];
}

function checkBundle(platform: string): void {
  const bundlePath = findBundleFile(platform, '.hbc');
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(findBundleFile(platform, '.map'), 'utf8'),
  );
  if (!sources.includes('/src/shell/startApp.ts')) {
    throw new Error(`The ${platform} source map does not list /src/shell/startApp.ts`);
  }

  const violations = [
    ...sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    ...readTestCredentials().filter((credential) => bundle.includes(credential)),
  ];
  if (violations.length > 0) {
    throw new Error(`The ${platform} bundle contains: ${violations.join(', ')}`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, with no development code and no test login`);
}

runScript(async () => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await waitForSuccess(
    spawnExpo(['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]),
  );
  PLATFORMS.forEach(checkBundle);
});
