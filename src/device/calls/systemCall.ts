import * as Calls from 'expo-callkit-telecom';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PermissionAdapter } from '../permission';
import type { SystemCall, SystemCallAdapter, SystemCallEvent, SystemCallParty } from './types';

const STATUSES: Record<Calls.CallSessionStatus, SystemCall['status'] | null> = {
  requesting: 'requesting',
  connecting: 'connecting',
  ringing: 'ringing',
  connected: 'connected',
  ended: null,
};

function toParticipant({ number, displayName, hasName }: SystemCallParty): Calls.CallParticipant {
  const participant = { id: number || 'anonymous', displayName };
  // CallKit ignores displayName when phoneNumber is set, and searches the phone's contacts instead.
  return !hasName && number.startsWith('+') ? { ...participant, phoneNumber: number } : participant;
}

// iOS formats UUIDs in upper case; the API uses lower case.
function getIncomingCallId(session: Calls.CallSession | null): string | null {
  return session?.incomingCallEvent?.serverCallId.toLowerCase() ?? null;
}

async function getCall(): Promise<SystemCall | null> {
  const session = await Calls.getActiveCallSession();
  const status = session && STATUSES[session.status];
  return status && { incomingCallId: getIncomingCallId(session), status };
}

async function updateSession(update: (session: Calls.CallSession) => Promise<void>): Promise<void> {
  const session = await Calls.getActiveCallSession();
  if (session) await update(session);
}

async function reportIncoming(callId: string, party: SystemCallParty): Promise<boolean> {
  try {
    await Calls.reportIncomingCall({
      eventId: randomUUID(),
      serverCallId: callId,
      hasVideo: false,
      caller: toParticipant(party),
    });
    return true;
  } catch {
    // The report is also rejected when the ring push reported the same call first.
    return (await getCall())?.incomingCallId === callId;
  }
}

function addListeners(
  emit: (event: SystemCallEvent) => void,
  onAnswerRequest: (requestId: string) => void,
): { remove(): void }[] {
  // plugins/call-task depends on onCallSessionAdded and onCallSessionUpdated having no listener.
  return [
    Calls.addIncomingCallReportedListener(async ({ id }) => {
      const session = await Calls.getActiveCallSession();
      if (session && session.id !== id) await Calls.reportCallEnded(id, 'unknown');
      emit({ type: 'added' });
    }),
    Calls.addOutgoingCallStartedListener(() => emit({ type: 'added' })),
    Calls.addCallAnsweredListener(async ({ requestId }) => {
      onAnswerRequest(requestId);
      const callId = getIncomingCallId(await Calls.getActiveCallSession());
      if (callId) emit({ type: 'answered', callId });
    }),
    Calls.addCallEndedListener(({ session }) =>
      emit({ type: 'ended', incomingCallId: getIncomingCallId(session) }),
    ),
    Calls.addSetMutedActionListener(({ isMuted }) => emit({ type: 'muted', isMuted })),
    Calls.addSetHeldActionListener(({ isOnHold }) => emit({ type: 'held', isHeld: isOnHold })),
    Calls.addDTMFListener(({ digits }) => emit({ type: 'dtmf', digits })),
    Calls.addCallIntentReceivedListener(({ handle }) =>
      emit({ type: 'dialRequested', number: handle }),
    ),
  ];
}

export function createSystemCallAdapter(notifications: PermissionAdapter): SystemCallAdapter {
  let answerRequestId: string | null = null;

  function takeAnswerRequestId(): string | null {
    const requestId = answerRequestId;
    answerRequestId = null;
    return requestId;
  }

  return {
    getCall,
    reportIncoming,
    canShowIncoming: async () =>
      Platform.OS === 'ios' || (await notifications.getPermission()) === 'granted',
    answer: () => updateSession(({ id }) => Calls.answerCall(id)),
    async startOutgoing(party) {
      await Calls.startOutgoingCall(toParticipant(party), { hasVideo: false });
    },
    reportConnected: () =>
      updateSession(async ({ id, origin }) => {
        const requestId = takeAnswerRequestId();
        if (origin !== 'incoming') await Calls.reportOutgoingCallConnected(id);
        else if (requestId) await Calls.fulfillIncomingCallConnected(requestId);
      }),
    reportEnded: (reason) =>
      updateSession(async ({ id }) => {
        const requestId = takeAnswerRequestId();
        if (requestId) await Calls.failIncomingCallConnected(id, requestId);
        await Calls.reportCallEnded(id, reason);
      }),
    setMuted: (isMuted) => updateSession(({ id }) => Calls.setMuted(id, isMuted)),
    resume: () =>
      updateSession(async ({ id, isOnHold }) => {
        if (isOnHold) await Calls.setHeld(id, false);
      }),
    subscribe(listener) {
      const subscriptions = addListeners(listener, (requestId) => {
        answerRequestId = requestId;
      });
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
