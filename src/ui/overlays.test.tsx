import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';

import { confirmAction } from './dialog';
import { DialogHost } from './DialogHost';
import { ScreenLayer } from './ScreenLayer';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { showToast } from './toast';
import { ToastHost } from './ToastHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("runs a toast's action and closes the toast", () => {
  const onUndo = jest.fn();
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo } });
  render(<ToastHost />);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('restarts the timeout when a toast replaces another', () => {
  showToast({ message: 'First' });
  render(<ToastHost />);
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast({ message: 'Second' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByRole('alert')).toHaveTextContent('Second');
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByRole('alert')).toBeNull();
});

it('cancels an open dialog when another replaces it', async () => {
  const firstResult = confirmAction({ title: 'Delete rule?', confirmLabel: 'Delete' });
  const secondResult = confirmAction({ title: 'Sign out?', confirmLabel: 'Sign out' });
  render(<DialogHost />);
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await Promise.all([firstResult, secondResult])).toEqual([false, true]);
});

it('handles Android Back only while a sheet is open', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const createSheet = (isOpen: boolean) => (
    <Sheet isOpen={isOpen} onClose={onClose} title="Calling from">
      <Text>Main line</Text>
    </Sheet>
  );
  render(createSheet(false));
  expect(addListener).not.toHaveBeenCalled();
  screen.rerender(createSheet(true));
  expect(addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides the screens from screen readers only while a sheet is open', () => {
  const createLayers = (isOpen: boolean) => (
    <>
      <ScreenLayer>
        <Text>Dialer</Text>
      </ScreenLayer>
      <View>
        <Sheet isOpen={isOpen} onClose={jest.fn()} title="Calling from">
          <Text>Main line</Text>
        </Sheet>
      </View>
    </>
  );
  render(createLayers(true));
  expect(screen.queryByText('Dialer')).toBeNull();
  screen.rerender(createLayers(false));
  expect(screen.getByText('Dialer')).toBeOnTheScreen();
});
