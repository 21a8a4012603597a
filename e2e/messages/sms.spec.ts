import type { DevConsole } from '../support/DevConsole';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/phone';
import { getComposer, listSubmissions, REMOTE_NUMBER, sendText, startNew } from './support';

test('acceptance 10: the last of 40 SMS numbers can be reached and sends the message', async ({
  company,
  signIn,
  devConsole,
}) => {
  const numbers = company.users.maya.numbers.filter(({ allowsSms }) => allowsSms);
  const { label, e164 } = numbers.at(-1) ?? { label: '', e164: '' };
  const { page } = await signIn(company.users.maya, { path: '/messages' });
  await startNew(page, 'SMS');
  await expect(page.getByText('40 business numbers')).toBeVisible();

  const lastRow = page.getByRole('radio', { name: label });
  await page.getByRole('radio', { name: 'Main line' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(lastRow).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  await lastRow.click();
  await getButton(page, 'Next: choose recipient').click();
  await page.getByRole('searchbox', { name: 'Search name or number' }).fill('202 555 0142');
  await getButton(page, /Use this number/).click();
  await sendText(page, 'Your order is ready');

  await expect
    .poll(() => listSubmissions(devConsole, e164))
    .toMatchObject([{ to: REMOTE_NUMBER, text: 'Your order is ready' }]);
});

test.describe('after a reply to an inbound text', () => {
  function receiveText(devConsole: DevConsole, to: string, text: string) {
    return devConsole.post('/dev/sms/inbound', { from: REMOTE_NUMBER, to, text });
  }

  async function sendReceipt(devConsole: DevConsole, from: string, status: string) {
    const [submission] = await listSubmissions(devConsole, from);
    await devConsole.post(`/dev/sms/${submission?.id}/receipt`, { status });
  }

  test.beforeEach(async ({ company, signIn, devConsole }) => {
    const { page } = await signIn(company.users.maya, { path: '/messages' });
    await receiveText(devConsole, company.mainNumber, 'Are you open?');
    await getButton(page, /SMS · Main line, 1 unread, Are you open\?/).click();
    await sendText(page, 'Until six');
    await expect(page.getByText(/^Sent/)).toBeVisible();
  });

  test("the carrier's receipt shows Delivered", async ({ company, devConsole, page }) => {
    await sendReceipt(devConsole, company.mainNumber, 'delivered');

    await expect(page.getByText(/^Delivered/)).toBeVisible();
  });

  test('a carrier failure offers Retry, except between STOP and START', async ({
    company: { mainNumber },
    devConsole,
    page,
  }) => {
    await sendReceipt(devConsole, mainNumber, 'failed');
    await expect(getButton(page, 'Retry')).toBeVisible();

    await receiveText(devConsole, mainNumber, 'STOP');
    await expect(page.getByText('(202) 555-0142 opted out of texts')).toBeVisible();
    await expect(getButton(page, 'Retry').or(getComposer(page))).toHaveCount(0);

    await receiveText(devConsole, mainNumber, 'START');
    await getButton(page, 'Retry').click();
    await expect.poll(() => listSubmissions(devConsole, mainNumber)).toHaveLength(2);
    await expect(page.getByText(/^Sent/)).toBeVisible();
  });
});
