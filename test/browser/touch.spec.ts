import { expect, signIn, test } from '../support/browser';
import { buildNarrationStep, buildQuestionStep } from '../support/lessons';
import { completeStep, getStep, passSteps, readItemIds, readStoredVerdicts } from '../support/player';
import { buildMatchStep, buildNumericStep, buildOrderStep } from '../support/questions';
import { doubleTap, dragFingers, getCenter, touchInSequence } from '../support/touch';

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

test('overlapping presses, a resting thumb, a slip and a drawn line each act once', async ({
  page,
  database,
  startLesson,
}) => {
  const { steps } = await startLesson({
    steps: [
      buildNarrationStep(),
      buildQuestionStep(),
      buildNumericStep(),
      buildOrderStep(),
      buildMatchStep(),
    ],
  });
  await passSteps(page, [steps[0]]);
  const locate = async (stepIndex, testId) => {
    const control = getStep(page, steps[stepIndex]).getByTestId(testId);
    await expect(control).toBeInViewport();
    return getCenter(control);
  };
  const thumb = { x: 3, y: 500 };

  const [incorrect, correct] = [await locate(1, 'option-b'), await locate(1, 'option-a')];
  await touchInSequence(page, { 0: incorrect }, { 0: incorrect, 1: correct }, { 1: correct });
  await expect(page.getByTestId('feedback-incorrect')).toBeVisible();
  await touchInSequence(page, { 0: thumb }, { 0: thumb, 1: correct }, { 0: thumb });
  await page.getByTestId('step-next').tap();
  await expect.poll(() => readStoredVerdicts(database, steps[1])).toEqual([false, true]);

  const [five, six] = [await locate(2, 'key-5'), await locate(2, 'key-6')];
  await touchInSequence(page, { 0: five }, {}, { 0: five }, { 0: five, 1: six }, { 1: six });
  await expect(page.getByTestId('numeric-input')).toHaveValue('٥٥٦');
  await passSteps(page, [steps[2]]);

  const [firstId, secondId, thirdId] = await readItemIds(getStep(page, steps[3]));
  for (const itemId of [firstId, secondId]) {
    const { x, y } = await locate(3, `option-${itemId}`);
    await touchInSequence(page, { 0: { x, y } }, { 0: { x: x + 8, y } }, { 0: { x: x + 12, y } });
  }
  await expect.poll(() => readItemIds(getStep(page, steps[3]))).toEqual([secondId, firstId, thirdId]);
  // The solver may start with the card that was tapped last, which within 350 ms would be a double tap.
  await page.waitForTimeout(400);
  await passSteps(page, [steps[3]]);

  for (const [fromId, toId] of ['ay', 'ax', 'yb', 'cz'])
    await dragFingers(page, [await locate(4, `option-${fromId}`), await locate(4, `option-${toId}`)]);
  await expect(page.getByTestId('link-linked')).toHaveCount(3);
  await page.getByTestId('answer-submit').tap();
  await expect(page.getByTestId('feedback-correct')).toBeVisible();
});

test.describe('at 360x800', () => {
  test.use({ viewport: { width: 360, height: 800 } });

  test('the second tap of a double tap never reaches what appears in the player', async ({
    page,
    startLesson,
  }) => {
    const lesson = await startLesson({ textbookPageImage: '/media/absent.png' });
    await doubleTap(page.getByTestId('textbook-button'));
    await doubleTap(page.getByTestId('textbook-close'));
    await doubleTap(page.getByTestId('player-close'));
    await page.getByTestId(`lesson-${lesson.id}`).tap();
    await completeStep(page, lesson.steps[0]);
    await doubleTap(page.getByTestId('step-next'));
    await page.getByTestId('practise-again').tap({ trial: true });
    await expect(page.getByTestId('result-summary')).toBeVisible();
  });

  test('a double tap in the games opens one screen and answers nothing', async ({ page, family }) => {
    await signIn(page, family, await family.createChild({ grade: 1 }));
    await page.evaluate(() => {
      window.tappedIds = [];
      addEventListener(
        'click',
        ({ target }) => window.tappedIds.push(target.closest('button')?.dataset.testid),
        true,
      );
    });
    const testIds = ['games-card', 'game-numbers', 'floor-1'];
    for (const testId of testIds) await doubleTap(page.getByTestId(testId));
    await expect(page.getByTestId('task-0')).toBeVisible();
    expect(await page.evaluate(() => window.tappedIds.filter(Boolean))).toEqual(testIds);
  });
});
