import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { mockApi } from '@/testing/api';
import { mockContacts } from '@/testing/contacts';
import { pressButton } from '@/testing/interactions';
import { createMessage, createThread, MESSAGES_URL } from '@/testing/messages';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { ThreadView } from './ThreadView';

test('a failed page of older messages offers Retry', async () => {
  signInTestUser();
  mockContacts([]);
  mockApi.onGet(MESSAGES_URL).replyOnce(200, { items: [createMessage(2)], nextCursor: '1' });
  mockApi.onGet(MESSAGES_URL).replyOnce(503);
  mockApi.onGet(MESSAGES_URL).replyOnce(200, { items: [createMessage(1)], nextCursor: null });
  renderScreen(<ThreadView thread={createThread()} />);
  await screen.findByText('Message 2');

  await act(() => screen.UNSAFE_getByType(FlatList).props.onEndReached());
  await pressButton('Retry loading older messages');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a screen reader can call a number in a message', async () => {
  signInTestUser();
  mockContacts([]);
  const items = [createMessage(1, { text: 'Try (415) 555-0142 today' })];
  mockApi.onGet(MESSAGES_URL).reply(200, { items, nextCursor: null });
  renderScreen(<ThreadView thread={createThread()} />);
  const bubble = await screen.findByTestId('message');

  const [{ name: actionName }] = bubble.props.accessibilityActions;
  fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await screen.findByText('Call (415) 555-0142?')).toBeOnTheScreen();
});
