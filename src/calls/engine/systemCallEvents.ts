import { isRetryable } from '@/api/ApiError';
import { getAdapters } from '@/device/adapters';
import type { SystemCallEvent } from '@/device/calls/types';

import { answerCall } from '../actions/answerCall';
import { holdCall, resumeCall, sendDtmf } from '../actions/controlCall';
import { declineCall, endCall } from '../actions/endCall';
import { startCall } from '../actions/startCall';
import { useCallStore } from '../state/callStore';
import { refreshCall } from '../state/refreshCalls';
import {
  isOnHold,
  selectForegroundCall,
  selectHasLocalCall,
  selectLocalCalls,
} from '../state/selectors';
import { setMicrophoneMuted } from './audioSession';
import { syncSystemCall } from './syncSystemCall';

/** Fetches the call that a push made the phone ring for: the caller may have hung up since. */
export async function refreshPushedCall(): Promise<void> {
  const { systemCall } = getAdapters();
  const callId = (await systemCall.getCall())?.incomingCallId;
  try {
    if (callId && !(callId in useCallStore.getState().calls)) await refreshCall(callId);
  } catch (error) {
    if (!isRetryable(error)) await systemCall.reportEnded('failed');
  }
  syncSystemCall();
}

async function handleAnswer(callId: string): Promise<void> {
  const isAnsweredInApp = selectLocalCalls(useCallStore.getState()).some(({ id }) => id === callId);
  if (isAnsweredInApp || (await answerCall(callId))) return syncSystemCall();
  // If the call is still ringing, the in-app card offers another attempt.
  useCallStore.setState({ inAppRingingCallId: callId });
  await getAdapters().systemCall.reportEnded('failed');
}

/** Ends the call that End in the app would. A held call stays, and gets a new system call. */
function handleEnd(incomingCallId: string | null): void {
  const state = useCallStore.getState();
  const call = selectHasLocalCall(state) && selectForegroundCall(state);
  if (call) void endCall(call);
  else if (incomingCallId) void declineCall(incomingCallId);
}

function findAudibleCallId(): string | undefined {
  return selectLocalCalls(useCallStore.getState()).find((call) => !isOnHold(call))?.id;
}

function handleHold(isHeld: boolean): void {
  const audibleCallId = findAudibleCallId();
  const { systemHeldCallId } = useCallStore.getState();
  if (isHeld && audibleCallId) {
    useCallStore.setState({ systemHeldCallId: audibleCallId });
    void holdCall(audibleCallId);
  }
  if (!isHeld && systemHeldCallId) void resumeCall(systemHeldCallId);
}

function handleDtmf(digits: string): void {
  const callId = findAudibleCallId();
  if (callId) sendDtmf(callId, digits);
}

export function handleSystemCallEvent(event: SystemCallEvent): void {
  switch (event.type) {
    case 'added':
      return void refreshPushedCall();
    case 'answered':
      return void handleAnswer(event.callId);
    case 'ended':
      return handleEnd(event.incomingCallId);
    case 'muted':
      return setMicrophoneMuted(event.isMuted);
    case 'held':
      return handleHold(event.isHeld);
    case 'dtmf':
      return handleDtmf(event.digits);
    case 'dialRequested':
      return void startCall(event.number);
  }
}
