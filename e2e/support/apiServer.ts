import { findFreePort, waitForApi } from '../../scripts/network';
import { spawnPython, stopProcess } from '../../scripts/processes';

export function getPreviewUrl(): string {
  if (!process.env.PREVIEW_URL) throw new Error('PREVIEW_URL was not set by the global setup');
  return process.env.PREVIEW_URL;
}

/** Starts the dev server on a temporary database. Each worker has its own, clock included. */
export async function startApiServer(workerIndex: number) {
  const { API_PORT } = process.env;
  const port = await findFreePort(API_PORT ? Number(API_PORT) + workerIndex : 0);
  const url = `http://127.0.0.1:${port}`;
  const apiProcess = spawnPython(['-m', 'dev', '--temporary-database'], {
    env: { API_PORT: String(port), PREVIEW_PORT: new URL(getPreviewUrl()).port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (!(await waitForApi(url, apiProcess))) {
    throw new Error(`The dev server exited with code ${apiProcess.exitCode}`);
  }
  return { url, stop: () => stopProcess(apiProcess) };
}
