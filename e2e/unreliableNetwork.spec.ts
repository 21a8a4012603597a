import type { Schemas } from '@/api/types';

import { expectConnected } from './calls/support';
import { getQueueSwitch, test } from './queues/support';
import { expect } from './support/fixtures';
import { blockSocket, delayRequests, loseNextResponse } from './support/network';
import { getButton } from './support/phone';

test('Retry after a lost response creates one rule', async ({ signIn, company }) => {
  const { page, api } = await signIn(company.users.daniel, { path: '/rules' });
  await getButton(page, 'Create a rule').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lunch');
  await loseNextResponse(page, 'POST', /\/rules$/);

  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('switch', { name: 'Lunch' })).toHaveCount(1);
  expect((await api.get<Schemas['RuleList']>('/rules')).items).toHaveLength(1);
});

test('Retry after a lost response completes a deletion', async ({
  signIn,
  createApiClient,
  company,
}) => {
  const api = await createApiClient(company.users.daniel);
  await api.post('/rules', { name: 'Lunch', action: 'voicemail' });
  const { page } = await signIn(company.users.daniel, { path: '/rules' });
  await getButton(page, /^Lunch/).click();
  await loseNextResponse(page, 'DELETE', /\/rules\/[^/]+$/);

  await getButton(page, 'Delete rule').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Create a rule')).toBeVisible();
});

test('a slow save leaves a call that was answered meanwhile on screen', async ({
  signIn,
  company,
  devConsole,
  phones,
}) => {
  const { maya } = company.users;
  const { page } = await signIn(maya, { path: '/rules' });
  await devConsole.pauseClock();
  await getButton(page, 'Create a rule').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lunch');
  // The call rings first, so that the save stays well within the request timeout.
  const caller = await phones.callDirectLine(maya);
  await expect(getButton(page, 'Answer')).toBeVisible();
  const releaseRequests = await delayRequests(page, 'POST', /\/rules$/);
  await getButton(page, 'Save').press('Enter');
  await getButton(page, 'Answer').click();
  await expectConnected(page);

  releaseRequests();

  await expect(page.getByText('Rule saved')).toBeVisible();
  await expect(getButton(page, 'Transfer')).toBeVisible();
  await phones.hangUp(caller);
  await expect(page.getByRole('switch', { name: 'Lunch' })).toBeVisible();
});

test('a queue sign-in whose response and event are lost still shows', async ({
  signIn,
  company,
  page,
}) => {
  await blockSocket(page);
  await signIn(company.users.maya, { path: '/queues' });
  const response = await loseNextResponse(page, 'PUT', /\/sign-in$/);

  await getQueueSwitch(page, 'Support').click();

  await expect(page.getByText('Signed in to 1 of 3')).toBeVisible();
  expect(response.isLost).toBe(true);
});
