import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';

type DateInput = Date | string | number;

const DAYS_PER_WEEK = 7;

/** "9:28 AM" or "09:28", following the phone's 24-hour setting. */
export function formatTime(date: DateInput): string {
  return format(date, getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm a');
}

/** "Today", "Yesterday", "Friday" within the last week, else "Jan 3" or "Jan 3, 2026". */
export function formatDay(date: DateInput, now: DateInput = new Date()): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays > 1 && ageDays < DAYS_PER_WEEK) return format(date, 'EEEE');
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today, 9:14 AM". */
export function formatDayAndTime(date: DateInput, now: DateInput = new Date()): string {
  return `${formatDay(date, now)}, ${formatTime(date)}`;
}

/** For list rows: the time today, else the day. */
export function formatTimeOrDay(date: DateInput, now: DateInput = new Date()): string {
  return differenceInCalendarDays(now, date) === 0 ? formatTime(date) : formatDay(date, now);
}

/** "Tuesday, 9:41 AM" in the IANA `timeZone`, which can differ from the phone's. */
export function formatWeekdayAndTime(date: DateInput, timeZone: string): string {
  const formatPart = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat('en-US', { ...options, timeZone }).format(new Date(date));
  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
  try {
    const time = formatPart({ hour: 'numeric', minute: '2-digit', hourCycle });
    return `${formatPart({ weekday: 'long' })}, ${time}`;
  } catch {
    // Hermes knows only the system's zones, and an old phone lacks new names such as Europe/Kyiv.
    return `${format(date, 'EEEE')}, ${formatTime(date)}`;
  }
}
