import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createRule } from '@/testing/voice';

import { RuleEditor } from './RuleEditor';

beforeEach(() => {
  signInTestUser();
  mockApi.onGet('/greetings').reply(200, { items: [] });
});

test('an invalid time frame prevents saving only while it is shown', async () => {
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

test("the server's refusal of a number is shown beside the field", async () => {
  const fieldErrors = { forwardTo: 'Enter a valid phone number.' };
  mockApi.onPut('/rules/rule-1').reply(422, { code: 'invalid_input', message: 'No', fieldErrors });
  renderScreen(<RuleEditor rule={createRule({ action: 'forward', forwardTo: '+14155550124' })} />);

  await pressButton('Save');

  expect(await screen.findByText(fieldErrors.forwardTo)).toBeOnTheScreen();
  expect(screen.getByLabelText('Forward to')).toHaveDisplayValue('(415) 555-0124');
});
