import { create } from 'zustand';

import { applyPlaybackSettings, type PlaybackSettings } from '@/audio/playback';

const RATES = [1, 1.5, 2, 0.75];

/** Kept from one voicemail to the next. A message plays on opening, so it starts out private. */
export const usePlayerSettings = create<PlaybackSettings>(() => ({ rate: 1, output: 'earpiece' }));

function updateSettings(changes: Partial<PlaybackSettings>): void {
  usePlayerSettings.setState(changes);
  applyPlaybackSettings(usePlayerSettings.getState());
}

export function cycleRate(): void {
  const index = RATES.indexOf(usePlayerSettings.getState().rate);
  updateSettings({ rate: RATES[(index + 1) % RATES.length] });
}

export function toggleSpeaker(): void {
  const isSpeakerOn = usePlayerSettings.getState().output === 'speaker';
  updateSettings({ output: isSpeakerOn ? 'earpiece' : 'speaker' });
}
