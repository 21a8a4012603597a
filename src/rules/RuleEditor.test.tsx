import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createRule } from '@/testing/voice';

import { RuleEditor } from './RuleEditor';

test('an invalid time frame prevents saving only while it is shown', async () => {
  signInTestUser();
  mockApi.onGet('/greetings').reply(200, { items: [] });
  mockApi.onPut().reply(503);
  renderScreen(<RuleEditor rule={createRule({ days: [1], start: '09:00', end: '08:00' })} />);

  fireEvent.press(await screen.findByLabelText('Monday'));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('End time must be after the start time.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(mockApi.history.put).toHaveLength(0);

  fireEvent.press(screen.getByText('Always'));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
});
