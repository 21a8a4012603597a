import { expect } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { JsonClient } from './JsonClient';

export type TestUser = Schemas['UserSchema'] & { password: string };

export interface TestCompany {
  id: string;
  domain: string;
  mainNumber: string;
  users: Record<'maya' | 'daniel' | 'aisha' | 'priya' | 'noah', TestUser>;
}

export interface Push {
  deviceId: string;
  token: string;
  kind: string;
  title: string | null;
  body: string | null;
  imageUrl: string | null;
  route: string | null;
  data: Record<string, unknown>;
}

export function getDirectLine(user: TestUser): string {
  const line = user.numbers.find(({ label }) => label === 'Direct line');
  if (!line) throw new Error(`User ${user.userId} has no number labelled "Direct line"`);
  return line.e164;
}

/** The dev server's /dev routes, which simulate external systems. */
export class DevConsole extends JsonClient {
  createCompany(withActivity: boolean): Promise<TestCompany> {
    return this.post('/dev/companies', { withActivity });
  }

  createSession({ domain, userId }: TestUser): Promise<Schemas['TokensSchema']> {
    return this.post('/dev/sessions', { domain, userId });
  }

  /** Sets the server's time; null returns it to real time. */
  async setClock(currentTime: Date | string | null): Promise<void> {
    await this.put('/dev/clock', { currentTime });
  }

  /** Stops the server's clock, so that no ring, offer or wrap-up times out. Returns its time. */
  async pauseClock(): Promise<Date> {
    return new Date((await this.post<{ currentTime: string }>('/dev/clock/pause')).currentTime);
  }

  /** The pushes delivered to a device, newest first. */
  async listPushes(filter: { deviceId: string } | { token: string }): Promise<Push[]> {
    return (await this.get<{ items: Push[] }>('/dev/pushes', filter)).items;
  }

  /** Waits for the first push to a device. */
  async waitForPush(deviceId: string): Promise<Push> {
    await expect.poll(() => this.listPushes({ deviceId })).not.toHaveLength(0);
    return (await this.listPushes({ deviceId })).at(-1) as Push;
  }

  /** Waits for the user's mail number `mailCount`, and returns the code in it. */
  async waitForMailCode(user: TestUser, mailCount = 1): Promise<string> {
    const listMail = async () =>
      (await this.get<{ items: { code: string }[] }>('/dev/mail', { to: user.email })).items;
    await expect.poll(listMail).toHaveLength(mailCount);
    const [latestMail] = await listMail();
    return latestMail?.code ?? '';
  }
}
