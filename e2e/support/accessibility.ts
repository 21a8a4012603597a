import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_SIZE = 44;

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
    .locator('button, input, textarea, [role=tab], [role=switch], [role=radio], [role=checkbox]')
    .or(page.locator('[role=button], [role=slider]'))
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
