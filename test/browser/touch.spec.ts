import { expect, test } from '../support/browser';
import { buildNarrationStep, buildQuestionStep } from '../support/lessons';
import { completeStep, getStep, readStoredVerdicts } from '../support/player';
import { dragFingers, getCenter } from '../support/touch';

/** Longer than the browser's long-press threshold, after which it sends no click. */
const LONG_PRESS_MS = 1200;

test('a press answers only when it is released in place, however long it lasts', async ({
  page,
  database,
  startLesson,
}) => {
  const {
    steps: [step],
  } = await startLesson({ steps: [buildQuestionStep()] });
  const incorrectPoint = await getCenter(page.getByTestId('option-b'));
  for (const offset of [
    { x: 40, y: 0 },
    { x: 0, y: 120 },
  ])
    await dragFingers(page, [
      incorrectPoint,
      { x: incorrectPoint.x + offset.x, y: incorrectPoint.y + offset.y },
    ]);
  await expect(page.getByText(step.payload.hint)).toBeHidden();

  const session = await page.context().newCDPSession(page);
  const touchPoints = [await getCenter(page.getByTestId('option-a'))];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await page.waitForTimeout(LONG_PRESS_MS);
  await expect(page.getByTestId(/^feedback-/)).toHaveCount(0);
  await expect(page.getByText('+١٠')).toBeHidden();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByTestId('feedback-correct').getByText('+١٠')).toBeVisible();
  await expect.poll(() => readStoredVerdicts(database, step)).toEqual([true]);
});

test('a double tap on Next does not skip a narration without audio', async ({ page, startLesson }) => {
  await page.clock.install();
  const { steps } = await startLesson({
    steps: [buildQuestionStep(), buildNarrationStep(), buildQuestionStep()],
  });
  await completeStep(page, steps[0]);
  const { x, y } = await getCenter(page.getByTestId('step-next'));
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(200);
  }
  await page.clock.resume();
  await expect(page.getByTestId('step-next')).toBeEnabled();
  await expect(getStep(page, steps[1])).toBeVisible();
});

test('a press activates its button although the app scrolls and moves it', async ({ page, startLesson }) => {
  await startLesson({ steps: [buildQuestionStep()] });
  const option = page.getByTestId('option-a');
  await option.evaluate((button) =>
    button.addEventListener('pointerdown', () => {
      button.dispatchEvent(new Event('scroll'));
      button.style.translate = '0 200px';
    }),
  );
  const { x, y } = await getCenter(option);
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('feedback-correct')).toBeVisible();
});
