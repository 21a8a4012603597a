import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { applyCall, resetCallStore } from '@/calls/state/callStore';
import { getAdapters } from '@/device/adapters';
import { mockAndroidBack } from '@/testing/androidBack';
import { RECORDED_FILE } from '@/testing/audio';
import { createRingingCall } from '@/testing/calls/factories';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { RecorderPage } from './RecorderPage';

const getButton = (name: string) => screen.getByRole('button', { name });

function renderRecorder(save = jest.fn()) {
  renderScreen(<RecorderPage title="New" prompt="Speak." defaultName="" nameHint="" save={save} />);
}

async function recordUntil(durationSec: number, expectedTimer: string) {
  const { useRecorder: getRecorder } = getAdapters();
  await pressButton('Record');
  jest.mocked(getRecorder().getStatus).mockReturnValue({ durationSec, levelDb: -20 });
  await screen.findByText(expectedTimer);
}

beforeEach(() => {
  resetCallStore();
  signInTestUser();
});

test('a recording under 3 s cannot be saved', async () => {
  renderRecorder();
  await recordUntil(2.9, '0:02');

  await pressButton('Stop');
  expect(screen.getByText('Too short')).toBeOnTheScreen();
  expect(getButton('Name and save')).toBeDisabled();
});

test('Retake deletes the recording', async () => {
  renderRecorder();
  await recordUntil(5, '0:05');
  await pressButton('Stop');

  await pressButton('Retake');

  expect(getAdapters().deleteAudioFile).toHaveBeenCalledWith(RECORDED_FILE);
});

test('the recording stops by itself at 120 s', async () => {
  renderRecorder();

  await recordUntil(119.7, 'Recorded');

  expect(getButton('Name and save')).toBeEnabled();
});

test('a ringing call stops the recording, which is kept, and keeps the audio session', async () => {
  renderRecorder();
  await recordUntil(5, '0:05');
  jest.mocked(getAdapters().audioSession.release).mockClear();

  act(() => applyCall(createRingingCall()));

  expect(await screen.findByText('Recorded')).toBeOnTheScreen();
  expect(getAdapters().audioSession.release).not.toHaveBeenCalled();
});

test('a recording without a name is not uploaded', async () => {
  const save = jest.fn();
  renderRecorder(save);
  await recordUntil(5, '0:05');
  await pressButton('Stop');
  await pressButton('Name and save');

  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test('a failed save keeps the recording, its name and idempotency key for Retry', async () => {
  const save = jest.fn().mockRejectedValue(new ApiError('unreachable'));
  renderRecorder(save);
  await recordUntil(5, '0:05');
  await pressButton('Stop');
  await pressButton('Name and save');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Standard');

  await pressButton('Save');
  await pressButton('Retry');

  const expectedArguments = [RECORDED_FILE, 'Standard', save.mock.calls[0][2]];
  await waitFor(() => expect(save).toHaveBeenNthCalledWith(2, ...expectedArguments));
  expect(getAdapters().deleteAudioFile).not.toHaveBeenCalled();
});

test('without microphone access it offers Settings', async () => {
  jest.mocked(getAdapters().microphone.getPermission).mockResolvedValue('denied');
  renderRecorder();

  await pressButton('Settings');

  expect(getAdapters().openSettings).toHaveBeenCalled();
  expect(getButton('Record')).toBeDisabled();
});

test("Android's Back returns from the name to the recording", async () => {
  const pressBack = mockAndroidBack();
  renderRecorder();
  await recordUntil(5, '0:05');
  await pressButton('Stop');
  await pressButton('Name and save');

  pressBack();

  expect(screen.getByText('Recorded')).toBeOnTheScreen();
});
