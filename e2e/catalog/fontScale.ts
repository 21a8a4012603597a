import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    fontScale?: number;
    fontScaleObserver?: MutationObserver;
  }
}

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** react-native-web reports a constant `fontScale`. This serves a bundle that reads the window's. */
export async function enableFontScale(context: BrowserContext): Promise<void> {
  await context.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    const body = source.replaceAll(/fontScale: ?1,/g, 'fontScale: window.fontScale ?? 1,');
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. Scales each text by the lower of `fontScale` and its own props' limit. */
function applyFontScale(fontScale: number): void {
  const ANIMATION_ID = 'font-scale';

  function getScale(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  // A finished animation overrides the styles without touching the attributes that React owns.
  function scaleTexts(): void {
    for (const animation of document.getAnimations()) {
      if (animation.id === ANIMATION_ID) animation.cancel();
    }
    if (fontScale === 1) return;
    const elements = document.querySelectorAll(
      '[dir=auto], [dir=auto] :is(span, a), input:not([type=date], [type=time]), textarea',
    );
    const overrides = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * getScale(element)}px`;
      return { element, fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    for (const { element, ...font } of overrides) {
      element.animate(font, { id: ANIMATION_ID, fill: 'forwards' });
    }
  }

  window.fontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  window.fontScaleObserver?.disconnect();
  window.fontScaleObserver = new MutationObserver(scaleTexts);
  window.fontScaleObserver.observe(document.body, { subtree: true, childList: true });
  scaleTexts();
}

/** Simulates the phone's text size setting, where 2 is 200%. Needs `enableFontScale`. */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(applyFontScale, fontScale);
}
