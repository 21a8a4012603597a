import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequestBodies, mockApi, setOnline } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';
import { createRule, createRuleList } from '@/testing/voice';

import { RulesScreen } from './RulesScreen';

// jest would resolve the CommonJS build, whose worklets Babel cannot transform.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

beforeEach(() => {
  signInTestUser();
  const rules = [createRule(), createRule({ id: 'rule-2', name: 'Vacation' })];
  mockApi.onGet('/rules').reply(200, createRuleList(rules));
  mockApi.onGet('/greetings').reply(200, { items: [] });
});

test("Right now shows the time in the user's time zone", async () => {
  renderScreen(<RulesScreen />);

  expect(await screen.findByText(/^Tuesday, 12:41\sPM$/)).toBeOnTheScreen();
});

test('the Move up accessibility action reorders the rules', async () => {
  mockApi.onPut('/rules/order').reply(200);
  renderScreen(<RulesScreen />);

  const handle = await screen.findByRole('button', { name: 'Reorder Vacation, priority 2 of 2' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

  await waitFor(() =>
    expect(getRequestBodies('/rules/order')).toEqual([{ ruleIds: ['rule-2', 'rule-1'] }]),
  );
});

test('a switch that is changed offline is rolled back', async () => {
  renderScreen(<RulesScreen />);
  const toggle = await screen.findByRole('switch', { name: 'Vacation' });
  setOnline(false);

  fireEvent.press(toggle);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Vacation' })).toBeChecked());
});
