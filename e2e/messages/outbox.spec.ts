import { expect, test } from '../support/fixtures';
import { blockSocket, loseNextResponse } from '../support/network';
import { getButton, waitForCachedText } from '../support/phone';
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
// The outbox sends its entries one request at a time.
const DRAIN_OPTIONS = { timeout: 60_000 };

test('50 messages across a disconnect, a restart and a lost response arrive once, in order', async ({
  company,
  signIn,
  createApiClient,
  context,
}) => {
  test.slow();
  const danielApi = await createApiClient(company.users.daniel);
  const { id } = await createChat(danielApi, company.users.maya);
  const texts = Array.from({ length: 50 }, (_, index) => `Message ${index + 1}`);
  const listTexts = async () => (await listMessages(danielApi, id)).map(({ text }) => text);
  const { page } = await signIn(company.users.maya, { path: `/threads/${id}` });
  for (const text of texts.slice(0, 10)) await sendText(page, text);

  await context.setOffline(true);
  await attachImage(page);
  for (const text of texts.slice(10, 35)) await sendText(page, text);
  await expect(page.getByText('Sends when you reconnect')).toBeVisible();
  await waitForCachedText(page, id);

  await page.goto('about:blank');
  await context.setOffline(false);
  expect((await listTexts()).length).toBeLessThanOrEqual(10);
  await blockSocket(page);
  await page.goto(`/threads/${id}`);
  await expect.poll(listTexts, DRAIN_OPTIONS).toHaveLength(35);

  const response = await loseNextResponse(page, 'POST', SEND_URL);
  for (const text of texts.slice(35)) await sendText(page, text);

  await expect.poll(listTexts, DRAIN_OPTIONS).toEqual(texts);
  expect(response.isLost).toBe(true);
  expect((await listMessages(danielApi, id))[10]?.imageUrl).toContain('/media/');
  await expect(page.getByText(/^Sent/)).toBeVisible();
  const shownTexts = await getBubbles(page).allInnerTexts();
  expect(shownTexts.slice(0, 15)).toEqual(texts.slice(35).reverse());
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
  // With the clock stopped, no automatic retry comes before the button.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await loseNextResponse(page, 'POST', SEND_URL);

  await sendText(page, 'Your order is ready');
  await getButton(page, 'Retry').press('Enter');
  await page.clock.resume();

  await expect(page.getByText('Not sent')).toBeHidden();
  await expect.poll(() => listMessages(api, id)).toMatchObject([{ status: 'sent' }]);
  await expect(getBubbles(page)).toHaveCount(1);
  expect(await listSubmissions(devConsole, company.mainNumber)).toHaveLength(1);
});
