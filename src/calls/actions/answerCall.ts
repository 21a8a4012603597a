import { api } from '@/api/client';

import { useCallStore } from '../state/callStore';
import { setMuted } from './controlCall';
import { ensureMicrophone } from './ensureMicrophone';
import { requestJoin } from './requestJoin';
import { showCallError } from './showCallError';

const pendingAnswers = new Map<string, Promise<boolean>>();

async function sendAnswer(id: string, endCurrent: boolean): Promise<boolean> {
  // This mute belongs to the previous call, whose channel is shared. A later one is for this call.
  const wasMuted = useCallStore.getState().isMuted;
  try {
    if (!(await ensureMicrophone())) return false;
    await requestJoin(() => api.post('/calls/{id}/answer', { path: { id }, body: { endCurrent } }));
    if (wasMuted) setMuted(false);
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
