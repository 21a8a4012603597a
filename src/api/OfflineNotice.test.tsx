import { act, screen } from '@testing-library/react-native';
import { set } from 'date-fns/set';

import { setOnline } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { OfflineNotice } from './OfflineNotice';
import { setServerUnreachable } from './reachability';

beforeEach(() => setServerUnreachable(false));

test("it appears with the cache's time when the network drops", () => {
  const updatedAt = set(new Date(), { hours: 9, minutes: 32 }).getTime();
  renderScreen(<OfflineNotice subject="voicemail" updatedAt={updatedAt} />);
  expect(screen.queryByText("You're offline")).toBeNull();

  setOnline(false);

  expect(screen.getByText('Showing voicemail as of 9:32 AM.')).toBeOnTheScreen();
});

test('it names the server when the phone has a network', () => {
  renderScreen(<OfflineNotice subject="calls" updatedAt={1} />);

  act(() => setServerUnreachable(true));

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
});
