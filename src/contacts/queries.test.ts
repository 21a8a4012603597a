import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '@/api/queryClient';
import { mockApi } from '@/testing/api';
import { createCoworker, mockContacts } from '@/testing/contacts';
import { signInTestUser } from '@/testing/session';

import { contactsService } from './contactsService';
import { contactsQuery, restoreContacts } from './queries';

const daniel = createCoworker('Daniel Reyes', '204');
const priya = createCoworker('Priya Nair', '212');

const fetchContacts = async () =>
  (await queryClient.fetchQuery({ ...contactsQuery, staleTime: 0 })).contacts;
const countDownloads = () => mockApi.history.get.filter(({ url }) => url === '/contacts').length;

beforeEach(() => void signInTestUser());

test('all pages are loaded', async () => {
  mockApi.onGet('/contacts/checksum').reply(200, { checksum: '1' });
  mockApi
    .onGet('/contacts')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [priya], nextCursor: null }
        : { items: [daniel], nextCursor: 'next' },
    ]);

  expect(await fetchContacts()).toEqual([daniel, priya]);
});

test('the list is downloaded again only after it changes', async () => {
  mockContacts([daniel]);
  await fetchContacts();
  await fetchContacts();
  expect(countDownloads()).toBe(1);

  mockContacts([daniel, priya]);
  expect(await fetchContacts()).toEqual([daniel, priya]);
});

test('a large directory is restored from values that Android can read', async () => {
  const directory = Array.from({ length: 2500 }, (_, index) => createCoworker('Name', `${index}`));
  mockContacts(directory);
  await fetchContacts();
  queryClient.clear();

  await restoreContacts(new AbortController().signal);

  expect(queryClient.getQueryData(contactsQuery.queryKey)?.contacts).toEqual(directory);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(4);
});

test('sign-out erases the stored contacts', async () => {
  mockContacts([daniel]);
  await fetchContacts();

  await contactsService.clear?.();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
