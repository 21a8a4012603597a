import { fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies, mockApi } from '@/testing/api';
import { pressButton } from '@/testing/calls/screens';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createGreeting, createRule, createRuleList } from '@/testing/voice';

import { GreetingsScreen } from './GreetingsScreen';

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
