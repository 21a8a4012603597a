import { getCalendars } from 'expo-localization';

import { formatDay, formatTime, formatTimeOrDay, formatWeekdayAndTime } from './time';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const NOW = new Date(2027, 0, 12, 0, 5);

function set24HourClock(uses24hourClock: boolean) {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }] as never);
}

test.each([
  [false, '4:47 PM'],
  [true, '16:47'],
])('formatTime with uses24hourClock=%s returns %s', (uses24hourClock, expected) => {
  set24HourClock(uses24hourClock);
  expect(formatTime(new Date(2027, 0, 12, 16, 47))).toBe(expected);
});

test.each([
  [new Date(2027, 0, 12, 0, 0), 'Today'],
  [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 6), 'Wednesday'],
  [new Date(2027, 0, 5), 'Jan 5'],
  [new Date(2027, 0, 14), 'Jan 14'],
  [new Date(2026, 11, 30), 'Dec 30, 2026'],
])('formatDay(%s) returns %s', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test('formatTimeOrDay shows the time only for today', () => {
  set24HourClock(true);
  expect(formatTimeOrDay(new Date(2027, 0, 12, 0, 1), NOW)).toBe('00:01');
  expect(formatTimeOrDay(new Date(2027, 0, 11, 23, 59), NOW)).toBe('Yesterday');
});

test("formatWeekdayAndTime uses the phone's time zone for a name that it does not know", () => {
  set24HourClock(true);

  expect(formatWeekdayAndTime(NOW, 'Europe/Unknown')).toBe('Tuesday, 00:05');
});
