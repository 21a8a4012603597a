import { act, screen } from '@testing-library/react-native';

import { createRingingCall } from '@/testing/calls/factories';
import { receiveCallState, startCallService } from '@/testing/calls/service';
import { renderScreen } from '@/testing/render';
import { confirmAction } from '@/ui/dialog';

import { CallOverlay } from './CallOverlay';

test('a ringing call cancels an open dialog', async () => {
  startCallService();
  renderScreen(<CallOverlay />);
  const onResult = jest.fn();
  act(() => void confirmAction({ title: 'Sign out?', confirmLabel: 'Sign out' }).then(onResult));

  await receiveCallState(createRingingCall());

  expect(await screen.findByRole('button', { name: 'Answer' })).toBeOnTheScreen();
  expect(onResult).toHaveBeenCalledWith(false);
});
