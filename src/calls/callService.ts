import { onOnlineChange } from '@/api/connectivity';
import { onSocketConnect, onSocketEvent } from '@/api/socketEvents';
import { updateDeviceTokens } from '@/auth/deviceTokens';
import { combineCleanups, type SessionService } from '@/auth/sessionService';
import { getAdapters } from '@/device/adapters';

import { closeAudio, recoverAudio } from './engine/audioSession';
import { syncAudio } from './engine/syncAudio';
import { syncProximityLock } from './engine/syncProximityLock';
import { stopRingAlert, syncRingAlert } from './engine/syncRingAlert';
import { syncSystemCall } from './engine/syncSystemCall';
import { handleSystemCallEvent, refreshPushedCall } from './engine/systemCallEvents';
import { applyCall, resetCallStore, useCallStore } from './state/callStore';
import { refreshCalls } from './state/refreshCalls';
import { selectHasLocalCall } from './state/selectors';

function registerVoipToken(): void {
  const voipToken = getAdapters().voipToken.get();
  if (voipToken) updateDeviceTokens({ voipToken });
}

function handleOnlineChange(isOnline: boolean): void {
  if (!isOnline && selectHasLocalCall(useCallStore.getState())) recoverAudio();
}

/** Connects the call store to the socket, the audio channel and the system call screen. */
export const callService = {
  start() {
    const { audioRoute, systemCall, voipToken } = getAdapters();
    registerVoipToken();
    void refreshPushedCall();
    return combineCleanups(
      useCallStore.subscribe(syncAudio),
      useCallStore.subscribe(syncSystemCall),
      useCallStore.subscribe(syncRingAlert),
      stopRingAlert,
      onSocketEvent('call.state', applyCall),
      onSocketConnect(refreshCalls),
      onSocketConnect(refreshPushedCall),
      onOnlineChange(handleOnlineChange),
      systemCall.subscribe(handleSystemCallEvent),
      audioRoute.subscribe((route) => useCallStore.setState({ audioRoute: route })),
      voipToken.subscribe(registerVoipToken),
      closeAudio,
      // Stopped after closeAudio, which releases the lock through this subscription.
      useCallStore.subscribe(syncProximityLock),
    );
  },
  async clear() {
    resetCallStore();
    await getAdapters().systemCall.reportEnded('failed');
  },
} satisfies SessionService;
