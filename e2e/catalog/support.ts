import type { Locator, Page } from '@playwright/test';

import { test as base } from '../queues/support';
import { expect } from '../support/fixtures';
import { type CaptureOptions, captureState } from './captureState';
import { enableFontScale } from './fontScale';

export const LONG_NAME = 'Alexandria Wolfeschlegelsteinhausen-Bergerdorff III';
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

// Chromium logs these for the requests that a state fails on purpose.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface CatalogFixtures {
  /** Waits for `marker`, a text or an element of the state, then captures and audits the state. */
  capture: (
    name: string,
    marker: string | RegExp | Locator,
    options?: CaptureOptions,
  ) => Promise<void>;
  /** Presses the first control with this role whose name starts with `name`. */
  press: (name: string, role?: 'button' | 'tab' | 'radio') => Promise<void>;
  closeSheet: () => Promise<void>;
}

/** Answers GET requests for `apiPath` with the server's own response, changed by `patch`. */
export async function patchResponse(page: Page, apiPath: string, patch: object): Promise<void> {
  await page.route(
    ({ pathname }) => pathname === apiPath,
    async (route) => {
      const request = route.request();
      if (request.method() !== 'GET' || request.isNavigationRequest()) return route.fallback();
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...patch } });
    },
  );
}

export const test = base.extend<CatalogFixtures>({
  context: async ({ context }, provide) => {
    await enableFontScale(context);
    await provide(context);
  },

  capture: async ({ page }, provide) => {
    const consoleErrors: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });
    await provide(async (name, marker, options) => {
      const isText = typeof marker === 'string' || marker instanceof RegExp;
      const locator = isText ? page.getByText(marker) : marker;
      await expect(locator.filter({ visible: true }).first()).toBeVisible();
      await captureState(page, name, options);
    });
    expect(consoleErrors, 'console errors').toEqual([]);
  },

  press: ({ page }, provide) =>
    provide((name, role = 'button') =>
      page
        .getByRole(role, { name: new RegExp(`^${name}`) })
        .first()
        .click(),
    ),

  closeSheet: ({ page }, provide) =>
    provide(async () => {
      await page.getByLabel('Close sheet').click({ position: { x: 100, y: 20 } });
      await expect(page.getByRole('dialog')).toBeHidden();
    }),
});
