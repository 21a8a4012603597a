import { act, screen, waitFor, within } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import type { AudioRoute } from '@/device/calls/types';
import { getRequestBodies, mockApi } from '@/testing/api';
import { getAudioChannel } from '@/testing/calls/adapters';
import {
  createCall,
  createJoin,
  createParticipants,
  createRingingCall,
} from '@/testing/calls/factories';
import { establishCall, receiveCallState, startCallService } from '@/testing/calls/service';
import { pressButton } from '@/testing/interactions';
import { getCurrentUrl, renderScreen } from '@/testing/render';

import { CallOverlay } from '../CallOverlay';
import { useCallStore } from '../state/callStore';
import { ActiveCallScreen } from './ActiveCallScreen';

const SECOND_CALL = { id: 'call-b', remoteNumber: '204', remoteName: 'Daniel Reyes' };

beforeEach(async () => {
  startCallService();
  await establishCall();
  renderScreen(
    <>
      <ActiveCallScreen />
      <CallOverlay />
    </>,
    { path: 'call', url: '/call' },
  );
});

test('Mute silences the microphone and tells the system', async () => {
  await pressButton('Mute');

  expect(getAudioChannel().setMuted).toHaveBeenLastCalledWith(true);
  expect(getAdapters().systemCall.setMuted).toHaveBeenCalledWith(true);
});

test('a connected headset turns Speaker into a choice of outputs', async () => {
  const headset = { kind: 'bluetooth', name: 'Office Buds' } as const;
  act(() => useCallStore.setState({ audioRoute: { isSpeakerOn: false, headset } }));

  await pressButton('Audio output, Bluetooth');

  expect(screen.getByRole('radio', { name: /Office Buds/, checked: true })).toBeOnTheScreen();
});

test('the choice of outputs does not reopen when the headset reconnects', async () => {
  const setHeadset = (headset: AudioRoute['headset']) =>
    act(() => useCallStore.setState({ audioRoute: { isSpeakerOn: false, headset } }));
  setHeadset({ kind: 'wired', name: 'Headphones' });
  await pressButton('Audio output, Headset');

  setHeadset(null);
  setHeadset({ kind: 'wired', name: 'Headphones' });

  expect(screen.queryByRole('radio')).toBeNull();
});

test('the keypad sends each key as DTMF, in order', async () => {
  mockApi.onPost('/calls/call-a/dtmf').reply(200, createCall());

  for (const name of ['Keypad', 'Star', '5', 'Pound']) await pressButton(name);

  await waitFor(() =>
    expect(getRequestBodies('/calls/call-a/dtmf')).toEqual([
      { digits: '*' },
      { digits: '5' },
      { digits: '#' },
    ]),
  );
});

test("a refused action shows the server's message", async () => {
  mockApi
    .onPost('/calls/call-a/move')
    .reply(409, { code: 'no_desk_phone', message: 'You have no desk phone.' });

  await pressButton('Move to desk phone');

  expect(await screen.findByText('You have no desk phone.')).toBeOnTheScreen();
});

test('Hold and answer leaves the first call held and the second active', async () => {
  await receiveCallState(createRingingCall(SECOND_CALL));
  mockApi
    .onPost('/calls/call-b/answer')
    .reply(200, createCall({ ...SECOND_CALL, join: createJoin() }));

  await pressButton('Hold and answer');
  await receiveCallState(createCall({ state: 'held' }));

  expect(getRequestBodies('/calls/call-b/answer')).toEqual([{ endCurrent: false }]);
  expect(within(screen.getByLabelText('Held call')).getByText('Elena Marsh')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Daniel Reyes' })).toBeOnTheScreen();
  expect(getAdapters().callAudio.connect).toHaveBeenCalledTimes(1);
});

test('Cancel in an attended transfer returns to the first call', async () => {
  await receiveCallState(createCall({ state: 'transferring', consultCallId: 'call-b' }));
  await receiveCallState(createCall({ ...SECOND_CALL, consultForCallId: 'call-a' }));
  expect(screen.getByText(/Complete connects Elena to Daniel/)).toBeOnTheScreen();
  mockApi.onPost('/calls/call-a/cancel-transfer').reply(200, createCall());
  mockApi.onGet('/calls').reply(200, { items: [createCall()] });
  mockApi.onGet('/calls/call-b').reply(200, createCall({ ...SECOND_CALL, state: 'ended' }));

  await pressButton('Cancel');

  expect(await screen.findByRole('heading', { name: 'Elena Marsh' })).toBeOnTheScreen();
});

test('a full conference refuses a seventh party', async () => {
  await receiveCallState(createCall({ state: 'conferenced', participants: createParticipants(6) }));

  await pressButton('Add');

  expect(screen.getByText(/A conference holds up to 6 parties/)).toBeOnTheScreen();
  expect(getCurrentUrl()).toBe('/call');
});

test('only the host can remove a party', async () => {
  const participants = createParticipants(3);
  await receiveCallState(createCall({ state: 'conferenced', participants }));
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2);

  const guests = participants.map((participant) => ({ ...participant, isHost: false }));
  await receiveCallState(createCall({ state: 'conferenced', participants: guests }));

  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('lost audio shows Reconnecting', async () => {
  mockApi.onPost('/calls/call-a/join').networkError();

  await act(async () => getAudioChannel().onLost());

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('an ended call shows its reason', async () => {
  await receiveCallState(createCall({ state: 'ended', endReason: 'busy' }));

  expect(screen.getByText('Line busy')).toBeOnTheScreen();
});
