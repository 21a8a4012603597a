import path from 'node:path';

import { expect, type CDPSession, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/processes';
import {
  listAxeViolations,
  listBrokenWords,
  listOverflows,
  listSmallTargets,
  listUnreachableControls,
} from '../support/accessibility';
import { setFontScale } from './fontScale';

export interface CaptureOptions {
  /** Shows the end of each scroll view instead of its current position. */
  scrollToEnd?: boolean;
}

interface Variant {
  phone: { width: number; height: number; insets: { top: number; bottom: number } };
  colorScheme: 'dark' | 'light';
  fontScale?: number;
  audits: ((page: Page) => Promise<string[]>)[];
}

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LAYOUT_AUDITS = [listOverflows, listBrokenWords, listUnreachableControls];
const listContrastViolations = (page: Page) => listAxeViolations(page, ['color-contrast']);

// The defaults come last, so that the test continues as it started.
const VARIANTS: Variant[] = [
  { phone: REGULAR_PHONE, colorScheme: 'dark', fontScale: 2, audits: LAYOUT_AUDITS },
  { phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 2, audits: LAYOUT_AUDITS },
  { phone: SMALL_PHONE, colorScheme: 'dark', audits: [] },
  { phone: SMALL_PHONE, colorScheme: 'light', audits: [listSmallTargets, ...LAYOUT_AUDITS] },
  { phone: REGULAR_PHONE, colorScheme: 'light', audits: [listContrastViolations] },
  { phone: REGULAR_PHONE, colorScheme: 'dark', audits: [listAxeViolations] },
];
const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 60;

// Chromium drops an emulation when the session that set it detaches.
const sessionsByPage = new WeakMap<Page, CDPSession>();

async function applyVariant(page: Page, { phone, colorScheme, fontScale = 1 }: Variant) {
  const { insets, ...size } = phone;
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  await setFontScale(page, fontScale);
}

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

async function scrollViewsToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
  await waitForStableLayout(page);
}

/** Saves screenshots/<name>-<width>-<scheme>.png for each variant. Findings fail the test later. */
export async function captureState(
  page: Page,
  name: string,
  { scrollToEnd }: CaptureOptions = {},
): Promise<void> {
  for (const variant of VARIANTS) {
    const { phone, colorScheme, fontScale, audits } = variant;
    const variantName = `${name}-${phone.width}-${fontScale ? 'large-text' : colorScheme}`;
    await applyVariant(page, variant);
    await waitForStableLayout(page);
    if (scrollToEnd) await scrollViewsToEnd(page);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${variantName}.png`) });
    const findings = await Promise.all(audits.map((audit) => audit(page)));
    expect.soft(findings.flat(), variantName).toEqual([]);
  }
}
