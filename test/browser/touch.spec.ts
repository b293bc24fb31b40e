import { expect, test } from '../support/browser';
import { buildQuestionStep } from '../support/lessons';
import { readStoredVerdicts } from '../support/player';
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
