import { type ChildProcess, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { findFreePort, getLanAddress, waitForApi } from './network';
import { runScript, spawnExpo, spawnPython, stopProcess } from './processes';

const isPhone = process.argv.includes('--phone');
const apiArgs = process.argv.slice(2).filter((arg) => arg !== '--phone');

async function getPort(variableName: string, defaultPort: number): Promise<string> {
  const port = process.env[variableName] ?? String(defaultPort);
  await findFreePort(Number(port)).catch(() => {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName}.`);
  });
  return port;
}

function checkServerPackages(): void {
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import flask']);
  if (result.error) throw new Error('Poetry is not installed. See https://python-poetry.org/docs.');
  if (result.status !== 0) {
    throw new Error("The server's packages are not installed. Run poetry install in server/.");
  }
}

function startApi(apiPort: string, previewPort: string): ChildProcess {
  const lanEnvironment = isPhone && {
    API_HOST: '0.0.0.0',
    PUBLIC_URL: `http://${getLanAddress()}:${apiPort}`,
  };
  return spawnPython(['-m', 'dev', ...apiArgs], {
    env: { API_PORT: apiPort, PREVIEW_PORT: previewPort, ...lanEnvironment },
  });
}

function startMetro(apiPort: string, previewPort: string): ChildProcess {
  const projectArgs = isPhone ? ['dev/phone', '--dev-client', '--scheme', 'deskline'] : ['dev'];
  return spawnExpo(['start', ...projectArgs, '--port', previewPort], {
    env: { EXPO_PUBLIC_API_PORT: apiPort },
  });
}

runScript(async () => {
  const apiPort = await getPort('API_PORT', 8000);
  const previewPort = await getPort('PREVIEW_PORT', 8081);
  checkServerPackages();

  const api = startApi(apiPort, previewPort);
  const children = [api];
  const stopChildren = () => Promise.all(children.map((child) => stopProcess(child)));
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  // An API that cannot start has printed the reason itself.
  if (await waitForApi(`http://127.0.0.1:${apiPort}`, api)) {
    children.push(startMetro(apiPort, previewPort));
    await Promise.race(children.map((child) => once(child, 'exit')));
  }
  process.exitCode = children.some((child) => child.exitCode) ? 1 : 0;
  await stopChildren();
});
