import { AppState, Vibration } from 'react-native';

import { getAdapters } from '@/device/adapters';

import { type CallStoreState, useCallStore } from '../state/callStore';
import { selectHasLocalCall, selectInAppRingingCall } from '../state/selectors';

const ALERT_INTERVAL_MS = 5000;

let alertTimer: ReturnType<typeof setInterval> | undefined;

function alertUser(): void {
  if (selectHasLocalCall(useCallStore.getState())) {
    // The phone may be locked or at the user's ear, where the card is not visible.
    getAdapters().promptPlayer.playWaitingTone();
    Vibration.vibrate();
  } else if (AppState.currentState === 'active') {
    // In the background, a call that the system refused under Do Not Disturb stays silent.
    Vibration.vibrate();
  }
}

export function stopRingAlert(): void {
  clearInterval(alertTimer);
  alertTimer = undefined;
}

/** Alerts the user while a call rings on the in-app card, which has no system ringtone. */
export function syncRingAlert(state: CallStoreState): void {
  if (!selectInAppRingingCall(state)) return stopRingAlert();
  if (alertTimer !== undefined) return;
  alertTimer = setInterval(alertUser, ALERT_INTERVAL_MS);
  alertUser();
}
