import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, setOnline } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { NotificationsScreen } from './NotificationsScreen';

const settings = { chat: true, sms: true, voicemail: true, missedCalls: true, previews: true };

const findChatSwitch = () => screen.findByRole('switch', { name: 'Chat messages' });

beforeEach(() => {
  signInTestUser();
  mockApi.onGet('/notification-settings').reply(200, settings);
  renderScreen(<NotificationsScreen />);
});

test('a switch saves only its own setting', async () => {
  mockApi.onPatch('/notification-settings').reply(200, { ...settings, chat: false });

  fireEvent.press(await findChatSwitch());

  await waitFor(() => expect(mockApi.history.patch[0]?.data).toBe('{"chat":false}'));
  expect(await findChatSwitch()).not.toBeChecked();
});

test('a switch returns to its value when the save fails', async () => {
  const chatSwitch = await findChatSwitch();
  setOnline(false);

  fireEvent.press(chatSwitch);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await waitFor(() => expect(chatSwitch).toBeChecked());
});
