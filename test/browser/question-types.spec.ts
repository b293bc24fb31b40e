import { compactStrokes, createGlyphModel, listModelStrokes } from '@sunbula/core';
import { expect, test } from '../support/browser';
import {
  drawStrokes,
  getStep,
  readStoredVerdicts,
  selectEnglish,
  tapItems,
  tapKeys,
} from '../support/player';
import {
  buildColumnStep,
  buildFillStep,
  buildLabelStep,
  buildNumericStep,
  buildRegionStep,
  buildSortStep,
  buildTapStep,
  buildTracingStep,
} from '../support/questions';
import { listAxeViolations, waitForScreen } from '../support/screen-checks';
import { dragFingers, getCenter, touchInSequence } from '../support/touch';

test.use({ viewport: { width: 360, height: 640 } });

/** Checks an incorrect answer: its mark and `expectedText` must be in view together, with no axe violation. */
async function expectMistake(view, expectedText = '') {
  const page = view.page();
  await page.getByTestId('answer-submit').tap();
  await expect(page.getByTestId('feedback-incorrect')).toContainText(expectedText);
  await expect(view.getByTestId('mark-incorrect')).toBeInViewport();
  await waitForScreen(page, 'feedback-incorrect');
  expect(await listAxeViolations(page)).toEqual([]);
}

async function passStep(page) {
  await page.getByTestId('answer-submit').tap();
  await expect(page.getByTestId('feedback-correct')).toBeVisible();
  await page.getByTestId('step-next').tap();
}

test('blanks, targets, labels and groups mark their mistakes, and store every try made offline', async ({
  page,
  context,
  database,
  startLesson,
}) => {
  const { steps } = await startLesson({
    steps: [buildFillStep(), buildTapStep(), buildRegionStep(), buildLabelStep(), buildSortStep()],
  });
  const [fillView, wordView, regionView, labelView, sortView] = steps.map((step) => getStep(page, step));
  await expect(fillView.getByTestId('gesture-help')).toBeInViewport();
  await context.setOffline(true);

  await tapItems(fillView, 'cb');
  await expectMistake(fillView, 'صَوْتُ');
  await tapItems(fillView, 'a');
  await expect(fillView.getByTestId('blank-text')).toHaveText('قَــلَــمٌ');
  await passStep(page);

  // The clock is stopped, so that the two clicks are a double tap on a loaded machine too.
  await page.evaluate(() => void (performance.now = Number.bind(null, performance.now())));
  await wordView.getByTestId('option-b').dblclick();
  await page.evaluate(() => delete performance.now);
  await tapItems(wordView, 'a');
  await expectMistake(wordView, 'فِعْلٌ');
  await tapItems(wordView, 'ad');
  await passStep(page);

  await tapItems(regionView, '1');
  await expectMistake(regionView);
  await tapItems(regionView, '2');
  await passStep(page);

  await tapItems(labelView, 'cb');
  await expectMistake(labelView);
  await tapItems(labelView, 'a');
  await passStep(page);

  await sortView.getByTestId('option-a').hover();
  const [card, group] = await Promise.all(
    ['option-a', 'group-x'].map((id) => getCenter(sortView.getByTestId(id))),
  );
  await dragFingers(page, [card, group]);
  await expect(sortView.getByTestId('group-x').getByTestId('option-a')).toBeVisible();
  await tapItems(sortView, 'bycy');
  await expectMistake(sortView);
  await tapItems(sortView, 'bx');
  await passStep(page);

  await expect(page.getByTestId('expected-answer')).toHaveCount(5);
  await context.setOffline(false);
  for (const step of steps)
    await expect.poll(() => readStoredVerdicts(database, step)).toEqual([false, true]);
});

