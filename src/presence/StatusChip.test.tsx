import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { createPresence } from '@/testing/contacts';
import { createDeferred } from '@/testing/deferred';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { StatusChip } from './StatusChip';

test('choosing a state saves it with the current note', async () => {
  const { id } = signInTestUser();
  mockApi.onGet('/presence/status').reply(200, { state: 'away', note: 'Lunch' });
  mockApi
    .onPut('/presence/status')
    .reply(200, createPresence(id, { state: 'busy', note: 'Lunch' }));
  renderScreen(<StatusChip />);

  fireEvent.press(await screen.findByRole('button', { name: 'My status: Away' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Busy/ }));

  expect(await screen.findByRole('button', { name: 'My status: Busy' })).toBeOnTheScreen();
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
  expect(JSON.parse(mockApi.history.put[0]?.data)).toEqual({ state: 'busy', note: 'Lunch' });
});

test('a chosen state shows while it is being saved, and reverts if that fails', async () => {
  signInTestUser();
  const response = createDeferred<[number]>();
  mockApi.onGet('/presence/status').reply(200, { state: 'away', note: null });
  mockApi.onPut('/presence/status').reply(() => response.promise);
  renderScreen(<StatusChip />);

  fireEvent.press(await screen.findByRole('button', { name: 'My status: Away' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Busy/ }));

  expect(await screen.findByRole('button', { name: 'My status: Busy' })).toBeOnTheScreen();
  response.resolve([500]);
  expect(await screen.findByRole('button', { name: 'My status: Away' })).toBeOnTheScreen();
});
