import { act, waitFor } from '@testing-library/react-native';

import { createDeferred } from '@/testing/deferred';
import { renderAppHook } from '@/testing/render';

import { updatePagedItems, usePagedQuery } from './usePagedQuery';

async function fetchPage(cursor: string | undefined) {
  return cursor === 'second'
    ? { items: [3], nextCursor: null }
    : { items: [1, 2], nextCursor: 'second' };
}

async function renderTwoPages() {
  const { result } = renderAppHook(() => usePagedQuery({ queryKey: ['rows', 'all'], fetchPage }));
  await waitFor(() => expect(result.current.data).toEqual([1, 2]));
  await act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.hasNextPage).toBe(false));
  return result;
}

test('loadMore appends the page at nextCursor', async () => {
  const result = await renderTwoPages();
  expect(result.current.data).toEqual([1, 2, 3]);
});

test('updatePagedItems changes every loaded page', async () => {
  const result = await renderTwoPages();
  updatePagedItems<number>(['rows'], (items) => items.map((item) => item * 10));
  await waitFor(() => expect(result.current.data).toEqual([10, 20, 30]));
});

test('loadMore during a refetch keeps the refetched items', async () => {
  const fetchMock = jest.fn(fetchPage);
  const { result } = renderAppHook(() =>
    usePagedQuery({ queryKey: ['rows'], fetchPage: fetchMock }),
  );
  await waitFor(() => expect(result.current.data).toEqual([1, 2]));
  const response = createDeferred<Awaited<ReturnType<typeof fetchPage>>>();
  fetchMock.mockReturnValueOnce(response.promise);
  act(() => void result.current.refetch());
  await waitFor(() => expect(result.current.isRefetching).toBe(true));

  act(() => void result.current.loadMore());
  response.resolve({ items: [0, 1, 2], nextCursor: 'second' });

  await waitFor(() => expect(result.current.data).toEqual([0, 1, 2, 3]));
});
