import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useCallStore } from '@/calls/state/callStore';
import { getAdapters } from '@/device/adapters';
import { requestPermission } from '@/device/usePermission';
import { showToast } from '@/ui/toast';

import { isCallUsingAudio, releaseAudioSession, selectIsCallUsingAudio } from './audioSession';
import { stopPlayback } from './playback';
import {
  convertLevelToAmplitude,
  EMPTY_RECORDING,
  MAX_RECORDING_SEC,
  type Recording,
} from './recording';

const SAMPLE_INTERVAL_MS = 100;
// Stopping takes a moment, and the file must not exceed the limit.
const AUTO_STOP_SEC = MAX_RECORDING_SEC - 0.4;

export interface RecordingControls {
  recording: Recording;
  isBlockedByCall: boolean;
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  discardRecording: () => void;
}

export function useRecording(): RecordingControls {
  const { useRecorder, audioSession, microphone, deleteAudioFile } = getAdapters();
  const recorder = useRecorder();
  const [recording, setRecording] = useState(EMPTY_RECORDING);
  const isBlockedByCall = useCallStore(selectIsCallUsingAudio);
  const isFocused = useIsFocused();
  const { status, file } = recording;
  const updateRecording = (changes: Partial<Recording>) =>
    setRecording((old) => ({ ...old, ...changes }));

  function discardRecording(): void {
    stopPlayback();
    setRecording(EMPTY_RECORDING);
  }

  function reportFailure(): void {
    discardRecording();
    showToast({ message: "Couldn't record. Try again.", tone: 'danger' });
  }

  async function startRecording(): Promise<void> {
    const permission = await requestPermission('microphone', microphone);
    if (permission !== 'granted' || isCallUsingAudio()) return;
    stopPlayback();
    setRecording({ ...EMPTY_RECORDING, id: randomUUID(), status: 'starting' });
    try {
      await audioSession.configure('recording');
      if (isCallUsingAudio()) return discardRecording();
      await recorder.start();
      updateRecording({ status: 'recording' });
    } catch {
      reportFailure();
    }
  }

  async function stopRecording(): Promise<void> {
    updateRecording({ status: 'stopping' });
    await recorder
      .stop()
      .then((file) => updateRecording({ status: 'recorded', file }), reportFailure);
    releaseAudioSession();
  }

  const sampleRecorder = useEffectEvent(() => {
    const { durationSec, levelDb } = recorder.getStatus();
    const amplitudes = [...recording.amplitudes, convertLevelToAmplitude(levelDb)];
    // The duration does not increase while the system has paused the recorder.
    if (durationSec > recording.durationSec) updateRecording({ durationSec, amplitudes });
    if (durationSec >= AUTO_STOP_SEC || isBlockedByCall || !isFocused) void stopRecording();
  });

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setInterval(() => sampleRecorder(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status]);

  useEffect(() => (file ? () => deleteAudioFile(file) : undefined), [file, deleteAudioFile]);
  useEffect(() => releaseAudioSession, []);

  return { recording, isBlockedByCall, startRecording, stopRecording, discardRecording };
}
