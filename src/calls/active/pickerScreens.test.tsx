import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SignedInLayout } from '@/shell/SignedInLayout';
import { mockApi } from '@/testing/api';
import { createCall } from '@/testing/calls/factories';
import { establishCall, startCallService } from '@/testing/calls/service';
import { createDeferred } from '@/testing/deferred';
import { pressButton } from '@/testing/interactions';
import { getCurrentUrl, renderRoutes } from '@/testing/render';

import { AddParticipantScreen } from './AddParticipantScreen';
import { TransferScreen } from './TransferScreen';

describe.each([
  {
    url: '/call/add',
    action: 'conference',
    buttons: [/Use this number/],
    progress: 'Adding to the call…',
  },
  {
    url: '/call/transfer',
    action: 'transfer',
    buttons: [/Use this number/, /^Attended/],
    progress: 'Transferring…',
  },
])('$url with a slow request', ({ url, action, buttons, progress }) => {
  let sendResponse: () => Promise<void>;

  beforeEach(async () => {
    startCallService();
    const response = createDeferred<[number, unknown]>();
    mockApi.onPost(`/calls/call-a/${action}`).reply(() => response.promise);
    sendResponse = () =>
      act(async () => {
        response.resolve([200, createCall()]);
        await new Promise((resolve) => setTimeout(resolve));
      });
    const routes = {
      '(app)/_layout': SignedInLayout,
      '(app)/contacts': () => null,
      '(app)/call/index': () => null,
      '(app)/call/add': AddParticipantScreen,
      '(app)/call/transfer': TransferScreen,
    };
    renderRoutes(routes, '/contacts');
    await establishCall();
    await act(async () => router.push(url));
    fireEvent.changeText(screen.getByRole('searchbox'), '2025550177');
    for (const name of buttons) await pressButton(name);
  });

  test('shows its progress', async () => {
    expect(await screen.findByText(progress)).toBeOnTheScreen();
    await sendResponse();
  });

  test('returns to the call after the response', async () => {
    await sendResponse();

    expect(getCurrentUrl()).toBe('/call');
  });

  test('does not replace the screen that the user has opened since', async () => {
    await act(async () => router.dismissTo('/contacts'));

    await sendResponse();

    expect(getCurrentUrl()).toBe('/contacts');
  });
});
