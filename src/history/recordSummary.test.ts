import { subDays } from 'date-fns/subDays';

import { createRecord } from '@/testing/calls/factories';

import { describeRecord, insertDayTitles } from './recordSummary';

test.each([
  [{}, 'Incoming · 4 min 12 s'],
  [{ queueName: 'Support' }, 'Support queue · 4 min 12 s'],
  [{ direction: 'out', durationSec: 0, endReason: 'busy' }, 'Outgoing · Busy'],
  [{ direction: 'missed', durationSec: 0 }, 'Missed · Main line'],
  [{ direction: 'missed', durationSec: 0, hasVoicemail: true }, 'Missed · Left a voicemail'],
] as const)('%j is described as %j', (overrides, expectedText) => {
  expect(describeRecord(createRecord(overrides))).toBe(expectedText);
});

test('each day gets one title', () => {
  const today = createRecord();
  const yesterday = createRecord({ startedAt: subDays(new Date(), 1).toISOString() });

  expect(insertDayTitles([today, today, yesterday])).toEqual([
    'Today',
    today,
    today,
    'Yesterday',
    yesterday,
  ]);
});
