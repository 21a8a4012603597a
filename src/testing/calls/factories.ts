import type { Call } from '@/calls/state/callStore';
import type { CallJoin } from '@/device/calls/types';
import type { CallRecord } from '@/history/queries';

import { TEST_SESSION } from '../session';

type Participant = Call['participants'][number];

export function createJoin(token = 'token-1'): CallJoin {
  return {
    token,
    uri: `sip:${token}@pbx.test`,
    websocketUrl: 'wss://pbx.test/sip',
    sipUri: 'sip:device@pbx.test',
    sipUsername: 'device',
    sipPassword: 'secret',
    iceServers: [],
  };
}

function createParticipant(number: string, name: string): Participant {
  return { id: number, number, name, userId: null, state: 'active', isSelf: false, isHost: false };
}

export function createParticipants(partyCount: number): Participant[] {
  const host = { ...createParticipant('201', 'Maya Okafor'), isSelf: true, isHost: true };
  const guests = Array.from({ length: partyCount - 1 }, (_, index) =>
    createParticipant(`30${index + 1}`, `Guest ${index + 1}`),
  );
  return [host, ...guests];
}

let lastVersion = 0;

/** An active call on this phone. Each result is a newer version than the one before. */
export function createCall(overrides: Partial<Call> = {}): Call {
  const currentTime = new Date().toISOString();
  return {
    id: 'call-a',
    version: ++lastVersion,
    state: 'active',
    direction: 'out',
    remoteNumber: '+14155550142',
    remoteName: 'Elena Marsh',
    callerIdUsed: '+14155550100',
    lineLabel: 'Main line',
    deviceId: TEST_SESSION.deviceId,
    deviceType: 'mobile',
    ringingDeviceIds: [],
    parties: ['201', '+14155550142'],
    participants: createParticipants(2),
    startedAt: currentTime,
    answeredAt: currentTime,
    heldAt: null,
    endedAt: null,
    endReason: null,
    isHeldByRemote: false,
    isReconnecting: false,
    movingTo: null,
    consultCallId: null,
    consultForCallId: null,
    queueId: null,
    queueName: null,
    join: null,
    ...overrides,
  };
}

export function createRingingCall(overrides: Partial<Call> = {}): Call {
  return createCall({
    state: 'ringing',
    direction: 'in',
    deviceId: null,
    deviceType: null,
    ringingDeviceIds: [TEST_SESSION.deviceId],
    answeredAt: null,
    ...overrides,
  });
}

export function createRecord(overrides: Partial<CallRecord> = {}): CallRecord {
  return {
    id: 'record-1',
    userId: 'user-1',
    direction: 'in',
    remote: '+14155550142',
    remoteName: 'Elena Marsh',
    startedAt: new Date().toISOString(),
    durationSec: 252,
    queueId: null,
    queueName: null,
    lineNumber: '+14155550100',
    lineLabel: 'Main line',
    endReason: 'remoteHungUp',
    hasVoicemail: false,
    ...overrides,
  };
}
