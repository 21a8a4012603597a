import type { Page } from '@playwright/test';

import { test as base, expect } from '../support/fixtures';
import { getButton } from '../support/phone';
import { type Channel, CUSTOMER_NUMBER, RemotePhones } from './RemotePhones';

export const CUSTOMER = { number: CUSTOMER_NUMBER, formatted: '(202) 555-0142' };

interface CallFixtures {
  phones: RemotePhones;
  /** Maya has dialed the customer, who has answered. The server's clock is paused. */
  activeCall: { page: Page; customer: Channel; mobile: Channel };
  /** The customer rings Maya's mobile and desk phone. The server's clock is paused. */
  incomingCall: { page: Page; caller: Channel };
}

export const test = base.extend<CallFixtures>({
  phones: ({ devConsole, company }, provide) => provide(new RemotePhones(devConsole, company)),

  activeCall: async ({ company, devConsole, phones, signIn }, provide) => {
    const { page } = await signIn(company.users.maya);
    await devConsole.pauseClock();
    const customer = await callCustomer(page, phones);
    await provide({ page, customer, mobile: await phones.waitForMobile(company.users.maya) });
  },

  incomingCall: async ({ company, devConsole, phones, signIn }, provide) => {
    const { page } = await signIn(company.users.maya);
    await devConsole.pauseClock();
    const caller = await phones.callDirectLine(company.users.maya);
    await expect(getIncomingCard(page)).toContainText(CUSTOMER.formatted);
    await provide({ page, caller });
  },
});

export function getIncomingCard(page: Page) {
  return page.getByRole('dialog', { name: 'Incoming call' });
}

export async function pressKeys(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await getButton(page, digit).click();
}

export async function dial(page: Page, text: string): Promise<void> {
  await getButton(page, 'Dialer').click();
  await page.getByRole('textbox', { name: 'Number or extension' }).fill(text);
  await getButton(page, 'Call').click();
}

export async function expectConnected(page: Page): Promise<void> {
  await expect(page.getByRole('timer')).toHaveText(/^\d\d:\d\d$/);
}

/** Dials the customer, who answers. Returns the customer's channel. */
export async function callCustomer(page: Page, phones: RemotePhones): Promise<Channel> {
  await dial(page, CUSTOMER.formatted);
  const customer = await phones.answer({ number: CUSTOMER.number });
  await expectConnected(page);
  return customer;
}

/** Searches the open contact picker for `query` and selects the row that matches `name`. */
export async function pickTarget(page: Page, query: string, name: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name }).click();
}
