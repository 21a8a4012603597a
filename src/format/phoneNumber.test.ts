import { formatPhoneNumber, parsePhoneNumber } from './phoneNumber';

test.each([
  ['+14155550142', 'US', '(415) 555-0142'],
  ['+14155550142', 'GB', '+1 415 555 0142'],
  ['+442079460958', 'US', '+44 20 7946 0958'],
  ['204', 'US', '204'],
  ['*72+14155550142', 'US', '*72+14155550142'],
  ['', 'US', ''],
])('formatPhoneNumber(%j, %s) returns %j', (value, region, expected) => {
  expect(formatPhoneNumber(value, region)).toBe(expected);
});

test.each([
  ['415.555.0142', '+14155550142'],
  ['\u202A(202) 555-0142\u202C', '+12025550142'],
  ['+44 20 7946 0958', '+442079460958'],
  ['204', null],
  ['front desk', null],
])('parsePhoneNumber(%j) returns %j', (text, expected) => {
  expect(parsePhoneNumber(text, 'US')).toBe(expected);
});
