import { createRule } from '@/testing/voice';

import { describeDays, describeTimeFrame } from './ruleSummary';

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 3, 4, 5, 7], 'Mon, Wed–Fri, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('the days %j read %s', (days, expectedText) => {
  expect(describeDays(days)).toBe(expectedText);
});

test.each([
  ['17:00', '24:00', 'Mon, 5:00 PM–midnight'],
  ['00:00', '24:00', 'Mon, all day'],
])('%s to %s reads %s', (start, end, expectedText) => {
  expect(describeTimeFrame(createRule({ days: [1], start, end }))).toBe(expectedText);
});
