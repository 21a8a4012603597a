import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

import { hasExited } from './processes';

const POLL_INTERVAL_MS = 200;

/** Returns `port` if it is free, or any free port for 0. Rejects if it is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Resolves to true once the API is healthy, or to false if its process exits first. */
export async function waitForApi(apiUrl: string, apiProcess: ChildProcess): Promise<boolean> {
  while (!hasExited(apiProcess)) {
    const response = await fetch(`${apiUrl}/health`).catch(() => undefined);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('This machine has no network address that a phone can reach.');
  return lanInterface.address;
}
