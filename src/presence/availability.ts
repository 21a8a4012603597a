import type { PresenceState } from './presenceStore';

export interface Availability {
  channel: 'Call' | 'Message' | 'Meeting';
  isAvailable: boolean;
}

/** Someone who is busy or talking can still read a message; someone who has left cannot. */
export function getAvailability(state: PresenceState): Availability[] {
  const isFree = state === 'available';
  return [
    { channel: 'Call', isAvailable: isFree },
    { channel: 'Message', isAvailable: isFree || state === 'busy' || state === 'onCall' },
    { channel: 'Meeting', isAvailable: isFree },
  ];
}
