import { expect } from '@playwright/test';

import {
  type DevConsole,
  getDirectLine,
  type TestCompany,
  type TestUser,
} from '../support/DevConsole';

export const CUSTOMER_NUMBER = '+12025550142';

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
export class RemotePhones {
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

  async callDirectLine(user: TestUser, from = CUSTOMER_NUMBER): Promise<Channel> {
    const to = getDirectLine(user);
    const { id } = await this.devConsole.post<Channel>('/dev/calls/inbound', { from, to });
    return this.waitForChannel({ id });
  }

  async callFromDesk({ domain, extension }: TestUser, to: string): Promise<Channel> {
    const { id } = await this.devConsole.post<Channel>('/dev/calls/desk', {
      domain,
      extension,
      to,
    });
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
