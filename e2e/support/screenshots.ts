import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/processes';

const HEIGHTS_BY_WIDTH = { 320: 568, 390: 844, 430: 932 };

async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Saves screenshots/<name>-<width>-light.png and -dark.png. The page keeps that width. */
export async function captureScreen(
  page: Page,
  name: string,
  width: keyof typeof HEIGHTS_BY_WIDTH = 390,
): Promise<void> {
  await page.setViewportSize({ width, height: HEIGHTS_BY_WIDTH[width] });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    const fileName = `${name}-${width}-${colorScheme}.png`;
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
  }
}
