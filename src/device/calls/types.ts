import type { Schemas } from '@/api/types';

import type { PermissionAdapter } from '../permission';

export type CallJoin = Schemas['CallJoinSchema'];

export interface SystemCallParty {
  /** E.164 number or extension; empty when the caller withholds it. */
  number: string;
  displayName: string;
  /** False when `displayName` is only the formatted number. */
  hasName: boolean;
}

/** The one call that CallKit or Android Telecom knows about. */
export interface SystemCall {
  /** The API's call ID, or null when the system call was started as outgoing. */
  incomingCallId: string | null;
  status: 'requesting' | 'ringing' | 'connecting' | 'connected';
}

export type SystemCallEndReason = 'failed' | 'remoteEnded' | 'unanswered' | 'answeredElsewhere';

export type SystemCallEvent =
  | { type: 'added' }
  | { type: 'answered'; callId: string }
  | { type: 'ended'; incomingCallId: string | null }
  | { type: 'muted'; isMuted: boolean }
  | { type: 'held'; isHeld: boolean }
  | { type: 'dtmf'; digits: string }
  | { type: 'dialRequested'; number: string };

export interface SystemCallAdapter {
  getCall(): Promise<SystemCall | null>;
  /** Resolves to false when no system call screen is showing, as under Do Not Disturb. */
  reportIncoming(callId: string, party: SystemCallParty): Promise<boolean>;
  /** False on Android without notification permission: its call screen is a notification. */
  canShowIncoming(): Promise<boolean>;
  /** Answers the ringing system call, which raises the `answered` event. */
  answer(): Promise<void>;
  startOutgoing(party: SystemCallParty): Promise<void>;
  reportConnected(): Promise<void>;
  reportEnded(reason: SystemCallEndReason): Promise<void>;
  setMuted(isMuted: boolean): Promise<void>;
  /** Takes the audio session back after the system held the call for a cellular call. */
  resume(): Promise<void>;
  /** Events raised before JavaScript started are delivered on subscription. */
  subscribe(listener: (event: SystemCallEvent) => void): () => void;
}

export interface VoipTokenAdapter {
  get(): string | null;
  subscribe(listener: () => void): () => void;
}

export interface AudioRoute {
  isSpeakerOn: boolean;
  /** The connected headset, which replaces the earpiece while the speaker is off. */
  headset: { kind: 'bluetooth' | 'wired'; name: string } | null;
}

export interface AudioRouteAdapter {
  setSpeakerOn(isSpeakerOn: boolean): void;
  subscribe(listener: (route: AudioRoute) => void): () => void;
}

export interface CallAudioListener {
  onConnected(): void;
  onLost(): void;
}

export interface CallAudioSession {
  setMuted(isMuted: boolean): void;
  /** Releases the microphone. The listener receives no events afterwards. */
  close(): void;
}

export interface CallAudioAdapter {
  connect(join: CallJoin, listener: CallAudioListener): CallAudioSession;
}

export interface CallAdapters {
  systemCall: SystemCallAdapter;
  voipToken: VoipTokenAdapter;
  audioRoute: AudioRouteAdapter;
  callAudio: CallAudioAdapter;
  microphone: PermissionAdapter;
  proximityLock: { setEnabled(isEnabled: boolean): void };
  promptPlayer: { play(url: string): void; playWaitingTone(): void };
  phoneDialer: { open(number: string): Promise<void> };
}
