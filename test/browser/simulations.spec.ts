import { expect, test } from '../support/browser';
import { listLayoutDefects } from '../support/layout';
import { completeStep, getStep } from '../support/player';
import { listAxeViolations } from '../support/screen-checks';
import { buildSimulationStep, SIMULATION_SAMPLES } from '../support/simulations';
import { dragFingers, getCenter } from '../support/touch';

test.use({ viewport: { width: 360, height: 640 } });

test('each simulation opens the gate only at its goal, with its guidance in view', async ({
  page,
  startLesson,
}) => {
  const { steps } = await startLesson({ steps: SIMULATION_SAMPLES.map(buildSimulationStep) });
  for (const step of steps) {
    const view = getStep(page, step);
    await expect(view.getByTestId('simulation-guidance')).toBeInViewport({ ratio: 1 });
    if (await view.getByTestId('simulation-check').isVisible())
      await view.getByTestId('simulation-check').tap();
    await expect(page.getByTestId('step-next')).toBeDisabled();
    await completeStep(page, step);
    await expect(view.getByTestId('simulation-goal')).toBeInViewport({ ratio: 1 });
    expect
      .soft([...(await listLayoutDefects(view)), ...(await listAxeViolations(page))], step.payload.type)
      .toEqual([]);
    await page.getByTestId('step-next').tap();
  }
  await expect(page.getByTestId('result-score')).toHaveText('١٠٠٪');
});

test('a gesture changes only what it aims at, and passing through a goal does not count', async ({
  page,
  startLesson,
}) => {
  const { steps } = await startLesson({ steps: SIMULATION_SAMPLES.slice(0, 4).map(buildSimulationStep) });
  const nextButton = page.getByTestId('step-next');

  for (const name of ['slide', 'light', 'objective-40', 'focus-increase'])
    await page.getByTestId(`microscope-${name}`).tap();
  const focus = await getCenter(page.getByTestId('microscope-focus'));
  await dragFingers(page, [
    { ...focus, x: focus.x + 80 },
    { ...focus, x: focus.x - 90 },
  ]);
  await expect(page.getByTestId('microscope-focus-increase')).toBeDisabled();
  await expect(nextButton).toBeDisabled();
  for (let tapCount = 0; tapCount < 2; tapCount++) await page.getByTestId('microscope-focus-decrease').tap();
  await nextButton.tap();

  const bar = page.getByTestId('bar-0');
  await bar.tap({ trial: true });
  const barCenter = await getCenter(bar);
  await dragFingers(page, [barCenter, { ...barCenter, y: barCenter.y - 90 }]);
  await expect.poll(async () => (await getCenter(bar)).y).toBeLessThan(barCenter.y);
  await expect(bar.getByRole('img').first()).toHaveAccessibleName('زيتون ٠');
  await bar.tap();
  await nextButton.tap();

  await page.getByTestId('number-line').tap();
  await expect(nextButton).toBeDisabled();
  await completeStep(page, steps[2]);
  await nextButton.tap();

  await page.getByTestId('clock-face').tap({ trial: true });
  const dial = await getCenter(page.getByTestId('clock-face'));
  await dragFingers(page, [
    { ...dial, y: dial.y - 70 },
    { ...dial, x: dial.x + 70 },
  ]);
  await page.getByTestId('simulation-check').tap();
  await expect(page.getByTestId('simulation-continue')).toBeVisible();
});
