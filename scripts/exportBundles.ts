import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, spawnExpo, waitForSuccess } from './processes';

export interface Bundle {
  platform: string;
  bytecodePath: string;
  sourceMapPath: string;
  sizeMb: number;
}

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];

async function exportBundle(platform: string): Promise<Bundle> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  await waitForSuccess(spawnExpo(args, { stdio: ['ignore', 'ignore', 'inherit'] }));

  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No .hbc file in ${directory}`);
  const bytecodePath = path.join(directory, fileName);
  return {
    platform,
    bytecodePath,
    sourceMapPath: `${bytecodePath}.map`,
    sizeMb: Number((statSync(bytecodePath).size / 1e6).toFixed(2)),
  };
}

/** Exports the release Hermes bundles, with their debug information in separate source maps. */
export function exportBundles(): Promise<Bundle[]> {
  // One process compiles its bundles in sequence, so each platform has its own.
  return Promise.all(PLATFORMS.map(exportBundle));
}
