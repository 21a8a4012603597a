import { expect, type Page, test } from '@playwright/test';

import { storageKeys } from '../../dev/storageKeys';

type TabName = 'Calls' | 'Contacts' | 'Voicemail' | 'Messages' | 'More';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: TabName) {
  return page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await getTab(page, name).click();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Stops the app's timers, until `page.clock.resume()`. */
export async function pauseTimers(page: Page): Promise<void> {
  // `pauseAt` rejects a time that has passed, which this one cannot within the test's timeout.
  await page.clock.pauseAt(Date.now() + test.info().timeout);
}

/** Changes a permission as the user would in Settings, then returns the app to the foreground. */
export async function setPermission(page: Page, name: string, status: string): Promise<void> {
  await page.evaluate(
    (entry) => {
      localStorage.setItem(entry.key, entry.value);
      document.dispatchEvent(new Event('visibilitychange'));
    },
    { key: storageKeys.permissionPrefix + name, value: status },
  );
}

/** Restarts the app as a tap on a notification does while the app is terminated. */
export async function launchFromNotification(page: Page, { route }: { route: string | null }) {
  const entry = { key: storageKeys.notificationTap, value: JSON.stringify({ route }) };
  // An app that is still starting would consume the tap, so it is stored as that one unloads.
  await page.evaluate(({ key, value }) => {
    addEventListener('pagehide', () => localStorage.setItem(key, value));
  }, entry);
  await page.goto('/');
}

/** Waits until the offline cache has been saved with `text` in it. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('deskline.cache')))
    .toContain(text);
}

/** Waits for a field that only call records have: a caller's name is also in other lists. */
export function waitForCachedHistory(page: Page): Promise<void> {
  return waitForCachedText(page, '"hasVoicemail"');
}

async function getApiPattern(page: Page): Promise<string> {
  return `${await page.evaluate((key) => localStorage.getItem(key), storageKeys.apiUrl)}/**`;
}

/** Restarts the app online, with a server that leaves every request and socket unanswered. */
export async function restartWithoutResponses(page: Page): Promise<void> {
  await page.route(await getApiPattern(page), () => undefined);
  await page.routeWebSocket(/\/ws\b/, () => undefined);
  await page.reload();
}

/** Restarts the app with no network. The bundle still loads, as it does on a phone. */
export async function restartOffline(page: Page): Promise<void> {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(await getApiPattern(page), (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/ws\b/, (socket) => socket.close());
  await page.reload();
}

/** Writes `entries` to localStorage before the next launch only, so later launches keep changes. */
export async function seedStorage(page: Page, entries: Record<string, string>): Promise<void> {
  await page.addInitScript(
    ({ marker, values }) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(marker)) return;
      Object.assign(localStorage, values, { [marker]: 'true' });
    },
    { marker: `e2e.seeded.${crypto.randomUUID()}`, values: entries },
  );
}
