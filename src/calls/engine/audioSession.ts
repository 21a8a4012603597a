import { isRetryable } from '@/api/ApiError';
import { api } from '@/api/client';
import { getAdapters } from '@/device/adapters';
import type { CallAudioSession, CallJoin } from '@/device/calls/types';
import { showToast } from '@/ui/toast';

import { applyCall, type AudioStatus, markCallLeft, useCallStore } from '../state/callStore';
import { refreshCalls } from '../state/refreshCalls';
import { selectLocalCalls } from '../state/selectors';

const REJOIN_WINDOW_MS = 30_000;
const REJOIN_RETRY_DELAY_MS = 1000;
const CONNECT_TIMEOUT_MS = 10_000;

let channel: { token: string; session: CallAudioSession } | null = null;
let rejoinTimer: ReturnType<typeof setTimeout> | undefined;
let rejoinWindowTimer: ReturnType<typeof setTimeout> | undefined;
let isRejoinPending = false;

function getStatus(): AudioStatus {
  return useCallStore.getState().audioStatus;
}

function clearTimers(): void {
  clearTimeout(rejoinTimer);
  clearTimeout(rejoinWindowTimer);
}

function scheduleRejoin(delayMs: number): void {
  clearTimeout(rejoinTimer);
  if (getStatus() === 'reconnecting') rejoinTimer = setTimeout(rejoin, delayMs);
}

function handleConnected(): void {
  const wasReconnecting = getStatus() === 'reconnecting';
  clearTimers();
  useCallStore.setState({ audioStatus: 'connected' });
  if (wasReconnecting) void refreshCalls();
}

function replaceChannel(join: CallJoin): void {
  channel?.session.close();
  const listener = { onConnected: handleConnected, onLost: recoverAudio };
  channel = { token: join.token, session: getAdapters().callAudio.connect(join, listener) };
  channel.session.setMuted(useCallStore.getState().isMuted);
  scheduleRejoin(CONNECT_TIMEOUT_MS);
}

async function rejoin(): Promise<void> {
  const [localCall] = selectLocalCalls(useCallStore.getState());
  if (!localCall || isRejoinPending) return;
  isRejoinPending = true;
  try {
    const call = await api.post('/calls/{id}/join', { path: { id: localCall.id } });
    applyCall(call);
    if (call.join && getStatus() !== 'idle') replaceChannel(call.join);
  } catch (error) {
    if (!isRetryable(error)) void refreshCalls();
    scheduleRejoin(REJOIN_RETRY_DELAY_MS);
  } finally {
    isRejoinPending = false;
  }
}

function abandonLocalCalls(): void {
  selectLocalCalls(useCallStore.getState()).forEach(({ id }) => markCallLeft(id));
  showToast({ message: 'The call dropped because the connection was lost.', tone: 'danger' });
  void refreshCalls();
}

/** Opens the channel that `join` names. A second call shares the first call's channel. */
export function connectAudio(join: CallJoin): void {
  if (channel?.token === join.token) return;
  if (getStatus() !== 'reconnecting') useCallStore.setState({ audioStatus: 'connecting' });
  replaceChannel(join);
}

/** Rejoins for up to 30 s. The old channel stays open meanwhile, as it can recover by itself. */
export function recoverAudio(): void {
  if (getStatus() === 'reconnecting') return scheduleRejoin(REJOIN_RETRY_DELAY_MS);
  useCallStore.setState({ audioStatus: 'reconnecting' });
  rejoinWindowTimer = setTimeout(abandonLocalCalls, REJOIN_WINDOW_MS);
  void rejoin();
}

export function closeAudio(): void {
  clearTimers();
  channel?.session.close();
  channel = null;
  useCallStore.setState({ audioStatus: 'idle', isMuted: false, systemHeldCallId: null });
  if (useCallStore.getState().audioRoute.isSpeakerOn) getAdapters().audioRoute.setSpeakerOn(false);
}

export function setMicrophoneMuted(isMuted: boolean): void {
  channel?.session.setMuted(isMuted);
  useCallStore.setState({ isMuted });
}
