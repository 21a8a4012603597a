import { resolveRemoteParty } from '@/contacts/names';
import { getAdapters } from '@/device/adapters';
import type { SystemCall, SystemCallEndReason, SystemCallParty } from '@/device/calls/types';
import { showToast } from '@/ui/toast';

import { endLocalCalls } from '../actions/endCall';
import { type Call, type CallStoreState, useCallStore } from '../state/callStore';
import { selectHasLocalCall, selectLocalCalls, selectRingingCalls } from '../state/selectors';

function toSystemParty({ remoteNumber, remoteName, queueName }: Call): SystemCallParty {
  const { title, name } = resolveRemoteParty(remoteNumber, remoteName);
  return {
    number: remoteNumber,
    displayName: queueName ? `${title} · ${queueName}` : title,
    hasName: Boolean(name ?? queueName),
  };
}

function isObsolete({ incomingCallId, status }: SystemCall, state: CallStoreState): boolean {
  // The user dialed while it rang. The ringing call moves to the in-app card, as a waiting call.
  if (selectHasLocalCall(state)) return status === 'ringing';
  if (state.pendingJoinCount > 0) return false;
  if (!incomingCallId || status === 'connected') return true;
  const isKnown = incomingCallId in state.calls;
  return isKnown && !selectRingingCalls(state).some(({ id }) => id === incomingCallId);
}

function getEndReason(systemCall: SystemCall, state: CallStoreState): SystemCallEndReason {
  if (systemCall.status !== 'ringing') return 'remoteEnded';
  return state.calls[systemCall.incomingCallId ?? '']?.answeredAt
    ? 'answeredElsewhere'
    : 'unanswered';
}

async function startOutgoing(call: Call): Promise<void> {
  try {
    await getAdapters().systemCall.startOutgoing(toSystemParty(call));
  } catch {
    // Without a system call there is no audio session, so the far end would hear silence.
    endLocalCalls();
    showToast({ message: 'Your phone is busy with another call.', tone: 'danger' });
  }
}

async function startSystemCall(state: CallStoreState): Promise<void> {
  const [localCall] = selectLocalCalls(state);
  if (localCall) return startOutgoing(localCall);

  const [ringingCall] = selectRingingCalls(state);
  if (!ringingCall || ringingCall.id === state.inAppRingingCallId) return;
  if (state.pendingJoinCount > 0) return;
  const { systemCall } = getAdapters();
  const isShown = await systemCall.reportIncoming(ringingCall.id, toSystemParty(ringingCall));
  if (!isShown) useCallStore.setState({ inAppRingingCallId: ringingCall.id });
}

async function showCardIfSystemCannot({ incomingCallId }: SystemCall): Promise<void> {
  if (useCallStore.getState().inAppRingingCallId === incomingCallId) return;
  const isShown = await getAdapters().systemCall.canShowIncoming();
  if (!isShown) useCallStore.setState({ inAppRingingCallId: incomingCallId });
}

async function reconcileSystemCall(): Promise<void> {
  const adapter = getAdapters().systemCall;
  const systemCall = await adapter.getCall();
  const state = useCallStore.getState();

  if (!systemCall) return startSystemCall(state);
  const isRinging = systemCall.status === 'ringing';
  const localCalls = selectLocalCalls(state);
  const isAnsweredInApp = localCalls.some(({ id }) => id === systemCall.incomingCallId);
  if (isRinging && isAnsweredInApp) return adapter.answer();
  if (isObsolete(systemCall, state)) {
    await adapter.reportEnded(getEndReason(systemCall, state));
    return startSystemCall(useCallStore.getState());
  }
  if (isRinging) return showCardIfSystemCannot(systemCall);
  const isAnswered = localCalls.some((call) => call.state !== 'dialing');
  if (systemCall.status === 'connecting' && isAnswered) await adapter.reportConnected();
}

let lastSync = Promise.resolve();

/** Makes the phone's one system call match the store. Runs are queued, never concurrent. */
export function syncSystemCall(): void {
  lastSync = lastSync
    .then(reconcileSystemCall)
    .catch((error: unknown) => console.warn('The system call could not be updated', error));
}
