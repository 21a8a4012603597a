import type { Page } from '@playwright/test';

/** Sets the phone's 12- or 24-hour setting for later launches, where expo-localization reads it. */
export async function setHourCycle(page: Page, hourCycle: 'h12' | 'h23'): Promise<void> {
  await page.addInitScript((cycle) => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { hourCycle: cycle, ...resolvedOptions.call(this) };
    };
  }, hourCycle);
}
