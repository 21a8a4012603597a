import { ArrowDownLeftIcon } from 'phosphor-react-native/src/icons/ArrowDownLeft';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';

import { describeLine } from '@/calls/describeLine';
import { formatDuration } from '@/format/duration';
import { formatDay } from '@/format/time';

import type { CallRecord } from './queries';

export const DIRECTION_ICONS = { in: ArrowDownLeftIcon, out: ArrowUpRightIcon, missed: PhoneXIcon };

const DIRECTION_LABELS = { in: 'Incoming', out: 'Outgoing', missed: 'Missed' };
const UNANSWERED_LABELS: Partial<Record<CallRecord['endReason'], string>> = {
  busy: 'Busy',
  declined: 'Declined',
  noAnswer: 'No answer',
  failed: 'Failed',
  hungUp: 'Canceled',
};

function describeOutcome(record: CallRecord): string | null | undefined {
  if (record.direction === 'missed') {
    return record.hasVoicemail ? 'Left a voicemail' : describeLine(record);
  }
  if (record.durationSec > 0) return formatDuration(record.durationSec);
  return record.direction === 'out' ? UNANSWERED_LABELS[record.endReason] : null;
}

/** "Outgoing · Ext. 204 · 48 s", where "Ext. 204" is the optional `extensionLabel`. */
export function describeRecord(record: CallRecord, extensionLabel?: string): string {
  const isQueueCall = record.direction === 'in' && record.queueName;
  const kind = isQueueCall ? `${record.queueName} queue` : DIRECTION_LABELS[record.direction];
  return [kind, extensionLabel, describeOutcome(record)].filter(Boolean).join(' · ');
}

/** Inserts a day title before each day's first record. `records` are newest first. */
export function insertDayTitles(records: CallRecord[]): (CallRecord | string)[] {
  let previousDay: string | undefined;
  return records.flatMap((record) => {
    const day = formatDay(record.startedAt);
    const isNewDay = day !== previousDay;
    previousDay = day;
    return isNewDay ? [day, record] : [record];
  });
}
