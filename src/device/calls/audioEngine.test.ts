import { AudioDeviceModule } from '@livekit/react-native-webrtc';
import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';

import { bindAudioEngineToCallKit } from './audioEngine';

let mockIsSessionActive = false;

jest.mock('@livekit/react-native-webrtc', () => ({
  AudioDeviceModule: { setEngineAvailability: jest.fn(async () => undefined) },
  AudioEngineAvailability: { default: 'available', none: 'unavailable' },
}));
jest.mock('expo-callkit-telecom', () => ({
  getAudioSession: () => ({ isActive: mockIsSessionActive }),
  addAudioSessionActivatedListener: jest.fn(),
  addAudioSessionDeactivatedListener: jest.fn(),
}));

const getAvailabilityChanges = () =>
  jest.mocked(AudioDeviceModule.setEngineAvailability).mock.calls.flat();

function setSessionActive(isActive: boolean) {
  mockIsSessionActive = isActive;
  const addListener = isActive
    ? Calls.addAudioSessionActivatedListener
    : Calls.addAudioSessionDeactivatedListener;
  jest
    .mocked(addListener)
    .mock.lastCall?.[0]({ calls: [], meta: { flushed: false, timestamp: '' } });
}

beforeEach(() => {
  mockIsSessionActive = false;
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test("the engine follows CallKit's audio session through a hold", () => {
  bindAudioEngineToCallKit();

  [true, false, true].forEach(setSessionActive);

  expect(getAvailabilityChanges()).toEqual([
    'unavailable',
    'available',
    'unavailable',
    'available',
  ]);
});

test('the engine is available when the session was activated before JavaScript started', () => {
  mockIsSessionActive = true;

  bindAudioEngineToCallKit();

  expect(getAvailabilityChanges()).toEqual(['available']);
});

test('Android, where the engine module throws, is not bound', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  bindAudioEngineToCallKit();

  expect(getAvailabilityChanges()).toEqual([]);
});
