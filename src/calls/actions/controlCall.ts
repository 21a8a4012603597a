import { api } from '@/api/client';
import type { Schemas } from '@/api/types';
import { getAdapters } from '@/device/adapters';

import { setMicrophoneMuted } from '../engine/audioSession';
import { useCallStore } from '../state/callStore';
import { ensureMicrophone } from './ensureMicrophone';
import { requestJoin } from './requestJoin';
import { runCallAction } from './runCallAction';
import { showCallError } from './showCallError';

export type TransferMode = Schemas['TransferRequest']['mode'];

function warnOfSystemFailure(error: unknown): void {
  console.warn('The system call rejected an action', error);
}

export function setMuted(isMuted: boolean): void {
  setMicrophoneMuted(isMuted);
  getAdapters().systemCall.setMuted(isMuted).catch(warnOfSystemFailure);
}

export function holdCall(id: string): Promise<boolean> {
  return runCallAction('Putting the call on hold…', () =>
    api.post('/calls/{id}/hold', { path: { id } }),
  );
}

/** The server holds the user's other call, so this is also Swap. */
export function resumeCall(id: string): Promise<boolean> {
  useCallStore.setState({ systemHeldCallId: null });
  getAdapters().systemCall.resume().catch(warnOfSystemFailure);
  return runCallAction('Resuming the call…', () =>
    api.post('/calls/{id}/resume', { path: { id } }),
  );
}

let lastDtmfRequest: Promise<unknown> = Promise.resolve();

/** Requests are queued: concurrent ones could reach the far end out of order. */
export function sendDtmf(id: string, digits: string): void {
  lastDtmfRequest = lastDtmfRequest
    .then(() => api.post('/calls/{id}/dtmf', { path: { id }, body: { digits } }))
    .catch((error: unknown) => showCallError(error));
}

export function transferCall(id: string, to: string, mode: TransferMode): Promise<boolean> {
  return runCallAction('Transferring…', () =>
    api.post('/calls/{id}/transfer', { path: { id }, body: { to, mode } }),
  );
}

export function completeTransfer(id: string): Promise<boolean> {
  return runCallAction('Completing the transfer…', () =>
    api.post('/calls/{id}/complete', { path: { id } }),
  );
}

export function cancelTransfer(id: string): Promise<boolean> {
  return runCallAction('Canceling the transfer…', () =>
    api.post('/calls/{id}/cancel-transfer', { path: { id } }),
  );
}

export function addParticipant(id: string, to: string): Promise<boolean> {
  return runCallAction('Adding to the call…', () =>
    api.post('/calls/{id}/conference', { path: { id }, body: { to } }),
  );
}

export function removeParticipant(id: string, participantId: string): Promise<boolean> {
  const path = { id, participant_id: participantId };
  return runCallAction('Removing from the call…', () =>
    api.delete('/calls/{id}/participants/{participant_id}', { path }),
  );
}

export function moveToDesk(id: string): Promise<boolean> {
  return runCallAction('Ringing your desk phone…', () =>
    api.post('/calls/{id}/move', { path: { id }, body: { to: 'desk' } }),
  );
}

export function cancelMove(id: string): Promise<boolean> {
  return runCallAction('Canceling the move…', () =>
    api.post('/calls/{id}/cancel-move', { path: { id } }),
  );
}

export async function moveToMobile(id: string): Promise<void> {
  try {
    if (!(await ensureMicrophone())) return;
    await requestJoin(() => api.post('/calls/{id}/move', { path: { id }, body: { to: 'mobile' } }));
  } catch (error) {
    showCallError(error, () => moveToMobile(id));
  }
}
