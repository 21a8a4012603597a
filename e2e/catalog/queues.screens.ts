import { expectConnected } from '../calls/support';
import { patchResponse, test } from './support';

test.use({ withActivity: true });

test('queues', async ({ page, company, signIn, fillQueue, capture, press }) => {
  await signIn(company.users.maya, { path: '/queues' });
  await capture('queues/list', 'My queues');
  await capture('queues/list-end', 'My queues', { scrollToEnd: true });
  await press('Not ready', 'tab');
  await capture('queues/reason-sheet', 'Why are you not ready?');
  await press('Break', 'radio');
  await fillQueue('Support', 1);
  await capture('queues/list-not-ready', page.getByLabel('Waiting: 1'));

  await press('Ready', 'tab');
  await press('Answer');
  await expectConnected(page);
  await press('End');
  await press('Add 30 s');
  await capture('queues/list-wrap-up', 'End wrap-up');
  await press('Add 30 s');
  await press('Back');
  await capture('queues/wrap-up-banner', 'End or extend');
  await page.goto('/queues');
  await page.getByText('My queues').waitFor();
  await page.context().setOffline(true);
  await capture('queues/list-offline', "You're offline");
});

test('queues: none assigned', async ({ page, company, signIn, capture }) => {
  await patchResponse(page, '/queues', { items: [] });
  await signIn(company.users.maya, { path: '/queues' });
  await capture('queues/list-empty', 'No queues yet');
});
