import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits for `readyTestId`, the fonts and finite animations: contrast is lower during a fade. */
export async function waitForScreen(page: Page, readyTestId: string): Promise<void> {
  await page.getByTestId(readyTestId).filter({ visible: true }).waitFor();
  await page.evaluate(async () => {
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations < Infinity);
    await Promise.allSettled([document.fonts.ready, ...animations.map(({ finished }) => finished)]);
  });
}

export async function listAxeViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates its source twice for each analysis, and a document needs it only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'window.axe' : undefined;
  // Legacy mode runs the same rules without opening a second page, which only frames need.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Lists visible text and controls that cross the viewport's sides, and text that exceeds its box or control. */
export function listHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 1;
    const viewportBox = { left: 0, right: document.documentElement.clientWidth };
    const isOutside = (box, bounds) =>
      box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;

    return [...document.body.querySelectorAll('*')]
      .filter((element) => {
        const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
        const isControl = element.matches('button, input, textarea, [tabindex="0"]');
        if (!(hasText || isControl) || !element.checkVisibility({ visibilityProperty: true })) return false;
        const box = element.getBoundingClientRect();
        const controlBox = element.closest('button, [tabindex="0"]')?.getBoundingClientRect();
        return (
          isOutside(box, viewportBox) ||
          isOutside(box, controlBox ?? viewportBox) ||
          (hasText && element.scrollWidth > element.clientWidth + TOLERANCE)
        );
      })
      .map((element) => element.dataset.testid ?? element.textContent);
  });
}

/** Lists visible controls under 44 px in width or height. The words of a listening text are inline targets. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator('button, input, textarea, [role=tab], [role=radio], [role=switch]')
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility({ visibilityProperty: true }) &&
            !control.closest('[data-testid^=listening-sentence]') &&
            Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map((control) => control.dataset.testid ?? control.outerHTML),
    );
}
