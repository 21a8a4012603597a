import { formatPhoneNumber } from '@/format/phoneNumber';
import { formatTime } from '@/format/time';

import type { Rule } from './queries';
import { END_OF_DAY, parseTimeOfDay, START_OF_DAY } from './timeOfDay';

/** Index 0 is day 1. */
export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const MIN_RANGE_LENGTH = 3;

export function getShortDayName(day: number): string {
  return DAY_NAMES[day - 1]?.slice(0, 3) ?? '';
}

/** "Every day", "Mon–Fri" or "Mon, Wed–Fri". `days` is in ascending order. */
export function describeDays(days: number[]): string {
  if (days.length === DAY_NAMES.length) return 'Every day';
  const runs: string[][] = [];
  for (const day of days) {
    if (!days.includes(day - 1)) runs.push([]);
    runs.at(-1)?.push(getShortDayName(day));
  }
  return runs
    .flatMap((names) => (names.length < MIN_RANGE_LENGTH ? names : `${names[0]}–${names.at(-1)}`))
    .join(', ');
}

function describeHours(start: string, end: string): string {
  if (start === START_OF_DAY && end === END_OF_DAY) return 'all day';
  const endText = end === END_OF_DAY ? 'midnight' : formatTime(parseTimeOfDay(end));
  return `${formatTime(parseTimeOfDay(start))}–${endText}`;
}

export function describeTimeFrame({ days, start, end }: Rule): string {
  return days && start && end ? `${describeDays(days)}, ${describeHours(start, end)}` : 'Always';
}

export function describeAction(rule: Rule, region: string): string {
  switch (rule.action) {
    case 'simultaneous':
      return `Ring together · ${rule.ringTimeoutSec} s`;
    case 'sequential':
      return `Ring in sequence · ${rule.ringTimeoutSec} s each`;
    case 'forward':
      return `Forward to ${formatPhoneNumber(rule.forwardTo ?? '', region)}`;
    case 'voicemail':
      return 'Send to voicemail';
  }
}
