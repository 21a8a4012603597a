import type { Page } from '@playwright/test';

import { test as base } from '../calls/support';
import { expect } from '../support/fixtures';

const EXTENSIONS = { Support: '500', Sales: '510', Billing: '520' };

type QueueName = keyof typeof EXTENSIONS;
/** Returns the callers' channel IDs, in order of arrival. */
type FillQueue = (name: QueueName, callerCount: number) => Promise<string[]>;

export const test = base.extend<{ fillQueue: FillQueue }>({
  fillQueue: ({ devConsole, company }, provide) =>
    provide(async (name, callerCount) => {
      const body = { domain: company.domain, extension: EXTENSIONS[name], callerCount };
      return (await devConsole.post<{ channelIds: string[] }>('/dev/queues/fill', body)).channelIds;
    }),
});

export function getStatusTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

export function getQueueSwitch(page: Page, name: QueueName) {
  return page.getByRole('switch', { name: `Signed in to ${name}` });
}

export async function chooseNotReady(page: Page, reason: string): Promise<void> {
  await getStatusTab(page, 'Not ready').click();
  await page.getByRole('radio', { name: reason }).click();
  await expect(page.getByRole('button', { name: reason })).toBeVisible();
}

export async function expectWaiting(page: Page, name: QueueName, callCount: number): Promise<void> {
  const card = page.getByRole('group', { name, exact: true });
  await expect(card.getByLabel(`Waiting: ${callCount}`)).toBeVisible();
}
