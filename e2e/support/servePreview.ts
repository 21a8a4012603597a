import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { ROOT_DIRECTORY, spawnExpo, waitForSuccess } from '../../scripts/processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

async function exportPreview(): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  await waitForSuccess(spawnExpo([...args, 'dev'], { stdio: ['ignore', 'ignore', 'inherit'] }));
}

/** Exports and serves the preview, and publishes its address to the workers as PREVIEW_URL. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;
  if (!process.env.SKIP_EXPORT) await exportPreview();

  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, maxAge: 3600 }));
  await once(server.listen(Number(process.env.PREVIEW_PORT ?? 0), '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => {
    server.close().closeAllConnections();
  };
}
