import type { CallParticipant, CallSession, IncomingCallEvent } from 'expo-callkit-telecom';

// An in-memory expo-callkit-telecom, modelled on its CallManager and its patched event queue.

type Listener = (event: never) => void;

const QUEUED_EVENT_NAMES = ['reported', 'answered', 'ended'];
const listeners = new Map<string, Listener>();
const queuedEvents = new Map<string, object>();
let session: CallSession | null = null;

function emit(name: string, event: object = {}): void {
  const payload = { id: session?.id, ...event };
  const listener = listeners.get(name);
  if (listener) listener(payload as never);
  else if (QUEUED_EVENT_NAMES.includes(name)) queuedEvents.set(name, payload);
}

function createSubscriber(name: string) {
  return (listener: Listener) => {
    listeners.set(name, listener);
    const queuedEvent = queuedEvents.get(name);
    queuedEvents.delete(name);
    if (queuedEvent) listener(queuedEvent as never);
    return { remove: () => listeners.delete(name) };
  };
}

function addSession(party: CallParticipant, incomingCallEvent?: IncomingCallEvent): void {
  if (session) throw new Error('A call session already exists');
  session = {
    id: 'F47AC10B-58CC-4372-A567-0E02B2C3D479',
    options: { hasVideo: false },
    origin: incomingCallEvent ? 'incoming' : 'outgoingApp',
    status: incomingCallEvent ? 'ringing' : 'connecting',
    remoteParticipants: [party],
    incomingCallEvent,
    isMuted: false,
    isOnHold: false,
  };
  emit(incomingCallEvent ? 'reported' : 'started');
}

function updateSession(changes: Partial<CallSession>): void {
  session = session && { ...session, ...changes };
}

function answerSession(): void {
  updateSession({ status: 'connecting' });
  emit('answered', { requestId: 'request-1' });
}

export const callKitModule = {
  answerCall: jest.fn(async () => answerSession()),
  getActiveCallSession: async () => session,
  reportIncomingCall: jest.fn(async (event: IncomingCallEvent) => addSession(event.caller, event)),
  startOutgoingCall: jest.fn(async (party: CallParticipant) => addSession(party)),
  reportOutgoingCallConnected: jest.fn(async () => updateSession({ status: 'connected' })),
  fulfillIncomingCallConnected: jest.fn(async () => updateSession({ status: 'connected' })),
  failIncomingCallConnected: jest.fn(),
  reportCallEnded: jest.fn(async () => void (session = null)),
  setMuted: jest.fn(),
  setHeld: jest.fn(),
  addIncomingCallReportedListener: createSubscriber('reported'),
  addOutgoingCallStartedListener: createSubscriber('started'),
  addCallAnsweredListener: createSubscriber('answered'),
  addCallEndedListener: createSubscriber('ended'),
  addSetMutedActionListener: createSubscriber('muted'),
  addSetHeldActionListener: createSubscriber('held'),
  addDTMFListener: createSubscriber('dtmf'),
  addCallIntentReceivedListener: createSubscriber('intent'),
};

/** What the operating system, and the user on its call screen, can do. */
export const systemCallScreen = {
  getSession: () => session,
  emit,
  receivePush(serverCallId: string) {
    const caller = { id: '+14155550142' };
    addSession(caller, { eventId: 'event-1', serverCallId, hasVideo: false, caller });
  },
  answer: answerSession,
  end() {
    emit('ended', { session });
    session = null;
  },
  reset() {
    session = null;
    queuedEvents.clear();
  },
};
