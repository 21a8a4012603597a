import { addAudioRouteChangedListener } from 'expo-callkit-telecom';

import { createAudioRouteAdapter } from './audioRoute';

jest.mock('expo-callkit-telecom', () => ({ addAudioRouteChangedListener: jest.fn() }));

const EARPIECE = { portType: 'builtInReceiver', portName: 'Receiver', uid: '1' };
const SPEAKER = { portType: 'builtInSpeaker', portName: 'Speaker', uid: '2' };
const BLUETOOTH = { portType: 'bluetoothHFP', portName: 'Office Buds', uid: '3' };
const HEADSET = { kind: 'bluetooth', name: 'Office Buds' };

type Port = typeof EARPIECE;

function getRouteAfter(...changes: [output: Port, availableRoutes?: Port[]][]) {
  const listener = jest.fn();
  createAudioRouteAdapter().subscribe(listener);
  const emit = jest.mocked(addAudioRouteChangedListener).mock.lastCall?.[0];
  for (const [output, availableRoutes] of changes) {
    const meta = { flushed: false, timestamp: '' };
    emit?.({ meta, currentRoute: { inputs: [], outputs: [output] }, availableRoutes });
  }
  return listener.mock.lastCall[0];
}

test('the headset is remembered while iOS reports only the speaker', () => {
  expect(getRouteAfter([BLUETOOTH], [SPEAKER])).toEqual({ isSpeakerOn: true, headset: HEADSET });
});

test('the headset is forgotten when the audio returns to the earpiece', () => {
  expect(getRouteAfter([BLUETOOTH], [EARPIECE])).toEqual({ isSpeakerOn: false, headset: null });
});

test("the headset follows Android's list of routes while the speaker is on", () => {
  expect(getRouteAfter([SPEAKER, [SPEAKER, BLUETOOTH]]).headset).toEqual(HEADSET);
  expect(getRouteAfter([BLUETOOTH], [SPEAKER, [SPEAKER, EARPIECE]]).headset).toBeNull();
});
