import { queryClient } from '@/api/queryClient';
import { getAdapters } from '@/device/adapters';
import { signInTestUser } from '@/testing/session';

import { formatContactNumber } from './contact';
import { addressBookQuery, getDeviceContacts } from './deviceContacts';

async function listNumbers(...typedNumbers: string[]) {
  signInTestUser();
  const phones = typedNumbers.map((number) => ({ label: 'Work', number }));
  jest
    .mocked(getAdapters().contacts.listContacts)
    .mockResolvedValue([{ id: '1', name: 'Bay Dental', phones, email: null }]);
  await queryClient.fetchQuery(addressBookQuery);
  return getDeviceContacts()?.[0]?.numbers ?? [];
}

test.each(['415-555-0183 ext. 12', '(415) 555-0183 x12', '4155550183,12', '+14155550183;12'])(
  '%j keeps its extension',
  async (typedNumber) => {
    expect(await listNumbers(typedNumber)).toEqual([
      { label: 'Work', e164: '+14155550183', extension: '12' },
    ]);
  },
);

test('a repeated number is listed once, unless its extension differs', async () => {
  const numbers = await listNumbers('415-555-0183', '+1 415 555 0183', '415-555-0183 ext. 12');

  expect(numbers.map((number) => formatContactNumber(number, 'US'))).toEqual([
    '(415) 555-0183',
    '(415) 555-0183 ext. 12',
  ]);
});
