import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/processes';
import { listAxeViolations, listOverflows, listSmallTargets } from '../support/accessibility';

// The defaults come last, so that the test continues as it started.
const VARIANTS = [
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
] as const;
const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 60;

/** Waits until the DOM stops changing, or times out if it never does, as during playback. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let remainingCount: number = stableFrameCount;
      const observer = new MutationObserver(() => (remainingCount = stableFrameCount));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let index = 0; index < maxFrameCount && remainingCount-- > 0; index++) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT] as const,
  );
}

async function listFindings(page: Page, variant: (typeof VARIANTS)[number]): Promise<string[]> {
  const isDark = variant.colorScheme === 'dark';
  if (variant.width === 390)
    return listAxeViolations(page, isDark ? undefined : ['color-contrast']);
  return isDark ? [] : [...(await listSmallTargets(page)), ...(await listOverflows(page))];
}

/** Saves screenshots/<name>-<width>-<scheme>.png for each variant. Findings fail the test later. */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    const { width, height, colorScheme } = variant;
    const variantName = `${name}-${width}-${colorScheme}`;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${variantName}.png`) });
    expect.soft(await listFindings(page, variant), variantName).toEqual([]);
  }
}
