import { act, fireEvent, screen } from '@testing-library/react-native';

import { dispatchSocketEvent } from '@/api/socketEvents';
import { mockApi } from '@/testing/api';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createVoicemail } from '@/testing/voice';

import type { Voicemail } from './queries';
import { VoicemailScreen } from './VoicemailScreen';
import { voicemailService } from './voicemailService';

function mockInbox(items: Voicemail[]) {
  mockApi.onGet('/voicemail').reply(200, { items, nextCursor: null, unreadCount: 0 });
}

beforeEach(() => void signInTestUser());

test('the voicemail event replaces a pending transcript', async () => {
  const stopService = voicemailService.start();
  mockInbox([createVoicemail({ transcript: null, transcriptState: 'pending' })]);
  renderScreen(<VoicemailScreen />);
  await screen.findByText('Transcribing…');

  mockInbox([createVoicemail()]);
  act(() => dispatchSocketEvent('voicemail', { id: 'voicemail-1', change: 'updated' }));
  stopService();

  expect(await screen.findByText('Please send a quote.')).toBeOnTheScreen();
});

test("a row's slow Delete shows its progress", async () => {
  mockInbox([createVoicemail()]);
  mockApi.onDelete('/voicemail/voicemail-1').reply(() => new Promise(() => undefined));
  renderScreen(<VoicemailScreen />);
  const row = await screen.findByRole('button', { name: /^Tom Whitaker, / });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });

  expect(await screen.findByText('Moving to Trash…')).toBeOnTheScreen();
});

test("a row's Delete action empties the list, and Undo restores the row", async () => {
  mockInbox([createVoicemail()]);
  mockApi.onDelete('/voicemail/voicemail-1').reply(200, createVoicemail({ folder: 'trash' }));
  mockApi.onPost('/voicemail/voicemail-1/restore').reply(200, createVoicemail());
  renderScreen(<VoicemailScreen />);
  const row = await screen.findByRole('button', { name: /^Tom Whitaker, / });

  mockInbox([]);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });
  await screen.findByText('No voicemail');
  mockInbox([createVoicemail()]);
  await pressButton('Undo');

  expect(await screen.findByText('Tom Whitaker')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  mockApi.onGet('/voicemail').reply(500);
  renderScreen(<VoicemailScreen />);
  await screen.findByText("Couldn't load this");

  mockInbox([]);
  await pressButton('Retry');

  expect(await screen.findByText('No voicemail')).toBeOnTheScreen();
});
