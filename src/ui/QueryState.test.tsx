import { fireEvent, render, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';

import { QueryState } from './QueryState';
import { Text } from './Text';

function renderQueryState(overrides: object, isEmpty = false) {
  const query = { data: undefined, error: null, refetch: jest.fn(), ...overrides };
  render(
    <QueryState
      query={query}
      isEmpty={isEmpty}
      empty={<Text>No calls yet</Text>}
      notFound={<Text>Call not found</Text>}
    >
      <Text>Content</Text>
    </QueryState>,
  );
  return query;
}

it('shows the skeleton, not the empty state, before data arrives', () => {
  renderQueryState({ fetchStatus: 'fetching' }, true);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for an empty result', () => {
  renderQueryState({ data: [] }, true);
  expect(screen.getByText('No calls yet')).toBeOnTheScreen();
});

it('refetches on Retry after an error', () => {
  const query = renderQueryState({ error: new Error('timeout') });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(query.refetch.mock.calls).toEqual([[]]);
});

it('shows the not-found view after a 404', () => {
  renderQueryState({ error: new ApiError('refused', 404) });
  expect(screen.getByText('Call not found')).toBeOnTheScreen();
});

it('keeps cached data visible when a refetch fails', () => {
  renderQueryState({ data: [1], error: new Error('timeout') });
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('shows the offline state for a paused query without cached data', () => {
  renderQueryState({ fetchStatus: 'paused' });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
