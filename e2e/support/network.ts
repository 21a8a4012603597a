import type { Page } from '@playwright/test';

import { createDeferred } from '../../src/testing/deferred';

/** Lets the server handle the next matching request, and drops its response. */
export async function loseNextResponse(
  page: Page,
  method: string,
  url: RegExp,
): Promise<{ isLost: boolean }> {
  const state = { isLost: false };
  await page.route(url, async (route) => {
    if (state.isLost || route.request().method() !== method) return route.fallback();
    await route.fetch();
    state.isLost = true;
    await route.abort('connectionreset');
  });
  return state;
}

/** Holds the matching requests back until the returned function is called. */
export async function delayRequests(page: Page, method: string, url: RegExp): Promise<() => void> {
  const { promise, resolve } = createDeferred<void>();
  await page.route(url, async (route) => {
    if (route.request().method() === method) await promise;
    await route.fallback();
  });
  return resolve;
}

/** Keeps the socket down, so that only responses update the app. */
export async function blockSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/\/ws\b/, (socket) => socket.close());
}
