import { MediaStream as NativeMediaStream, registerGlobals } from '@livekit/react-native-webrtc';

import { bindAudioEngineToCallKit } from './audioEngine';
import type { WebRtcPlatform } from './sipAudio';

export function createNativeWebRtc(): WebRtcPlatform {
  registerGlobals();
  bindAudioEngineToCallKit();
  return {
    openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),
    closeMicrophone(stream) {
      // MediaStreamTrack.stop() only disables a native track; release() frees it.
      if (stream instanceof NativeMediaStream) stream.release();
    },
    // Native WebRTC plays remote audio tracks without an element.
    playTrack: () => undefined,
  };
}
