import fc from 'fast-check';

import { buildRuleRequest, NEW_RULE_VALUES, TIME_FRAME_RULES } from './ruleForm';
import { parseTimeOfDay, serializeTimeOfDay } from './timeOfDay';

const formatMinute = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

test('picked times are valid exactly when the end is later, or is midnight', () => {
  const minuteOfDay = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 1439 }));
  const property = fc.property(minuteOfDay, minuteOfDay, (startMinute, endMinute) => {
    const start = serializeTimeOfDay(parseTimeOfDay(formatMinute(startMinute)), 'start');
    const end = serializeTimeOfDay(parseTimeOfDay(formatMinute(endMinute)), 'end');
    const isValid = TIME_FRAME_RULES.end.validate(end, { ...NEW_RULE_VALUES, start }) === true;
    expect(isValid).toBe(endMinute === 0 || endMinute > startMinute);
  });
  fc.assert(property, { seed: 1 });
});

test('hidden fields are not sent', () => {
  const values = { ...NEW_RULE_VALUES, name: 'Away', days: [], end: '08:00', forwardTo: '12' };

  expect(buildRuleRequest(values, false)).toEqual({
    name: 'Away',
    enabled: false,
    action: 'simultaneous',
    ringTimeoutSec: 30,
    greetingId: null,
  });
});
