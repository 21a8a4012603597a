import { formatTimer } from '@/format/duration';
import type { Tone } from '@/ui/theme';

import type { AudioStatus, Call } from './state/callStore';
import { isOnHold } from './state/selectors';

export interface CallStatus {
  /** Null for an ordinary connected call, which shows only its timer. */
  label: string | null;
  tone: Tone;
  timerStart: string | null;
}

const END_LABELS: Partial<Record<NonNullable<Call['endReason']>, string>> = {
  busy: 'Line busy',
  declined: 'Call declined',
  noAnswer: 'No answer',
  failed: 'Call failed',
  transferred: 'Call transferred',
};

export function getEndStatus({ endReason }: Call): CallStatus {
  const label = (endReason && END_LABELS[endReason]) ?? 'Call ended';
  return { label, tone: 'neutral', timerStart: null };
}

export function getCallStatus(call: Call, audioStatus: AudioStatus): CallStatus {
  if (audioStatus === 'reconnecting') {
    return { label: 'Reconnecting…', tone: 'warning', timerStart: null };
  }
  if (call.state === 'dialing') return { label: 'Calling…', tone: 'accent', timerStart: null };
  if (isOnHold(call)) return { label: 'On hold', tone: 'warning', timerStart: call.heldAt };
  if (audioStatus === 'connecting') {
    return { label: 'Connecting…', tone: 'accent', timerStart: null };
  }
  if (call.isHeldByRemote) {
    return { label: "You're on hold", tone: 'warning', timerStart: call.answeredAt };
  }
  const label = call.consultForCallId ? 'Consulting' : null;
  return { label, tone: 'success', timerStart: call.answeredAt };
}

/** "02:36", "On hold · 00:24" or "Calling…". */
export function formatCallStatus({ label, timerStart }: CallStatus, elapsedSec: number): string {
  const timer = timerStart && formatTimer(elapsedSec, { padMinutes: true });
  return [label, timer].filter(Boolean).join(' · ');
}
