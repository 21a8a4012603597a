import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';

// No time zone changed its offset on this day, so every time of day exists once.
const REFERENCE_DAY = '2023-01-10';

/** Converts "HH:MM" to a local date, for pickers and formatting. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseISO(`${REFERENCE_DAY}T${timeOfDay === END_OF_DAY ? START_OF_DAY : timeOfDay}`);
}

/** Converts a picked time to "HH:MM". Midnight as an end time is the end of the day. */
export function serializeTimeOfDay(date: Date, bound: 'start' | 'end'): string {
  const timeOfDay = format(date, 'HH:mm');
  return bound === 'end' && timeOfDay === START_OF_DAY ? END_OF_DAY : timeOfDay;
}
