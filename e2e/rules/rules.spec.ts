import type { Page } from '@playwright/test';
import { format, nextTuesday } from 'date-fns';

import type { Schemas } from '@/api/types';

import { test } from '../calls/support';
import { expect } from '../support/fixtures';
import { getButton } from '../support/phone';

const FORWARD_NUMBER = '+12025550177';

function getRuleNames(page: Page) {
  return page.getByRole('switch').evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
}

test('acceptance 6: a weekday rule forwards a Tuesday call, and an end time of 08:00 is rejected', async ({
  signIn,
  company,
  devConsole,
  phones,
}) => {
  const { maya } = company.users;
  // 10:00 in Los Angeles in winter. The session starts after the change, so its token is valid.
  const tuesday = format(nextTuesday(new Date(new Date().getFullYear() + 1, 0, 10)), 'yyyy-MM-dd');
  await devConsole.setClock(`${tuesday}T10:00:00-08:00`);
  const { page, api } = await signIn(maya, { path: '/more' });
  await page.getByRole('button', { name: /^Answering Rules/ }).click();
  await getButton(page, 'Create a rule').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Office hours');
  await page.getByRole('tab', { name: 'Days and times' }).click();
  await page.getByRole('radio', { name: 'Forward' }).click();
  await page.getByRole('textbox', { name: 'Forward to' }).fill('(202) 555-0177');
  await page.getByLabel('Start time').fill('09:00');

  await page.getByLabel('End time').fill('08:00');
  await getButton(page, 'Save').click();
  await expect(page.getByText('End time must be after the start time.')).toBeVisible();
  expect(await api.get('/rules')).toMatchObject({ items: [] });

  await page.getByLabel('End time').fill('17:00');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Mon–Fri, 9:00 AM–5:00 PM')).toBeVisible();
  await expect(page.getByText('In effect')).toBeVisible();
  await expect(page.getByRole('status')).toContainText(/Tuesday, 10:0\d\sAM/);

  const caller = await phones.callDirectLine(maya);
  const forwardTarget = await phones.answer({ kind: 'trunk', number: FORWARD_NUMBER });
  await phones.expectToHear(caller, forwardTarget);
  expect(await phones.findChannel({ kind: 'desk', number: maya.extension })).toBeUndefined();
});

test('dragging and switching off a rule change what applies right now', async ({
  signIn,
  createApiClient,
  company,
}) => {
  const api = await createApiClient(company.users.daniel);
  await api.post('/rules', { name: 'Everyday', action: 'simultaneous' });
  await api.post('/rules', { name: 'Vacation', action: 'voicemail' });
  const { page } = await signIn(company.users.daniel, { path: '/rules' });
  await expect(page.getByRole('button', { name: /^Vacation Never applies/ })).toBeVisible();

  const handle = page.getByRole('button', { name: /^Reorder Vacation/ });
  const { x = 0, y = 0 } = (await handle.boundingBox()) ?? {};
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(x + 20, y - 70, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Vacation In effect/ })).toBeVisible();
  expect(await getRuleNames(page)).toEqual(['Vacation', 'Everyday']);

  await page.getByRole('switch', { name: 'Vacation' }).click();

  await expect(page.getByRole('button', { name: /^Everyday In effect/ })).toBeVisible();
  expect((await api.get<Schemas['RuleList']>('/rules')).items).toMatchObject([
    { name: 'Vacation', enabled: false },
    { name: 'Everyday', enabled: true },
  ]);
});
