import { getAdapters } from '@/device/adapters';
import type {
  CallAdapters,
  CallAudioListener,
  CallAudioSession,
  CallJoin,
} from '@/device/calls/types';

export const mockSubscription = () => jest.fn(() => jest.fn());

/** A phone with no system call screen and with microphone permission. */
export function createTestCallAdapters(): CallAdapters {
  return {
    systemCall: {
      getCall: jest.fn().mockResolvedValue(null),
      reportIncoming: jest.fn().mockResolvedValue(false),
      canShowIncoming: jest.fn().mockResolvedValue(false),
      answer: jest.fn().mockResolvedValue(undefined),
      startOutgoing: jest.fn().mockResolvedValue(undefined),
      reportConnected: jest.fn().mockResolvedValue(undefined),
      reportEnded: jest.fn().mockResolvedValue(undefined),
      setMuted: jest.fn().mockResolvedValue(undefined),
      resume: jest.fn().mockResolvedValue(undefined),
      subscribe: mockSubscription(),
    },
    voipToken: { get: jest.fn(() => null), subscribe: mockSubscription() },
    audioRoute: { setSpeakerOn: jest.fn(), subscribe: mockSubscription() },
    callAudio: { connect: jest.fn(() => ({ setMuted: jest.fn(), close: jest.fn() })) },
    microphone: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
    },
    proximityLock: { setEnabled: jest.fn() },
    promptPlayer: { play: jest.fn(), playWaitingTone: jest.fn() },
    phoneDialer: { open: jest.fn().mockResolvedValue(undefined) },
  };
}

type AudioChannel = CallAudioSession & CallAudioListener & { join: CallJoin };

/** The audio channel that the app opened at `index`; by default, the latest. */
export function getAudioChannel(index = -1): AudioChannel {
  const { calls, results } = jest.mocked(getAdapters().callAudio.connect).mock;
  const connectArguments = calls.at(index);
  if (!connectArguments) throw new Error(`callAudio.connect has no call at index ${index}`);
  const [join, listener] = connectArguments;
  return { join, ...listener, ...results.at(index)?.value };
}
