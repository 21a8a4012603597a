import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getAdapters, setAdapters } from '@/device/adapters';
import { createSystemCallAdapter } from '@/device/calls/systemCall';
import { getRequestBodies, mockApi } from '@/testing/api';
import { getAudioChannel } from '@/testing/calls/adapters';
import { callKitModule, systemCallScreen } from '@/testing/calls/callKit';
import { createCall, createJoin, createRingingCall } from '@/testing/calls/factories';
import { establishCall, receiveCallState, startCallService } from '@/testing/calls/service';

import { answerCall } from '../actions/answerCall';
import { useCallStore } from '../state/callStore';
import { selectInAppRingingCall, selectLocalCalls } from '../state/selectors';

jest.mock(
  'expo-callkit-telecom',
  () => jest.requireActual('@/testing/calls/callKit').callKitModule,
);

beforeEach(() => {
  systemCallScreen.reset();
  const adapters = getAdapters();
  setAdapters({ ...adapters, systemCall: createSystemCallAdapter(adapters.notifications) });
});

function waitForSystemStatus(expectedStatus: string | undefined) {
  return waitFor(() => expect(systemCallScreen.getSession()?.status).toBe(expectedStatus));
}

function expectEndReason(expectedReason: string) {
  expect(callKitModule.reportCallEnded).toHaveBeenCalledWith(expect.any(String), expectedReason);
}

async function startRinging() {
  startCallService();
  await receiveCallState(createRingingCall());
  await waitForSystemStatus('ringing');
}

async function startConnectedCall() {
  startCallService();
  await establishCall();
  await waitForSystemStatus('connected');
}

describe('a call that a push reported before JavaScript started', () => {
  test('an answer sends one request and makes the call active', async () => {
    mockApi.onGet('/calls/call-a').reply(200, createRingingCall());
    mockApi.onPost('/calls/call-a/answer').reply(200, createCall({ join: createJoin() }));
    systemCallScreen.receivePush('call-a');
    systemCallScreen.answer();

    startCallService();

    await waitForSystemStatus('connected');
    expect(getRequestBodies('/calls/call-a/answer')).toHaveLength(1);
    expect(selectLocalCalls(useCallStore.getState())).toMatchObject([{ state: 'active' }]);
    expect(callKitModule.fulfillIncomingCallConnected).toHaveBeenCalledWith('request-1');
  });

  test('a decline reaches the server', async () => {
    systemCallScreen.receivePush('call-a');
    systemCallScreen.end();

    startCallService();

    await waitFor(() => expect(getRequestBodies('/calls/call-a/decline')).toHaveLength(1));
  });

  test('ringing stops when the fetched call has already ended', async () => {
    mockApi.onGet('/calls/call-a').reply(200, createRingingCall({ state: 'ended' }));
    systemCallScreen.receivePush('call-a');

    startCallService();

    await waitForSystemStatus(undefined);
    expectEndReason('unanswered');
    expect(mockApi.history.post).toEqual([]);
  });

  test('ringing stops when the caller hangs up later', async () => {
    mockApi.onGet('/calls/call-a').reply(200, createRingingCall());
    systemCallScreen.receivePush('call-a');
    startCallService();
    await waitFor(() => expect(useCallStore.getState().calls).toHaveProperty('call-a'));
    expect(systemCallScreen.getSession()?.status).toBe('ringing');

    await receiveCallState(createRingingCall({ state: 'ended' }));

    await waitForSystemStatus(undefined);
    expect(callKitModule.reportIncomingCall).not.toHaveBeenCalled();
  });

  test("ringing stops when the call is another user's", async () => {
    systemCallScreen.receivePush('unknown-call');

    startCallService();

    await waitForSystemStatus(undefined);
    expectEndReason('failed');
  });

  test('an upper-case UUID ends the same call', async () => {
    systemCallScreen.receivePush('CALL-A');
    systemCallScreen.end();

    startCallService();

    await waitFor(() => expect(getRequestBodies('/calls/call-a/decline')).toHaveLength(1));
  });
});

