import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { createContact, createCoworker, mockAddressBook, mockContacts } from '@/testing/contacts';
import { renderAppHook } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { addressBookQuery } from './deviceContacts';
import { resolveRemoteParty, useRemoteParty } from './names';
import { contactsQuery } from './queries';

beforeEach(() => {
  signInTestUser();
  mockContacts([
    createContact('Dan', { Work: '+14155550124' }),
    createCoworker('Daniel Reyes', '204', '+14155550124'),
    createContact('Elena Marsh', { Mobile: '+14155550143', Work: '+14155550142' }),
  ]);
  mockAddressBook('granted', { Ellie: '415-555-0142', Hannah: '1 (415) 555-0186' });
});

test.each([
  ['204', null, { title: 'Daniel Reyes', detail: 'Ext. 204', userId: 'user-204' }],
  ['+14155550124', null, { title: 'Daniel Reyes', label: 'Direct line' }],
  ['+14155550142', null, { title: 'Elena Marsh', detail: 'Work · (415) 555-0142' }],
  ['+14155550186', 'WIRELESS CALLER', { title: 'Hannah', label: 'Home' }],
  ['+16285550173', 'Bayside Freight', { title: 'Bayside Freight', contact: null }],
  ['+16285550173', null, { title: '(628) 555-0173', name: null }],
  ['', null, { title: 'Unknown caller', name: null }],
])('%s with server name %s resolves to %j', async (number, serverName, expectedParty) => {
  await queryClient.fetchQuery(contactsQuery);
  await queryClient.fetchQuery(addressBookQuery);

  expect(resolveRemoteParty(number, serverName)).toMatchObject(expectedParty);
});

test('the hook shows the number until the contacts have loaded', async () => {
  const { result } = renderAppHook(() => useRemoteParty('+14155550186'));

  expect(result.current.title).toBe('(415) 555-0186');
  await waitFor(() => expect(result.current.title).toBe('Hannah'));
});
