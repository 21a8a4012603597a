import { getAdapters } from '@/device/adapters';

import type { CallStoreState } from '../state/callStore';

let isLockEnabled = false;

/** Turns the screen off at the ear, where a cheek would otherwise press the call controls. */
export function syncProximityLock({ audioStatus, audioRoute }: CallStoreState): void {
  const isEarpieceInUse = audioStatus !== 'idle' && !audioRoute.isSpeakerOn && !audioRoute.headset;
  if (isEarpieceInUse === isLockEnabled) return;
  isLockEnabled = isEarpieceInUse;
  getAdapters().proximityLock.setEnabled(isLockEnabled);
}
