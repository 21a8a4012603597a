import { api } from '@/api/client';

import { useCallStore } from '../state/callStore';
import { setMuted } from './controlCall';
import { ensureMicrophone } from './ensureMicrophone';
import { requestJoin } from './requestJoin';
import { showCallError } from './showCallError';

const pendingAnswers = new Map<string, Promise<boolean>>();

async function sendAnswer(id: string, endCurrent: boolean): Promise<boolean> {
  try {
    if (!(await ensureMicrophone())) return false;
    await requestJoin(() => api.post('/calls/{id}/answer', { path: { id }, body: { endCurrent } }));
    // A mute was meant for the previous call, whose channel this one shares.
    if (useCallStore.getState().isMuted) setMuted(false);
    return true;
  } catch (error) {
    showCallError(error);
    return false;
  }
}

/** Holds the current call, or ends it with `endCurrent`. Resolves to whether it succeeded. */
export function answerCall(id: string, { endCurrent = false } = {}): Promise<boolean> {
  const answer =
    pendingAnswers.get(id) ?? sendAnswer(id, endCurrent).finally(() => pendingAnswers.delete(id));
  pendingAnswers.set(id, answer);
  return answer;
}
