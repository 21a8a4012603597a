import { act, waitFor } from '@testing-library/react-native';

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
  act(() => result.current.loadMore());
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
