import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { getRequestBodies, mockApi } from '@/testing/api';
import { createDeferred } from '@/testing/deferred';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createGreeting, createRule, createRuleList } from '@/testing/voice';

import { GreetingsScreen } from './GreetingsScreen';
import { activateGreeting, greetingsQuery } from './queries';

beforeEach(() => {
  signInTestUser();
  mockApi.onGet('/rules').reply(200, createRuleList([createRule()]));
  mockApi.onGet('/greetings').replyOnce(200, { items: [createGreeting()] });
  renderScreen(<GreetingsScreen />);
});

test('Set active asks which rule, and then disables Delete', async () => {
  const rules = [{ id: 'rule-1', name: 'Office hours' }];
  const url = '/greetings/greeting-1/activate';
  mockApi.onPost(url).reply(200, { items: [createGreeting({ active: true, rules })] });

  await pressButton('Set active, Standard');
  fireEvent.press(await screen.findByRole('radio', { name: /Office hours/ }));

  expect(await screen.findByText('Active · Office hours')).toBeOnTheScreen();
  expect(getRequestBodies(url)).toEqual([{ ruleId: 'rule-1' }]);
  expect(screen.getByRole('button', { name: 'Delete Standard' })).toBeDisabled();
});

test('a greeting is deleted after a confirmation', async () => {
  mockApi.onDelete('/greetings/greeting-1').reply(204);
  mockApi.onGet('/greetings').reply(200, { items: [] });

  await pressButton('Delete Standard');
  expect(mockApi.history.delete).toHaveLength(0);
  await pressButton('Delete');

  expect(await screen.findByText('No greetings yet')).toBeOnTheScreen();
});

test('Retry of a deletion whose response was lost succeeds', async () => {
  const url = '/greetings/greeting-1';
  mockApi.onDelete(url).timeoutOnce().onDelete(url).reply(404);
  await pressButton('Delete Standard');
  await pressButton('Delete');

  await pressButton('Retry');

  expect(await screen.findByText('Greeting deleted')).toBeOnTheScreen();
});

test('a list that was requested before an activation does not revert it', async () => {
  const staleResponse = createDeferred<[number, unknown]>();
  mockApi.onGet('/greetings').reply(() => staleResponse.promise);
  mockApi.onPost().reply(200, { items: [createGreeting({ active: true, isDefault: true })] });
  await screen.findByText('Standard');
  const refetch = queryClient.refetchQueries({ queryKey: greetingsQuery.queryKey });

  await act(() => activateGreeting('greeting-1'));
  staleResponse.resolve([200, { items: [createGreeting()] }]);
  await act(() => refetch);

  expect(queryClient.getQueryData(greetingsQuery.queryKey)?.items).toMatchObject([
    { active: true },
  ]);
});

test('Set active is busy until the server responds', async () => {
  mockApi.onPost().reply(() => createDeferred<[number]>().promise);

  await pressButton('Set active, Standard');
  fireEvent.press(await screen.findByRole('radio', { name: /Default/ }));

  expect(await screen.findByRole('button', { name: /^Set active/, busy: true })).toBeOnTheScreen();
});

test('Set active waits for the rules, and asks nothing when there are none', async () => {
  const rulesResponse = createDeferred<[number, unknown]>();
  mockApi.onGet('/rules').reply(() => rulesResponse.promise);
  mockApi.onPost().reply(200, { items: [createGreeting({ active: true, isDefault: true })] });

  await pressButton('Set active, Standard');
  rulesResponse.resolve([200, createRuleList([])]);

  expect(await screen.findByText('Active · Default')).toBeOnTheScreen();
});
