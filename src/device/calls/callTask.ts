import * as Calls from 'expo-callkit-telecom';
import { AppRegistry } from 'react-native';

// Equal to the task key in plugins/call-task/CallTask.kt.
const TASK_KEY = 'CallTask';
const POLL_INTERVAL_MS = 15_000;

/** Resolves one interval after the system call ends, so that the last request can finish. */
async function waitForCallEnd(): Promise<void> {
  let hadCall = true;
  while (hadCall) {
    hadCall = (await Calls.getActiveCallSession()) !== null;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Android runs JavaScript and its timers in the background only while a headless task is open. */
export function registerCallTask(): void {
  AppRegistry.registerHeadlessTask(TASK_KEY, () => waitForCallEnd);
}
