import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, setOnline } from '@/testing/api';
import { createContact, mockContacts } from '@/testing/contacts';
import { pressButton } from '@/testing/interactions';
import { getCurrentUrl, renderRoutes, renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { AddNumberScreen } from './AddNumberScreen';
import { AddToContactsRow } from './AddToContactsRow';
import { EditContactScreen } from './EditContactScreen';
import { NewContactScreen } from './NewContactScreen';

const elena = { ...createContact('Elena Marsh', { Work: '+14155550142' }), id: '1' };

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
const renderEditor = (id: string) =>
  renderScreen(<EditContactScreen />, { path: 'contacts/[id]', url: `/contacts/${id}` });

beforeEach(() => {
  signInTestUser();
  mockContacts([elena]);
});

test('Add to contacts fills in the number, and is gone once the contact is saved', async () => {
  mockApi.onPost('/contacts').reply(201, createContact('Bayside', { Mobile: '+16285550173' }));
  renderRoutes(
    {
      index: () => <AddToContactsRow number="+16285550173" name="Bayside" />,
      'contacts/new': NewContactScreen,
    },
    '/',
  );

  fireEvent.press(await screen.findByText('Add to contacts'));
  await screen.findByDisplayValue('(628) 555-0173');
  pressSave();

  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  expect(JSON.parse(mockApi.history.post[0]?.data)).toMatchObject({ name: 'Bayside' });
  expect(screen.queryByText('Add to contacts')).toBeNull();
});

test('Add to an existing contact saves the number beside its other numbers', async () => {
  mockApi.onPut('/contacts/1').reply(200, elena);
  renderRoutes(
    {
      index: () => <AddToContactsRow number="+16285550173" />,
      'contacts/add-number': AddNumberScreen,
      'contacts/[id]': EditContactScreen,
    },
    '/',
  );

  for (const name of ['Add to an existing contact', /Elena Marsh/, 'Save']) await pressButton(name);

  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  expect(JSON.parse(mockApi.history.put[0]?.data).numbers).toEqual([
    { label: 'Work', e164: '(415) 555-0142' },
    { label: 'Mobile', e164: '(628) 555-0173' },
  ]);
});

test('an invalid number shows the error and keeps the input', async () => {
  const fieldErrors = { 'numbers.1.e164': 'Enter a full phone number.' };
  mockApi
    .onPut('/contacts/1')
    .reply(422, { code: 'invalid_input', message: 'Invalid', fieldErrors });
  renderEditor('1');
  fireEvent.press(await screen.findByRole('button', { name: 'Add a number' }));
  fireEvent.changeText(screen.getByLabelText('Phone number 2'), '555');

  pressSave();

  expect(await screen.findByText('Enter a full phone number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number 2')).toHaveDisplayValue('555');
});

test('saving while offline says so and keeps the form open', async () => {
  renderEditor('1');
  await screen.findByDisplayValue('Elena Marsh');
  setOnline(false);

  pressSave();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(getCurrentUrl()).toBe('/contacts/1');
});

test('a contact that no longer exists has no form', async () => {
  renderEditor('2');

  expect(await screen.findByText('Contact not found')).toBeOnTheScreen();
});
