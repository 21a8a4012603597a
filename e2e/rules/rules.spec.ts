import type { Page } from '@playwright/test';
import { format, nextTuesday } from 'date-fns';

import { test } from '../calls/support';
import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';

const FORWARD_NUMBER = '+12025550177';
// The dev server reads a time without an offset in the company's time zone.
const TUESDAY_MORNING = format(nextTuesday(new Date()), "yyyy-MM-dd'T10:00'");

function getRuleNames(page: Page) {
  return page.getByRole('switch').evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
}

test.describe('acceptance 6: with a weekday forwarding rule in the editor, at 10:00 on a Tuesday', () => {
  test.beforeEach(async ({ signIn, company, devConsole }) => {
    await devConsole.pauseClock();
    await devConsole.setClock(TUESDAY_MORNING);
    const { page } = await signIn(company.users.maya, { path: '/more' });
    await page.getByRole('button', { name: /^Answering Rules/ }).click();
    await getButton(page, 'Create a rule').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Office hours');
    await page.getByRole('tab', { name: 'Days and times' }).click();
    await page.getByRole('radio', { name: 'Forward' }).click();
    await page.getByRole('textbox', { name: 'Forward to' }).fill('(202) 555-0177');
    await page.getByLabel('Start time').fill('09:00');
  });

  test('the saved rule forwards a call', async ({ company, page, phones }) => {
    const { maya } = company.users;
    await page.getByLabel('End time').fill('17:00');

    await getButton(page, 'Save').click();

    await expect(page.getByText('Mon–Fri, 9:00 AM–5:00 PM')).toBeVisible();
    await expect(page.getByText('In effect')).toBeVisible();
    await expect(page.getByRole('status')).toContainText(/Tuesday, 10:00\sAM/);
    const caller = await phones.callDirectLine(maya);
    await phones.expectToHear(
      caller,
      await phones.answer({ kind: 'trunk', number: FORWARD_NUMBER }),
    );
    expect(await phones.findChannel({ kind: 'desk', number: maya.extension })).toBeUndefined();
  });

  test('an end time of 08:00 is rejected', async ({ company, createApiClient, page }) => {
    await page.getByLabel('End time').fill('08:00');

    await getButton(page, 'Save').click();

    await expect(page.getByText('End time must be after the start time.')).toBeVisible();
    const api = await createApiClient(company.users.maya);
    expect(await api.get('/rules')).toMatchObject({ items: [] });
  });
});

test.describe('with a rule that covers the next one', () => {
  test.beforeEach(async ({ signIn, createApiClient, company }) => {
    const api = await createApiClient(company.users.daniel);
    await api.post('/rules', { name: 'Everyday', action: 'simultaneous' });
    await api.post('/rules', { name: 'Vacation', action: 'voicemail' });
    const { page } = await signIn(company.users.daniel, { path: '/rules' });
    await expect(page.getByRole('button', { name: /^Vacation Never applies/ })).toBeVisible();
  });

  test('dragging the covered rule up puts it in effect', async ({ page }) => {
    const handle = page.getByRole('button', { name: /^Reorder Vacation/ });
    const { x = 0, y = 0 } = (await handle.boundingBox()) ?? {};
    await handle.hover();
    await page.mouse.down();
    // The handle dims when the press, which starts the drag, has been recognized.
    await expect(handle).not.toHaveCSS('opacity', '1');

    await page.mouse.move(x + 20, y - 70, { steps: 20 });
    await page.mouse.up();

    await expect(page.getByRole('button', { name: /^Vacation In effect/ })).toBeVisible();
    expect(await getRuleNames(page)).toEqual(['Vacation', 'Everyday']);
  });

  test('switching the first rule off puts the next in effect', async ({ page }) => {
    await page.getByRole('switch', { name: 'Everyday' }).click();

    await expect(page.getByRole('button', { name: /^Vacation In effect/ })).toBeVisible();
  });
});
