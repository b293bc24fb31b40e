import type { Page } from 'playwright-core';
import { listTextDefects, measureHiddenHeight } from './layout-defects';
import type { PreviewScreen } from './screens';
import type { SheetCell } from './sheet';

export const VIEWPORT = { width: 360, height: 640 };
const MAX_CAPTURE_HEIGHT = 900;
/** A question that scrolls further never shows its prompt and its answers together. */
const MAX_QUESTION_HIDDEN_HEIGHT = 160;

/** Opens `screen` from the Subject screen, and returns there. A step that scrolls is captured taller. */
export async function captureScreen(
  page: Page,
  { name, stepId, lesson }: PreviewScreen,
): Promise<SheetCell & { defects: string[] }> {
  await page.getByTestId(`lesson-${lesson.id}`).press('Enter');
  const view = page.getByTestId(`step-${stepId}`);
  await view.evaluate(async (root) => {
    // A picture is drawn in the frame after its width is measured.
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
    const images = [...root.querySelectorAll('img')];
    // decode() of a lazy image outside the viewport never settles.
    for (const image of images) image.loading = 'eager';
    await Promise.allSettled([document.fonts.ready, ...images.map((image) => image.decode())]);
  });

  const defects = await listTextDefects(view);
  const hiddenHeight = await measureHiddenHeight(view);
  if (lesson.steps[0]?.kind === 'question' && hiddenHeight > MAX_QUESTION_HIDDEN_HEIGHT)
    defects.push(`the question is ${hiddenHeight} px taller than the screen`);

  const height = Math.min(MAX_CAPTURE_HEIGHT, VIEWPORT.height + hiddenHeight);
  if (hiddenHeight > 0) await page.setViewportSize({ ...VIEWPORT, height });
  const image = await page.screenshot({ type: 'jpeg', quality: 90 });
  if (hiddenHeight > 0) await page.setViewportSize(VIEWPORT);
  await page.getByTestId('player-close').press('Enter');
  await view.waitFor({ state: 'detached' });
  return { title: hiddenHeight > 0 ? `${name} (scrolls ${hiddenHeight})` : name, image, height, defects };
}
