import type { Tone } from '@/ui/theme';

import type { PresenceState } from './presenceStore';

export const PRESENCE_APPEARANCE: Record<PresenceState, { label: string; tone: Tone }> = {
  available: { label: 'Available', tone: 'success' },
  busy: { label: 'Busy', tone: 'danger' },
  onCall: { label: 'On a call', tone: 'accent' },
  away: { label: 'Away', tone: 'warning' },
  offline: { label: 'Offline', tone: 'neutral' },
};
