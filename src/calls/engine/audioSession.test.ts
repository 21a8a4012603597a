import { waitFor } from '@testing-library/react-native';

import { dispatchSocketConnect } from '@/api/socketEvents';
import { getAdapters } from '@/device/adapters';
import { getRequestBodies, mockApi, setOnline } from '@/testing/api';
import { getAudioChannel } from '@/testing/calls/adapters';
import { createCall, createJoin, createRingingCall } from '@/testing/calls/factories';
import { establishCall, receiveCallState, startCallService } from '@/testing/calls/service';
import { useToastStore } from '@/ui/toast';

import { answerCall } from '../actions/answerCall';
import { holdCall, moveToMobile, resumeCall, setMuted } from '../actions/controlCall';
import { endLocalCalls } from '../actions/endCall';
import { useCallStore } from '../state/callStore';
import { selectLocalCalls } from '../state/selectors';
import { handleSystemCallEvent } from './systemCallEvents';

const getAudioStatus = () => useCallStore.getState().audioStatus;
const getLocalCalls = () => selectLocalCalls(useCallStore.getState());
const getChannelCount = () => jest.mocked(getAdapters().callAudio.connect).mock.calls.length;

function allowRejoin() {
  mockApi
    .onPost('/calls/call-a/join')
    .reply(() => [200, createCall({ join: createJoin('token-2') })]);
}

beforeEach(startCallService);
afterEach(() => jest.useRealTimers());

test('hold and resume three times keep one open, unmuted channel', async () => {
  mockApi.onPost('/calls/call-a/hold').reply(() => [200, createCall({ state: 'held' })]);
  mockApi.onPost('/calls/call-a/resume').reply(() => [200, createCall()]);
  await establishCall();

  for (let round = 0; round < 3; round++) {
    await holdCall('call-a');
    expect(getLocalCalls()).toMatchObject([{ state: 'held' }]);
    await resumeCall('call-a');
    expect(getLocalCalls()).toMatchObject([{ state: 'active' }]);
  }

  expect(getChannelCount()).toBe(1);
  expect(getAudioChannel().close).not.toHaveBeenCalled();
  expect(getAudioChannel().setMuted).not.toHaveBeenCalledWith(true);
});

test('End and answer keeps the channel although the first call ends first', async () => {
  await establishCall();
  await receiveCallState(createRingingCall({ id: 'call-b' }));
  mockApi.onPost('/calls/call-b/answer').reply(async () => {
    await receiveCallState(createCall({ state: 'ended' }));
    return [200, createCall({ id: 'call-b', join: createJoin() })];
  });

  await answerCall('call-b', { endCurrent: true });

  expect(getLocalCalls()).toMatchObject([{ id: 'call-b' }]);
  expect(getChannelCount()).toBe(1);
  expect(getAudioChannel().close).not.toHaveBeenCalled();
});

test('a waiting call is answered unmuted', async () => {
  await establishCall();
  setMuted(true);
  await receiveCallState(createRingingCall({ id: 'call-b' }));
  mockApi
    .onPost('/calls/call-b/answer')
    .reply(200, createCall({ id: 'call-b', join: createJoin() }));

  await answerCall('call-b');

  expect(getAudioChannel().setMuted).toHaveBeenLastCalledWith(false);
});

test('a mute on the system call screen while the answer is pending is kept', async () => {
  await receiveCallState(createRingingCall());
  mockApi.onPost('/calls/call-a/answer').reply(() => {
    handleSystemCallEvent({ type: 'muted', isMuted: true });
    return [200, createCall({ join: createJoin() })];
  });

  await answerCall('call-a');

  expect(getAudioChannel().setMuted).toHaveBeenLastCalledWith(true);
});

test('the channel closes once the desk phone has the call', async () => {
  await establishCall();
  await receiveCallState(createCall({ movingTo: 'desk' }));
  expect(getAudioChannel().close).not.toHaveBeenCalled();

  await receiveCallState(createCall({ deviceId: 'desk-1', deviceType: 'desk' }));

  expect(getAudioChannel().close).toHaveBeenCalled();
});

test('Move to mobile keeps its channel while the desk phone still has the call', async () => {
  const deskCall = { deviceId: 'desk-1', deviceType: 'desk' } as const;
  await receiveCallState(createCall(deskCall));
  mockApi
    .onPost('/calls/call-a/move')
    .reply(200, createCall({ ...deskCall, movingTo: 'mobile', join: createJoin() }));

  await moveToMobile('call-a');

  expect(getAudioChannel().close).not.toHaveBeenCalled();
});

test('a 3 s network drop rejoins the same call', async () => {
  await establishCall();
  allowRejoin();
  jest.useFakeTimers();

  setOnline(false);
  await jest.advanceTimersByTimeAsync(3000);
  expect(getAudioStatus()).toBe('reconnecting');
  setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);
  getAudioChannel().onConnected();

  expect(getAudioChannel().join.token).toBe('token-2');
  expect(getAudioChannel(0).close).toHaveBeenCalled();
  expect(getAudioStatus()).toBe('connected');
  expect(getLocalCalls()).toMatchObject([{ id: 'call-a' }]);
});

test('a rejoined channel stays muted', async () => {
  await establishCall();
  allowRejoin();
  setMuted(true);

  getAudioChannel().onLost();

  await waitFor(() => expect(getChannelCount()).toBe(2));
  expect(getAudioChannel().setMuted).toHaveBeenLastCalledWith(true);
});

test('a channel that only the server lost is replaced', async () => {
  await establishCall();
  allowRejoin();

  await receiveCallState(createCall({ isReconnecting: true }));

  await waitFor(() => expect(getChannelCount()).toBe(2));
});

test('the call drops after 30 s without a connection', async () => {
  await establishCall();
  jest.useFakeTimers();

  setOnline(false);
  await jest.advanceTimersByTimeAsync(29_000);
  expect(getLocalCalls()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getLocalCalls()).toEqual([]);
  expect(getAudioChannel().close).toHaveBeenCalled();
  expect(useToastStore.getState().toast?.message).toMatch('The call dropped');
});

test('a restarted app rejoins its live call', async () => {
  mockApi.onGet('/calls').reply(200, { items: [createCall()] });
  allowRejoin();

  dispatchSocketConnect();

  await waitFor(() => expect(getChannelCount()).toBe(1));
});

test('a hang-up while offline is sent after the reconnect', async () => {
  await establishCall();
  mockApi.onGet('/calls').reply(200, { items: [createCall()] });
  setOnline(false);
  endLocalCalls();
  expect(getAudioChannel().close).toHaveBeenCalled();
  await new Promise((resolve) => setTimeout(resolve));

  setOnline(true);
  dispatchSocketConnect();

  await waitFor(() => expect(getRequestBodies('/calls/call-a/end')).toHaveLength(1));
  expect(getChannelCount()).toBe(1);
});

test('a call that ended while the socket was down closes on reconnect', async () => {
  await establishCall();
  mockApi.onGet('/calls').reply(200, { items: [] });
  mockApi.onGet('/calls/call-a').reply(200, createCall({ state: 'ended' }));

  dispatchSocketConnect();

  await waitFor(() => expect(getAudioChannel().close).toHaveBeenCalled());
});