describe('a ringing call', () => {
  test('shows the name on the system screen, and no in-app card', async () => {
    await startRinging();

    expect(systemCallScreen.getSession()?.remoteParticipants).toEqual([
      { id: '+14155550142', displayName: 'Elena Marsh' },
    ]);
    expect(selectInAppRingingCall(useCallStore.getState())).toBeUndefined();
  });

  test('uses the in-app card when the system refuses it', async () => {
    callKitModule.reportIncomingCall.mockRejectedValueOnce(new Error('filteredByDoNotDisturb'));
    startCallService();

    await receiveCallState(createRingingCall());

    await waitFor(() => expect(selectInAppRingingCall(useCallStore.getState())).toBeDefined());
  });

  test('uses the in-app card on Android without notification permission', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(getAdapters().notifications.getPermission).mockResolvedValue('denied');

    await startRinging();

    await waitFor(() => expect(selectInAppRingingCall(useCallStore.getState())).toBeDefined());
    platform.restore();
  });

  test('an answer in the app connects the same system call', async () => {
    mockApi.onPost('/calls/call-a/answer').reply(() => [200, createCall({ join: createJoin() })]);
    await startRinging();

    await answerCall('call-a');

    await waitForSystemStatus('connected');
    expect(callKitModule.reportCallEnded).not.toHaveBeenCalled();
    expect(getRequestBodies('/calls/call-a/answer')).toHaveLength(1);
  });

  test('is not reported as missed when the desk phone answers', async () => {
    await startRinging();

    await receiveCallState(createCall({ deviceId: 'desk-1', deviceType: 'desk' }));

    await waitForSystemStatus(undefined);
    expectEndReason('answeredElsewhere');
  });

  test('moves to the in-app card when the answer request fails', async () => {
    mockApi.onPost('/calls/call-a/answer').networkError();
    await startRinging();

    systemCallScreen.answer();

    await waitForSystemStatus(undefined);
    expect(selectInAppRingingCall(useCallStore.getState())?.id).toBe('call-a');
  });
});

describe('a connected call', () => {
  test('End on the system screen ends it and releases the microphone', async () => {
    await startConnectedCall();

    systemCallScreen.end();

    expect(getAudioChannel().close).toHaveBeenCalled();
    await waitFor(() => expect(getRequestBodies('/calls/call-a/end')).toHaveLength(1));
  });

  test('End on the system screen keeps a second, held call', async () => {
    await startConnectedCall();
    await receiveCallState(createCall({ id: 'call-b', state: 'held' }));

    systemCallScreen.end();

    await waitForSystemStatus('connected');
    expect(getRequestBodies('/calls/call-a/end')).toHaveLength(1);
    expect(selectLocalCalls(useCallStore.getState())).toMatchObject([{ id: 'call-b' }]);
    expect(getAudioChannel().close).not.toHaveBeenCalled();
  });

  test('Mute on the system screen mutes the microphone', async () => {
    await startConnectedCall();

    systemCallScreen.emit('muted', { isMuted: true });

    expect(getAudioChannel().setMuted).toHaveBeenLastCalledWith(true);
  });

  test('a cellular call holds it, and its end resumes it', async () => {
    mockApi.onPost('/calls/call-a/hold').reply(() => [200, createCall({ state: 'held' })]);
    mockApi.onPost('/calls/call-a/resume').reply(() => [200, createCall()]);
    await startConnectedCall();
    const getState = () => useCallStore.getState().calls['call-a']?.state;

    systemCallScreen.emit('held', { isOnHold: true });
    await waitFor(() => expect(getState()).toBe('held'));

    systemCallScreen.emit('held', { isOnHold: false });
    await waitFor(() => expect(getState()).toBe('active'));
  });

  test('a waiting call rings on the system screen once the first call ends', async () => {
    await startConnectedCall();
    await receiveCallState(createRingingCall({ id: 'call-b' }));
    expect(callKitModule.reportIncomingCall).not.toHaveBeenCalled();

    await receiveCallState(createCall({ state: 'ended' }));

    await waitForSystemStatus('ringing');
  });

  test('it ends when the system grants no audio session', async () => {
    callKitModule.startOutgoingCall.mockRejectedValueOnce(new Error('maximumCallGroupsReached'));
    startCallService();
    mockApi.onPost('/calls/call-a/end').reply(() => [200, createCall({ state: 'ended' })]);

    await establishCall();

    await waitFor(() => expect(getRequestBodies('/calls/call-a/end')).toHaveLength(1));
  });
});
