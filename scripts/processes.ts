import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

// Without these, the Expo CLI contacts the internet at start-up.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export interface ProcessOptions {
  env?: Record<string, string>;
  stdio?: SpawnOptions['stdio'];
}

export function spawnExpo(args: string[], { env, stdio = 'inherit' }: ProcessOptions = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
    stdio,
  });
}

export function spawnPython(args: string[], { env, stdio = 'inherit' }: ProcessOptions = {}) {
  return spawn('poetry', ['run', 'python', ...args], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, PYTHONUNBUFFERED: '1', ...env },
    stdio,
  });
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Rejects unless `child` exits with code 0. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${child.spawnargs.join(' ')} exited with code ${exitCode}`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill();
  await once(child, 'exit');
}

/** Runs a script's `main`, reporting a failure in one line instead of a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
