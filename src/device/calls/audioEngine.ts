import { AudioDeviceModule, AudioEngineAvailability } from '@livekit/react-native-webrtc';
import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';

// Queued events can arrive out of order, so the current state is read instead of the event.
function syncEngineAvailability(): void {
  const { isActive } = Calls.getAudioSession();
  AudioDeviceModule.setEngineAvailability(
    isActive ? AudioEngineAvailability.default : AudioEngineAvailability.none,
  ).catch((error: unknown) => console.warn(`setEngineAvailability(${isActive}) failed`, error));
}

/**
 * Runs WebRTC's iOS audio engine only while CallKit's audio session is active. The engine ignores
 * RTCAudioSession's manual mode: it would fail to start on a locked phone, or after a hold.
 */
export function bindAudioEngineToCallKit(): void {
  if (Platform.OS !== 'ios') return;
  Calls.addAudioSessionActivatedListener(syncEngineAvailability);
  Calls.addAudioSessionDeactivatedListener(syncEngineAvailability);
  syncEngineAvailability();
}
