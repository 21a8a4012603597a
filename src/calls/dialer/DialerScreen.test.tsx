import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import { getRequestBodies, mockApi, setOnline } from '@/testing/api';
import { createCall, createJoin } from '@/testing/calls/factories';
import { startCallService } from '@/testing/calls/service';
import { pressButton } from '@/testing/interactions';
import { getCurrentUrl, renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { CallOverlay } from '../CallOverlay';
import { DialerScreen } from './DialerScreen';

beforeEach(() => {
  startCallService();
  mockApi.onPost('/calls').reply(201, createCall({ state: 'dialing', join: createJoin() }));
  renderScreen(
    <>
      <DialerScreen />
      <CallOverlay />
    </>,
    { path: 'dialer', url: '/dialer' },
  );
});

async function dialText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Number or extension'), text);
  await pressButton('Call');
}

function denyMicrophone() {
  jest.mocked(getAdapters().microphone.getPermission).mockResolvedValue('denied');
}

test('a star code from the keypad arrives intact and opens Active Call', async () => {
  for (const name of ['Star', '7', '3', 'Pound', 'Call']) await pressButton(name);

  await waitFor(() => expect(getCurrentUrl()).toBe('/call'));
  expect(getRequestBodies('/calls')).toEqual([{ to: '*73#', callerIdUsed: '+14155550100' }]);
});

test('a long press on 0 enters a plus', () => {
  fireEvent(screen.getByRole('button', { name: '0' }), 'longPress');

  expect(screen.getByLabelText('Number or extension')).toHaveDisplayValue('+');
});

test('a pasted number is dialed in E.164 from the chosen line', async () => {
  await pressButton(/Calling from/);
  fireEvent.press(screen.getByRole('radio', { name: /Direct line/ }));

  await dialText('\u202A(202) 555-0142\u202C');

  await waitFor(() =>
    expect(getRequestBodies('/calls')).toEqual([
      { to: '+12025550142', callerIdUsed: '+14155550121' },
    ]),
  );
});

test("911 opens the phone's dialer while offline and without the microphone", async () => {
  setOnline(false);
  denyMicrophone();

  await dialText('911');

  expect(getAdapters().phoneDialer.open).toHaveBeenCalledWith('911');
  expect(mockApi.history.post).toEqual([]);
});

test('an offline dial is refused and never queued', async () => {
  setOnline(false);
  await dialText('204');
  setOnline(true);

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  expect(mockApi.history.post).toEqual([]);
});

test('a denied microphone blocks the call and offers Settings', async () => {
  denyMicrophone();

  await dialText('204');
  await pressButton('Open Settings');

  expect(getAdapters().openSettings).toHaveBeenCalled();
  expect(mockApi.history.post).toEqual([]);
});

test('an unknown extension is shown and spoken, and the input stays', async () => {
  mockApi.onPost('/calls').reply(422, {
    code: 'extension_not_found',
    message: 'Extension not found',
    promptUrl: '/prompt.wav',
  });

  await dialText('999');

  expect(await screen.findByText('Extension not found')).toBeOnTheScreen();
  expect(getAdapters().promptPlayer.play).toHaveBeenCalledWith('https://api.test/prompt.wav');
  expect(screen.getByDisplayValue('999')).toBeOnTheScreen();
});

test('Retry after a timeout repeats the idempotency key', async () => {
  mockApi.onPost('/calls').timeout();

  await dialText('204');
  await pressButton('Retry');

  await waitFor(() => expect(mockApi.history.post).toHaveLength(2));
  const [firstKey, secondKey] = mockApi.history.post.map(
    ({ headers }) => headers?.['Idempotency-Key'],
  );
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('a slow dial says whom it is calling', async () => {
  mockApi.onPost('/calls').reply(() => new Promise(() => undefined));

  await dialText('2025550142');

  expect(await screen.findByText('Calling (202) 555-0142…')).toBeOnTheScreen();
});

test("a new call removes an earlier attempt's Retry", async () => {
  mockApi.onPost('/calls').networkError();
  await dialText('2025550142');
  await screen.findByRole('button', { name: 'Retry' });
  mockApi.onPost('/calls').reply(201, createCall({ state: 'dialing', join: createJoin() }));

  await dialText('204');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a line that is unassigned while the dialer is open is replaced by the primary', async () => {
  const directLine = '+14155550121';

  act(() => void signInTestUser({ businessNumbers: [directLine], primaryCallerId: directLine }));

  expect(
    await screen.findByRole('button', { name: /^Calling from Direct line/ }),
  ).toBeOnTheScreen();
});
