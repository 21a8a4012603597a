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
  // It launches the app four times, on two phones.
  test.slow();
  const daniel = await openClient(company.users.daniel);
  const { page } = await signIn(company.users.maya, { path: '/messages' });
  await startNew(page, 'Chat');
  await page.getByRole('checkbox', { name: /Daniel Reyes/ }).click();
  await getButton(page, 'Start chat').click();

  await attachImage(page);
  await getButton(page, 'Send').click();

  const listPushes = () => devConsole.listPushes({ deviceId: daniel.deviceId });
  await expect.poll(listPushes).toMatchObject([{ title: 'Maya Okafor', body: 'Photo' }]);
  const [push] = await listPushes();
  const previewWidth = await daniel.page.evaluate(async (url) => {
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    return image.naturalWidth;
  }, push?.imageUrl ?? '');
  expect(previewWidth).toBe(800);
  await expect(page.getByText(/^Delivered/)).toBeVisible();
  await expect(getTab(daniel.page, 'Messages')).toHaveAccessibleName('Messages, 1 unread');

  await launchFromNotification(daniel.page, { route: push?.route ?? null });
  await getBubbles(daniel.page).click();
  await expect(daniel.page.getByRole('img', { name: 'Photo' }).last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );

  await daniel.page.goto('/');
  await expect(daniel.page.getByText('No calls yet')).toBeVisible();
  await expect(getTab(daniel.page, 'Messages')).toHaveAccessibleName('Messages');
});

test('search opens an old message, and scrolling loads older pages', async ({
  company,
  signIn,
  createApiClient,
}) => {
  const danielApi = await createApiClient(company.users.daniel);
  const thread = await createChat(danielApi, company.users.maya);
  for (let index = 1; index <= 40; index++) {
    const text = index === 2 ? 'The walnut order' : `Note ${index}`;
    await danielApi.post(`/threads/${thread.id}/messages`, { text });
  }
  const { page } = await signIn(company.users.maya, { path: '/messages' });
  const match = getBubbles(page).filter({ hasText: 'The walnut order' });

  await page.getByRole('searchbox').fill('walnut');
  await getButton(page, /The walnut order/).click();
  await expect(match).toBeInViewport();

  await getButton(page, 'Show latest messages').click();
  await expect(getBubbles(page).filter({ hasText: 'Note 40' })).toBeInViewport();
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(match).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('Meet sends an invite from a contact, and Chat keeps a draft', async ({ company, signIn }) => {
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