test('columns are worked from the ones, and fractions are typed in stacked boxes', async ({
  page,
  startLesson,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const gestureRequest = page.waitForRequest(/columnsAr/, { timeout: 0 });
  const { steps } = await startLesson({
    steps: [
      { ...buildColumnStep(), narrationAudio: '/media/missing.mp3' },
      buildColumnStep('subtraction', ['503', '278']),
      buildColumnStep('division', ['736', '4']),
      buildNumericStep({ correctValue: '7/3' }),
      buildNumericStep({ correctValue: '12500' }),
    ],
  });
  const [sumView, differenceView, divisionView, fractionView, numberView] = steps.map((step) =>
    getStep(page, step),
  );

  // The prompt's clip fails, and the gesture is spoken all the same. Under reduced motion the hand rests.
  await gestureRequest;
  await expect(sumView.getByTestId('gesture-scene')).toBeInViewport({ ratio: 1 });
  await expect(sumView.getByTestId('gesture-hand')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await tapKeys(sumView, '574');
  await expectMistake(sumView, 'الرقم المحمول');
  await expect(sumView.getByTestId('cell-3-1')).toHaveAccessibleName(
    'المجموع، العمود ٢ من اليمين، ٥ + ٢: ٧، غير صحيح',
  );
  await tapKeys(sumView, '8');
  await passStep(page);

  await tapKeys(differenceView, ['carry', ...'522']);
  await expect(differenceView.getByTestId(/^carry-/)).toHaveText(['٤', '٩']);
  await passStep(page);

  await tapKeys(divisionView, '14337');
  await expectMistake(divisionView, 'هذا الرقم صغير');
  await divisionView.getByTestId('cell-0-2').tap();
  for (const testId of ['cell-0-2', 'key-0'])
    await expect(divisionView.getByTestId(testId)).toBeInViewport({ ratio: 0.9 });
  await tapKeys(divisionView, '823164610');
  await passStep(page);

  await tapKeys(fractionView, ['2', 'next-box', '1', 'next-box', '4']);
  const [whole, numerator] = await Promise.all(
    ['box-whole', 'box-numerator'].map((id) => getCenter(fractionView.getByTestId(id))),
  );
  expect(whole.x).toBeLessThan(numerator.x);
  await expectMistake(fractionView);
  await fractionView.getByTestId('box-denominator').tap();
  await tapKeys(fractionView, '3');
  await passStep(page);

  // A no-break space keeps digit groups in order, so a plain one must look the same.
  const field = numberView.getByTestId('numeric-input');
  await field.evaluate((input) => (input.value = '١٢\u00A0٥٠٠'));
  const expectedImage = await field.screenshot();
  await field.fill('١٢ ٥٠٠');
  expect((await field.screenshot()).equals(expectedImage)).toBe(true);
  await passStep(page);
});

test('a letter is traced with the guide and without it, by touch or by keys; three failures move on', async ({
  page,
  database,
  startLesson,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await selectEnglish(page);
  const { steps } = await startLesson({ steps: ['L', 'ب', '7'].map(buildTracingStep) });
  const [keyView, touchView, failedView] = steps.map((step) => getStep(page, step));

  await keyView.getByTestId('tracing-keys').tap();
  await expect(keyView.getByTestId('pen-moves')).toHaveText('down, right');
  await tapKeys(keyView, ['down', 'right']);
  await expect(keyView.getByTestId('tracing-phase-write')).toBeVisible();
  await tapKeys(keyView, ['down', 'right']);
  await passStep(page);

  const [line, dot] = listModelStrokes(createGlyphModel('ب'));
  await touchView.getByTestId('tracing-replay').tap();
  await expect(touchView.getByTestId('tracing-demonstration')).toBeVisible();
  await drawStrokes(touchView, [line, dot]);
  await expect(touchView.getByTestId('tracing-guide')).toBeHidden();
  // From left to right, this stroke is also a swipe to the previous step.
  await drawStrokes(touchView, [line.slice(0, -30).reverse(), dot]);
  await expectMistake(touchView, 'Start at the green circle');
  await touchView.getByTestId('tracing-erase').tap();
  const board = await touchView.getByTestId('tracing-surface').boundingBox();
  const toPagePoint = ([x, y]) => ({
    x: board.x + (x * board.width) / 100,
    y: board.y + (y * board.height) / 100,
  });
  const thumb = { 0: toPagePoint([8, 85]) };
  const contacts = compactStrokes([line, dot], 8).flatMap((points) => [
    ...points.map((point) => ({ ...thumb, 1: toPagePoint(point) })),
    thumb,
  ]);
  await touchInSequence(page, thumb, ...contacts);
  await passStep(page);

  const [stroke] = createGlyphModel('7').lines;
  for (const tryCount of [1, 2, 3]) {
    await expect(page.getByTestId('step-next')).toBeDisabled();
    await drawStrokes(failedView, [stroke.slice(5 * tryCount).reverse()]);
    await expect.poll(() => readStoredVerdicts(database, steps[2])).toEqual(Array(tryCount).fill(false));
  }
  await page.getByTestId('step-next').tap();
  await expect(page.getByTestId('missed-question')).toHaveCount(2);
});
