import { getDeviceId } from '@/auth/sessionStore';

import type { Call, CallStoreState } from './callStore';

export const MAX_PARTY_COUNT = 6;

export function isOnHold(call: Call): boolean {
  return call.state === 'held' || call.state === 'transferring';
}

export function isConference(call: Call): boolean {
  return call.participants.length > 2;
}

function selectLiveCalls({ calls, leftCallIds }: CallStoreState): Call[] {
  return Object.values(calls).filter(
    (call) => call.state !== 'ended' && !leftCallIds.includes(call.id),
  );
}

/** Incoming calls that ring on this phone, oldest first. */
export function selectRingingCalls(state: CallStoreState): Call[] {
  return selectLiveCalls(state).filter(
    (call) => call.state === 'ringing' && call.ringingDeviceIds.includes(getDeviceId() ?? ''),
  );
}

/** Dialed or answered calls, on any of the user's devices. */
export function selectOngoingCalls(state: CallStoreState): Call[] {
  return selectLiveCalls(state).filter((call) => call.deviceId !== null);
}

export function isLocalCall(state: CallStoreState, call: Call): boolean {
  const isMovingHere = call.movingTo === 'mobile' && call.id === state.joinedCallId;
  return call.deviceId === getDeviceId() || isMovingHere;
}

/** Calls whose audio is on this phone. */
export function selectLocalCalls(state: CallStoreState): Call[] {
  return selectOngoingCalls(state).filter((call) => isLocalCall(state, call));
}

export function selectHasLocalCall(state: CallStoreState): boolean {
  return selectLocalCalls(state).length > 0;
}

/** The call that the controls act on: local before remote, then audible before held. */
export function selectForegroundCall(state: CallStoreState): Call | undefined {
  const localCalls = selectLocalCalls(state);
  const candidates = localCalls.length > 0 ? localCalls : selectOngoingCalls(state);
  return (
    candidates.findLast((call) => !isOnHold(call)) ??
    candidates.findLast((call) => call.consultForCallId !== null) ??
    candidates.sort((a, b) => (a.heldAt ?? '').localeCompare(b.heldAt ?? '')).at(-1)
  );
}

/** The other call on the foreground call's device. */
export function selectBackgroundCall(state: CallStoreState): Call | undefined {
  const foregroundCall = selectForegroundCall(state);
  return selectOngoingCalls(state).find(
    (call) => call !== foregroundCall && call.deviceId === foregroundCall?.deviceId,
  );
}

/** The ringing call for the in-app card. The system call screen shows one call at a time. */
export function selectInAppRingingCall(state: CallStoreState): Call | undefined {
  const hasLocalCall = selectHasLocalCall(state);
  return selectRingingCalls(state).find(
    (call) => hasLocalCall || call.id === state.inAppRingingCallId,
  );
}
