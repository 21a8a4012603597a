import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Bundle, exportBundles } from './exportBundles';
import { ROOT_DIRECTORY, runScript } from './processes';

const NON_PRODUCTION_SOURCE = /^\/?(dev|e2e|src\/testing)\/|\.test\.tsx?$/;

function readTestCredentials(): string[] {
  const accounts: { domain: string; userId: string; password: string }[] = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'dev/accounts.json'), 'utf8'),
  );
  return [
    ...new Set(accounts.flatMap(({ domain, userId, password }) => [domain, userId, password])),
  ];
}

function checkBundle({ platform, bytecodePath, sourceMapPath, sizeMb }: Bundle): void {
  const bundle = readFileSync(bytecodePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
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
  console.log(`${platform}: ${sizeMb} MB, with no development code and no test login`);
}

runScript(async () => (await exportBundles()).forEach(checkBundle));
