import { addMinutes } from 'date-fns/addMinutes';

import { mockApi } from '@/testing/api';
import { pressButton } from '@/testing/interactions';
import { createQueueList } from '@/testing/queues';
import { getCurrentUrl, renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { WrapUpBanner } from './WrapUpBanner';

test('the banner leads to Queues during a wrap-up', async () => {
  signInTestUser({ contactCenterEnabled: true });
  const wrapUpEndsAt = addMinutes(new Date(), 10).toISOString();
  mockApi.onGet('/queues').reply(200, createQueueList({ state: 'wrapUp', wrapUpEndsAt }));
  renderScreen(<WrapUpBanner />);

  await pressButton('Wrap-up, End or extend');

  expect(getCurrentUrl()).toBe('/queues');
});
