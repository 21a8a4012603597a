import { expect, test } from '../support/fixtures';
import { getButton, getTab, launchFromNotification } from '../support/phone';
import {
  attachImage,
  createChat,
  getBubbles,
  getComposer,
  listMessages,
  sendText,
  startNew,
} from './support';

test("acceptance 11: the recipient's push shows a preview of a sent image", async ({
  company,
  signIn,
  openClient,
  devConsole,
}) => {
  const daniel = await openClient(company.users.daniel);
  const { page } = await signIn(company.users.maya, { path: '/messages' });
  await startNew(page, 'Chat');
  await page.getByRole('checkbox', { name: /Daniel Reyes/ }).click();
  await getButton(page, 'Start chat').click();

  await attachImage(page);
  await getButton(page, 'Send').click();

  const push = await devConsole.waitForPush(daniel.deviceId);
  expect(push).toMatchObject({ title: 'Maya Okafor', body: 'Photo' });
  const previewWidth = await daniel.page.evaluate(async (url) => {
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    return image.naturalWidth;
  }, push.imageUrl ?? '');
  expect(previewWidth).toBe(800);
  await expect(page.getByText(/^Delivered/)).toBeVisible();
});

test('a photo opens at its full size', async ({ company, signIn, createApiClient }) => {
  const { id } = await createChat(await createApiClient(company.users.daniel), company.users.maya);
  const { page } = await signIn(company.users.maya, { path: `/threads/${id}` });
  await attachImage(page);
  await getButton(page, 'Send').click();
  await expect(page.getByText(/^Sent/)).toBeVisible();

  await getBubbles(page).click();

  await expect(page.getByRole('img', { name: 'Photo' }).last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

test('a chat push that launches the app opens its thread once', async ({
  company,
  signIn,
  createApiClient,
  devConsole,
}) => {
  const { page, deviceId } = await signIn(company.users.maya);
  const danielApi = await createApiClient(company.users.daniel);
  const { id } = await createChat(danielApi, company.users.maya);
  await danielApi.post(`/threads/${id}/messages`, { text: 'Lunch?' });
  const push = await devConsole.waitForPush(deviceId);

  await launchFromNotification(page, push);
  await expect(getBubbles(page)).toHaveText('Lunch?');

  await page.goto('/');
  await expect(getTab(page, 'Calls')).toHaveAttribute('aria-selected', 'true');
});

test('reading a message clears the unread badge', async ({ company, signIn, createApiClient }) => {
  const danielApi = await createApiClient(company.users.daniel);
  const { id } = await createChat(danielApi, company.users.maya);
  await danielApi.post(`/threads/${id}/messages`, { text: 'Lunch?' });
  const { page } = await signIn(company.users.maya, { path: '/messages' });
  await expect(getTab(page, 'Messages')).toHaveAccessibleName('Messages, 1 unread');

  await getButton(page, /^Daniel Reyes/).click();
  await expect(getBubbles(page)).toHaveText('Lunch?');
  await getButton(page, 'Back').click();

  await expect(getTab(page, 'Messages')).toHaveAccessibleName('Messages');
});

test.describe('in a thread of two pages', () => {
  const OLD_TEXT = 'The walnut order';

  test.beforeEach(async ({ company, signIn, createApiClient }) => {
    const danielApi = await createApiClient(company.users.daniel);
    const { id } = await createChat(danielApi, company.users.maya);
    for (let index = 1; index <= 40; index++) {
      const text = index === 2 ? OLD_TEXT : `Note ${index}`;
      await danielApi.post(`/threads/${id}/messages`, { text });
    }
    await signIn(company.users.maya, { path: '/messages' });
  });

  test('search opens an old message, with a way back to the latest', async ({ page }) => {
    await page.getByRole('searchbox').fill('walnut');
    await getButton(page, new RegExp(OLD_TEXT)).click();
    await expect(getBubbles(page).filter({ hasText: OLD_TEXT })).toBeInViewport();

    await getButton(page, 'Show latest messages').click();

    await expect(getBubbles(page).filter({ hasText: 'Note 40' })).toBeInViewport();
  });

  test('scrolling loads the older page', async ({ page }) => {
    await getButton(page, /^Daniel Reyes/).click();
    await getBubbles(page).filter({ hasText: 'Note 40' }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, -600);
      await expect(getBubbles(page).filter({ hasText: OLD_TEXT })).toBeInViewport({ timeout: 300 });
    }).toPass();
  });
});

test('Meet sends an invite from a contact', async ({ company, signIn }) => {
  const { page, api } = await signIn(company.users.maya, { path: '/contacts' });
  await getButton(page, /^Daniel Reyes/).click();
  await getButton(page, 'Meet').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Showroom review');
  await page.getByLabel('Date', { exact: true }).fill('2099-01-13');
  await page.getByLabel('Time', { exact: true }).fill('14:30');

  await getButton(page, 'Send invite').click();

  await expect(getBubbles(page)).toContainText('Tuesday, 2:30 PM');
  const { id } = await createChat(api, company.users.daniel);
  await expect
    .poll(() => listMessages(api, id))
    .toMatchObject([{ meeting: { title: 'Showroom review', startsAt: '2099-01-13T22:30:00Z' } }]);
});

test('a draft survives a restart', async ({ company, signIn, createApiClient }) => {
  const { id } = await createChat(await createApiClient(company.users.daniel), company.users.maya);
  const { page } = await signIn(company.users.maya, { path: `/threads/${id}` });
  await getComposer(page).fill('Bring the samples');

  await page.goto('/contacts');
  await getButton(page, /^Daniel Reyes/).click();
  await getButton(page, 'Chat').click();

  await expect(getComposer(page)).toHaveValue('Bring the samples');
});

test('a group chat gets its title and names each sender', async ({
  company,
  signIn,
  createApiClient,
}) => {
  const { page } = await signIn(company.users.maya, { path: '/messages' });
  await startNew(page, 'Chat');
  await page.getByRole('checkbox', { name: /Daniel Reyes/ }).click();
  await page.getByRole('checkbox', { name: /Aisha Bello/ }).click();
  await page.getByRole('textbox', { name: /Group name/ }).fill('Front desk');
  await getButton(page, 'Start group chat').click();
  await sendText(page, 'Who is in today?');
  await expect(page.getByText(/^Sent/)).toBeVisible();

  const aishaApi = await createApiClient(company.users.aisha);
  await aishaApi.post(`${new URL(page.url()).pathname}/messages`, { text: 'I am' });
  await expect(getBubbles(page)).toHaveText(['I am', 'Who is in today?']);

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Front desk, Aisha: I am/)).toBeVisible();
});
