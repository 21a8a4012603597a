import { screen } from '@testing-library/react-native';

import { setOnline } from '@/testing/api';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { NextPageStatus } from './NextPageStatus';
import { usePagedQuery } from './usePagedQuery';

const RETRY_LABEL = 'Retry loading older rows';
const fetchSecondPage = jest.fn();

async function fetchPage(cursor: string | undefined) {
  return cursor ? fetchSecondPage() : { items: ['first'], nextCursor: 'second' };
}

function PagedList() {
  const query = usePagedQuery<string>({ queryKey: ['rows'], fetchPage });
  return (
    <>
      <Text>{query.data?.join(', ')}</Text>
      <Button label="Reach the end" onPress={query.loadMore} />
      <NextPageStatus query={query} subject="rows" />
    </>
  );
}

beforeEach(async () => {
  fetchSecondPage.mockReset().mockResolvedValue({ items: ['second'], nextCursor: null });
  renderScreen(<PagedList />);
  await screen.findByText('first');
});

async function failSecondPage() {
  fetchSecondPage.mockRejectedValueOnce(new Error('timeout'));
  await pressButton('Reach the end');
  await screen.findByRole('button', { name: RETRY_LABEL });
}

test('Retry loads a page that failed', async () => {
  await failSecondPage();

  await pressButton(RETRY_LABEL);

  expect(await screen.findByText('first, second')).toBeOnTheScreen();
});

test('reaching the end again does not repeat a failed request', async () => {
  await failSecondPage();

  await pressButton('Reach the end');

  expect(fetchSecondPage).toHaveBeenCalledTimes(1);
});

test('a page that is requested offline loads after the reconnection', async () => {
  setOnline(false);
  await pressButton('Reach the end');
  await screen.findByText('Older rows will load when you reconnect.');

  setOnline(true);

  expect(await screen.findByText('first, second')).toBeOnTheScreen();
});
