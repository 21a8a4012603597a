import { expect, test } from '../support/fixtures';
import { blockSocket, loseNextResponse } from '../support/network';
import { getButton, pauseTimers } from '../support/phone';
import {
  attachImage,
  createChat,
  getBubbles,
  listMessages,
  listSubmissions,
  REMOTE_NUMBER,
  sendText,
} from './support';

const SEND_URL = /\/threads\/[^/]+\/(messages|images)$/;

test('messages written offline survive a restart and arrive once, in order', async ({
  company,
  signIn,
  createApiClient,
  context,
}) => {
  const danielApi = await createApiClient(company.users.daniel);
  const { id } = await createChat(danielApi, company.users.maya);
  const texts = ['First', 'Second', 'Third'];
  const { page } = await signIn(company.users.maya, { path: `/threads/${id}` });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await context.setOffline(true);
  await attachImage(page);
  for (const text of texts) await sendText(page, text);
  await expect(page.getByText('Sends when you reconnect')).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  expect(await listMessages(danielApi, id)).toEqual([]);
  await page.goto(`/threads/${id}`);

  await expect(page.getByText(/^Sent/)).toBeVisible();
  await expect(getBubbles(page)).toHaveText(texts.toReversed());
  expect(await listMessages(danielApi, id)).toMatchObject([
    { text: 'First', imageUrl: expect.stringContaining('/media/') },
    { text: 'Second' },
    { text: 'Third' },
  ]);
});

test('a message whose response is lost keeps its position before later ones', async ({
  company,
  signIn,
  createApiClient,
  page,
}) => {
  const danielApi = await createApiClient(company.users.daniel);
  const { id } = await createChat(danielApi, company.users.maya);
  const texts = ['First', 'Second', 'Third'];
  await blockSocket(page);
  await signIn(company.users.maya, { path: `/threads/${id}` });
  const response = await loseNextResponse(page, 'POST', SEND_URL);

  for (const text of texts) await sendText(page, text);

  await expect
    .poll(() => listMessages(danielApi, id))
    .toMatchObject(texts.map((text) => ({ text })));
  await expect(getBubbles(page)).toHaveText(texts.toReversed());
  expect(response.isLost).toBe(true);
});

test('Retry after a lost response makes one message and one carrier submission', async ({
  company,
  signIn,
  createApiClient,
  devConsole,
  page,
}) => {
  const api = await createApiClient(company.users.maya);
  const numbers = { fromNumber: company.mainNumber, toNumber: REMOTE_NUMBER };
  const { id } = await api.post<{ id: string }>('/threads/sms', numbers);
  await blockSocket(page);
  await signIn(company.users.maya, { path: `/threads/${id}` });
  await expect(page.getByText('No messages yet')).toBeVisible();
  // With the timers paused, no automatic retry comes before the button.
  await pauseTimers(page);
  await loseNextResponse(page, 'POST', SEND_URL);

  await sendText(page, 'Your order is ready');
  await getButton(page, 'Retry').press('Enter');
  await page.clock.resume();

  await expect(page.getByText('Not sent')).toBeHidden();
  await expect.poll(() => listMessages(api, id)).toMatchObject([{ status: 'sent' }]);
  await expect(getBubbles(page)).toHaveCount(1);
  expect(await listSubmissions(devConsole, company.mainNumber)).toHaveLength(1);
});
