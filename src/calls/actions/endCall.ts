import { api } from '@/api/client';

import { applyCall, type Call, markCallLeft, useCallStore } from '../state/callStore';
import { refreshCalls } from '../state/refreshCalls';
import { isLocalCall, selectLocalCalls } from '../state/selectors';
import { runCallAction } from './runCallAction';

// The audio stops immediately, even offline; refreshCalls resends a hang-up that was lost.
async function leaveCall(id: string, action: 'end' | 'decline'): Promise<void> {
  markCallLeft(id);
  await api.post(`/calls/{id}/${action}`, { path: { id } }).then(applyCall, refreshCalls);
}

export function declineCall(id: string): Promise<void> {
  return leaveCall(id, 'decline');
}

export async function endCall(call: Call): Promise<void> {
  if (isLocalCall(useCallStore.getState(), call)) await leaveCall(call.id, 'end');
  else
    await runCallAction('Ending the call…', () =>
      api.post('/calls/{id}/end', { path: { id: call.id } }),
    );
}

export function endLocalCalls(): void {
  selectLocalCalls(useCallStore.getState()).forEach((call) => void endCall(call));
}
