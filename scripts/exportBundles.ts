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

function findBundle(platform: string): Bundle {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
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
export async function exportBundles(): Promise<Bundle[]> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await waitForSuccess(
    spawnExpo(['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  return PLATFORMS.map(findBundle);
}
