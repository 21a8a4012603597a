import type { Greeting } from '@/greetings/queries';
import type { Rule, RuleList } from '@/rules/queries';
import type { Voicemail } from '@/voicemail/queries';

const AUDIO = { audioUrl: 'https://api.test/media/a.wav', durationSec: 40, amplitudes: [0.2, 1] };
const TIMESTAMP = '2027-01-05T17:41:00Z';

export function createVoicemail(overrides: Partial<Voicemail> = {}): Voicemail {
  return {
    ...AUDIO,
    id: 'voicemail-1',
    userId: 'user-1',
    from: '+14155550157',
    fromName: 'Tom Whitaker',
    receivedAt: TIMESTAMP,
    transcript: 'Please send a quote.',
    transcriptState: 'ready',
    folder: 'inbox',
    read: true,
    purgeAt: null,
    ...overrides,
  };
}

export function createGreeting(overrides: Partial<Greeting> = {}): Greeting {
  return {
    ...AUDIO,
    id: 'greeting-1',
    ownerId: 'user-1',
    scope: 'user',
    name: 'Standard',
    active: false,
    isDefault: false,
    rules: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createRule(overrides: Partial<Rule> = {}): Rule {
  return {
    id: 'rule-1',
    userId: 'user-1',
    name: 'Office hours',
    priority: 0,
    enabled: true,
    days: null,
    start: null,
    end: null,
    action: 'simultaneous',
    forwardTo: null,
    ringTimeoutSec: 25,
    greetingId: null,
    starCodeFeature: null,
    neverMatches: false,
    ...overrides,
  };
}

export function createRuleList(items: Rule[]): RuleList {
  return {
    items,
    rightNow: {
      at: TIMESTAMP,
      timeZone: 'America/New_York',
      ruleId: items[0]?.id ?? null,
      action: 'simultaneous',
      title: 'Your mobile rings for 25 seconds.',
      detail: 'No answer? The caller can leave a voicemail.',
    },
  };
}
