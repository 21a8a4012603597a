import { create } from 'zustand';

import type { Schemas } from '@/api/types';
import { getDeviceId } from '@/auth/sessionStore';
import type { AudioRoute } from '@/device/calls/types';

export type Call = Schemas['CallSchema'];
export type AudioStatus = 'idle' | 'connecting' | 'connected' | 'reconnecting';

export interface CallStoreState {
  /** Ended calls stay, so that a late event cannot revive one. */
  calls: Record<string, Call>;
  /** Calls that the user ended or declined here, whether or not the server knows yet. */
  leftCallIds: string[];
  /** The call of the latest join response; during a move, `deviceId` still names the old device. */
  joinedCallId: string | null;
  /** Dial, answer and move requests in flight. Their events can arrive before their response. */
  pendingJoinCount: number;
  /** A ringing call that the system call screen is not showing. */
  inAppRingingCallId: string | null;
  /** The call that is held because the phone took a cellular call. */
  systemHeldCallId: string | null;
  audioStatus: AudioStatus;
  audioRoute: AudioRoute;
  isMuted: boolean;
  isDialing: boolean;
  isCallScreenRequested: boolean;
  lastDialedNumber: string;
}

export const useCallStore = create<CallStoreState>(() => ({
  calls: {},
  leftCallIds: [],
  joinedCallId: null,
  pendingJoinCount: 0,
  inAppRingingCallId: null,
  systemHeldCallId: null,
  audioStatus: 'idle',
  audioRoute: { isSpeakerOn: false, headset: null },
  isMuted: false,
  isDialing: false,
  isCallScreenRequested: false,
  lastDialedNumber: '',
}));

export function resetCallStore(): void {
  useCallStore.setState(useCallStore.getInitialState());
}

/** Stores `call` unless a newer version is known. */
export function applyCall(call: Call): void {
  const { calls, leftCallIds } = useCallStore.getState();
  const storedCall = calls[call.id];
  if (storedCall && (storedCall.state === 'ended' || storedCall.version >= call.version)) return;

  const isOnOtherDevice = call.deviceId !== null && call.deviceId !== getDeviceId();
  useCallStore.setState({
    calls: { ...calls, [call.id]: { ...call, join: null } },
    leftCallIds: isOnOtherDevice ? leftCallIds.filter((id) => id !== call.id) : leftCallIds,
  });
}

export function markCallLeft(callId: string): void {
  useCallStore.setState(({ leftCallIds }) => ({ leftCallIds: [...leftCallIds, callId] }));
}
