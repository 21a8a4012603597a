import type { WebRtcPlatform } from '@/device/calls/sipAudio';

export function createBrowserWebRtc(): WebRtcPlatform {
  const output = new Audio();
  output.autoplay = true;
  return {
    openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),
    closeMicrophone: (stream) => stream.getTracks().forEach((track) => track.stop()),
    playTrack(track) {
      output.srcObject = new MediaStream([track]);
    },
  };
}
