import type { Page } from '@playwright/test';

import type { DevConsole, TestCompany, TestUser } from '../support/DevConsole';
import { test as base, expect } from '../support/fixtures';
import { getButton } from '../support/phone';

export const CUSTOMER = { number: '+12025550142', formatted: '(202) 555-0142' };

export interface Channel {
  id: string;
  kind: 'trunk' | 'desk' | 'mobile';
  state: 'ringing' | 'answered' | 'ended';
  /** The external number, or the extension of the device's owner. */
  number: string;
  callerIdNumber: string;
  audibleChannelIds: string[];
  playbackUrl: string | null;
  playedUrls: string[];
  receivedDtmf: string;
}

type ChannelFilter = Partial<Pick<Channel, 'id' | 'kind' | 'state' | 'number'>>;

/** The far ends and desk phones of one company, on the fake telephony gateway. */
class RemotePhones {
  constructor(
    private readonly devConsole: DevConsole,
    private readonly company: TestCompany,
  ) {}

  async findChannel(filter: ChannelFilter): Promise<Channel | undefined> {
    const params = { domain: this.company.domain, includeEnded: true };
    const { items } = await this.devConsole.get<{ items: Channel[] }>(
      '/dev/calls/channels',
      params,
    );
    return items.find((channel) =>
      Object.entries(filter).every(([key, value]) => channel[key as keyof Channel] === value),
    );
  }

  async waitForChannel(filter: ChannelFilter): Promise<Channel> {
    let channel: Channel | undefined;
    await expect.poll(async () => (channel = await this.findChannel(filter))).toBeDefined();
    return channel as Channel;
  }

  async answer(filter: ChannelFilter): Promise<Channel> {
    const channel = await this.waitForChannel({ ...filter, state: 'ringing' });
    await this.devConsole.post(`/dev/calls/channels/${channel.id}/answer`);
    return channel;
  }

  async hangUp({ id }: Channel, cause?: 'busy'): Promise<void> {
    await this.devConsole.post(`/dev/calls/channels/${id}/hang-up`, { cause });
  }

  async callDirectLine(user: TestUser, from = CUSTOMER.number): Promise<Channel> {
    const to = getDirectLine(user);
    const { id } = await this.devConsole.post<Channel>('/dev/calls/inbound', { from, to });
    return this.waitForChannel({ id });
  }

  /** Waits until `listener` hears exactly `speakers`. */
  async expectToHear(listener: Channel, ...speakers: Channel[]): Promise<void> {
    await expect
      .poll(async () => (await this.findChannel({ id: listener.id }))?.audibleChannelIds.sort())
      .toEqual(speakers.map(({ id }) => id).sort());
  }

  async expectHoldMusic({ id }: Channel): Promise<void> {
    await expect
      .poll(() => this.findChannel({ id }))
      .toMatchObject({ audibleChannelIds: [], playbackUrl: expect.stringContaining('.wav') });
  }

  waitForMobile({ extension }: TestUser): Promise<Channel> {
    return this.waitForChannel({ kind: 'mobile', number: extension, state: 'answered' });
  }
}

export const test = base.extend<{ phones: RemotePhones }>({
  phones: ({ devConsole, company }, provide) => provide(new RemotePhones(devConsole, company)),
});

export function getDirectLine(user: TestUser): string {
  const line = user.numbers.find(({ label }) => label === 'Direct line');
  if (!line) throw new Error(`User ${user.userId} has no number labelled "Direct line"`);
  return line.e164;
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
