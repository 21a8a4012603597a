import { TEST_USER } from '@/testing/session';

import { filterNumbers, listSmsNumbers } from './smsNumbers';

test.each(['DIRECT', '(415) 555-012', '0121'])('%s finds the direct line', (query) => {
  expect(filterNumbers(TEST_USER.numbers, query)).toMatchObject([{ label: 'Direct line' }]);
});

test('lists the preferred number first', () => {
  expect(listSmsNumbers(TEST_USER, '+14155550121')[0]?.label).toBe('Direct line');
});

test('omits the numbers that do not allow SMS', () => {
  const numbers = TEST_USER.numbers.map((number) => ({ ...number, allowsSms: number.isPrimary }));

  expect(listSmsNumbers({ ...TEST_USER, numbers })).toMatchObject([{ label: 'Main line' }]);
});
