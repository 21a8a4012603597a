import { act, render, screen } from '@testing-library/react-native';

import { createDeferred } from '@/testing/deferred';

import { showProgressToast, showToast } from './toast';
import { ToastHost } from './ToastHost';

let request: ReturnType<typeof createDeferred<void>>;

beforeEach(() => {
  jest.useFakeTimers();
  request = createDeferred<void>();
  render(<ToastHost />);
  void showProgressToast('Calling…', request.promise);
});

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const settleRequest = () => act(async () => request.resolve());

test('a fast request shows no progress', async () => {
  await advanceTime(400);
  expect(screen.queryByRole('alert')).toBeNull();

  await settleRequest();
  await advanceTime(400);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a slow request shows its progress until it settles', async () => {
  await advanceTime(500);
  await advanceTime(10_000);
  expect(screen.getByRole('alert')).toHaveTextContent('Calling…');

  await settleRequest();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a settled request keeps a later toast', async () => {
  await advanceTime(500);
  act(() => showToast({ message: 'Copied' }));

  await settleRequest();

  expect(screen.getByRole('alert')).toHaveTextContent('Copied');
});
