import type { Locator } from '@playwright/test';

import { test as base } from '../queues/support';
import { expect } from '../support/fixtures';
import { captureState } from './captureState';

export const LONG_NAME = 'Alexandria Wolfeschlegelsteinhausen-Bergerdorff III';

// Chromium logs these for the requests that a state fails on purpose.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface CatalogFixtures {
  /** Waits for `marker`, a text or an element of the state, then captures and audits the state. */
  capture: (name: string, marker: string | RegExp | Locator) => Promise<void>;
  /** Presses the first control with this role whose name starts with `name`. */
  press: (name: string, role?: 'button' | 'tab' | 'radio') => Promise<void>;
  closeSheet: () => Promise<void>;
}

export const test = base.extend<CatalogFixtures>({
  capture: async ({ page }, provide) => {
    const consoleErrors: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });
    await provide(async (name, marker) => {
      const isText = typeof marker === 'string' || marker instanceof RegExp;
      const locator = isText ? page.getByText(marker) : marker;
      await expect(locator.filter({ visible: true }).first()).toBeVisible();
      await captureState(page, name);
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
