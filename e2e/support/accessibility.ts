import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=slider]';

/** Controls whose `hitSlop` a phone adds on each side. The browser ignores that prop. */
const HIT_SLOPS_BY_SELECTOR = {
  '[role=checkbox][aria-label$=day]': 4,
  '[aria-label="Section index"]': 6,
};

/** Runs axe, or only `ruleIds`, and describes each serious or critical finding. */
export async function listAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to merge the results of frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (ruleIds) axe.withRules(ruleIds);
  // A phone has no document title.
  else axe.disableRules('document-title');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Describes each visible control that is smaller than a touch target. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], { minSize, hitSlops }) =>
        elements.flatMap((element) => {
          const hitSlop = hitSlops.find(([selector]) => element.matches(selector))?.[1] ?? 0;
          const { offsetWidth: width, offsetHeight: height } = element;
          if (Math.min(width, height) + 2 * hitSlop >= minSize) return [];
          return `small target: "${element.ariaLabel ?? element.innerText}" is ${width}x${height}`;
        }),
      { minSize: MIN_TOUCH_SIZE, hitSlops: Object.entries(HIT_SLOPS_BY_SELECTOR) },
    );
}

/** Describes each text block or control that crosses the right edge of the screen. */
export function listOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto], button, input, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < innerWidth && right > innerWidth + 1;
      })
      .map((element) => `overflow: "${element.ariaLabel ?? element.innerText}"`),
  );
}

/** Describes each word of up to 12 letters that wraps in the middle, for lack of width. */
export function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const findings: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement?.closest('[aria-hidden=true]')) continue;
      for (const { 1: word = '', index } of (node.textContent ?? '').matchAll(
        /(?<!\S)([A-Za-z]{2,12})[.,?]?(?!\S)/g,
      )) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) findings.push(`broken word: "${word}" in "${node.textContent}"`);
      }
    }
    return findings;
  });
}

/** Describes each control of the top layer that no scroll position uncovers. */
export function listUnreachableControls(page: Page): Promise<string[]> {
  return page.evaluate((selector) => {
    function findScrollView(element: Element): Element | null {
      const parent = element.parentElement;
      if (!parent) return null;
      const isScrollable =
        getComputedStyle(parent).overflowY === 'auto' && parent.scrollHeight > parent.clientHeight;
      return isScrollable ? parent : findScrollView(parent);
    }

    function isUncovered(control: Element): boolean {
      const { x, y, width, height } = control.getBoundingClientRect();
      const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
      // A toast times out, so it makes nothing unreachable.
      return control.contains(topElement) || Boolean(topElement?.closest('[data-testid=toast]'));
    }

    function isReachable(control: Element): boolean {
      if (isUncovered(control)) return true;
      const scrollView = findScrollView(control);
      if (!scrollView) return false;
      const { scrollTop } = scrollView;
      // The vertical scale is -1 in an inverted list.
      const direction = new DOMMatrix(getComputedStyle(scrollView).transform).d;
      const isFound = [0.1, 0.3, 0.5, 0.9].some((fraction) => {
        const { top, height } = control.getBoundingClientRect();
        const view = scrollView.getBoundingClientRect();
        scrollView.scrollTop += direction * (top + height / 2 - view.top - view.height * fraction);
        return isUncovered(control);
      });
      scrollView.scrollTop = scrollTop;
      return isFound;
    }

    const dialogs = document.querySelectorAll('[role=dialog], [role=alertdialog]');
    const topLayer = dialogs[dialogs.length - 1] ?? document.body;
    return [...topLayer.querySelectorAll<HTMLElement>(selector)]
      .filter((control) => !control.closest('[aria-hidden=true], [aria-disabled=true]'))
      .filter((control) => control.checkVisibility() && !isReachable(control))
      .map((control) => `unreachable: "${control.ariaLabel ?? control.innerText}"`);
  }, CONTROL_SELECTOR);
}
