import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { storageKeys } from '../../dev/storageKeys';
import { getPreviewUrl, startApiServer } from './apiServer';
import { DevConsole, type TestCompany, type TestUser } from './DevConsole';
import { JsonClient } from './JsonClient';
import { seedStorage } from './phone';

interface SignInOptions {
  /** The route to launch at. */
  path?: string;
  /** Permission statuses by name, such as `{ microphone: 'denied' }`. */
  permissions?: Record<string, string>;
  /** Defaults to the test's `page`. */
  page?: Page;
}

/** A signed-in phone: its screen, its device ID, and the API with its token. */
export interface Client {
  page: Page;
  deviceId: string;
  api: JsonClient;
}

interface TestFixtures {
  /** Set with `test.use` to fill the company with sample calls, voicemail and messages. */
  withActivity: boolean;
  company: TestCompany;
  devConsole: DevConsole;
  prepareContext: (context: BrowserContext) => Promise<void>;
  signIn: (user: TestUser, options?: SignInOptions) => Promise<Client>;
  /** Signs in on another phone. */
  openClient: (user: TestUser, options?: SignInOptions) => Promise<Client>;
  /** Signs in with no screen, which is much faster than `openClient`. */
  createApiClient: (user: TestUser) => Promise<JsonClient>;
}

export const test = base.extend<TestFixtures, { apiUrl: string }>({
  apiUrl: [
    async ({ browserName: _ }, provide, { parallelIndex }) => {
      if (process.env.E2E_API_URL) return provide(process.env.E2E_API_URL);
      const server = await startApiServer(parallelIndex);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ apiUrl: _ }, provide) => provide(getPreviewUrl()),

  withActivity: [false, { option: true }],

  devConsole: async ({ apiUrl }, provide) => {
    const devConsole = new DevConsole(apiUrl);
    await provide(devConsole);
    await devConsole.setClock(null);
  },

  company: async ({ devConsole, withActivity }, provide) =>
    provide(await devConsole.createCompany(withActivity)),

  prepareContext: async ({ apiUrl }, provide) => {
    const uncaughtErrors: Error[] = [];
    await provide(async (context) => {
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.addInitScript(
        ({ key, url }) => location.protocol === 'http:' && localStorage.setItem(key, url),
        { key: storageKeys.apiUrl, url: apiUrl },
      );
    });
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  context: async ({ context, prepareContext }, provide) => {
    await prepareContext(context);
    await provide(context);
  },

  signIn: ({ page: defaultPage, devConsole, apiUrl }, provide) =>
    provide(async (user, { path = '/', permissions = {}, page = defaultPage } = {}) => {
      const session = await devConsole.createSession(user);
      const permissionEntries = Object.entries(permissions).map(([name, status]) => [
        storageKeys.permissionPrefix + name,
        status,
      ]);
      await seedStorage(page, {
        [storageKeys.session]: JSON.stringify(session),
        ...Object.fromEntries(permissionEntries),
      });
      // The phone can be rung once its push token is registered.
      const registration = page.waitForResponse(
        (response) => response.request().postData()?.includes('pushToken') === true,
        { timeout: 60_000 },
      );
      await Promise.all([page.goto(path), registration]);
      return { page, deviceId: session.deviceId, api: new JsonClient(apiUrl, session.accessToken) };
    }),

  openClient: async ({ browser, prepareContext, signIn }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context);
      return signIn(user, { ...options, page: await context.newPage() });
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  createApiClient: ({ devConsole, apiUrl }, provide) =>
    provide(async (user) => {
      const { accessToken } = await devConsole.createSession(user);
      return new JsonClient(apiUrl, accessToken);
    }),
});

export { expect };
