import { expect, test } from '../support/browser';
import { getStep, passSteps } from '../support/player';
import { dragFingers, getCenter } from '../support/touch';

const CONFIGS = {
  microscope: { slide: 'leafCells', targetObjective: 40 },
  plantWater: { targetDropCount: 2 },
  barChart: {
    maxValue: 6,
    categories: [
      { label: 'زيتون', value: 3 },
      { label: 'تين', value: 0 },
    ],
  },
  numberLine: { min: 10, max: 20, start: 11, target: 15, jumpSizes: [1] },
};
const buildSimulationStep = (type) => ({
  kind: 'simulation',
  payload: { type, instruction: 'نُجَرِّبُ.', config: CONFIGS[type] },
});

test('each simulation opens the gate only at its goal, reached by tapping', async ({ page, startLesson }) => {
  const { steps } = await startLesson({ steps: Object.keys(CONFIGS).map(buildSimulationStep) });
  for (const step of steps) {
    await expect(page.getByTestId('step-next')).toBeDisabled();
    await passSteps(page, [step]);
  }
  await expect(page.getByTestId('result-score')).toHaveText('١٠٠٪');
});

test('a bar and the number line marker follow a drag, which does not swipe the step', async ({
  page,
  startLesson,
}) => {
  const { steps } = await startLesson({ steps: ['barChart', 'numberLine'].map(buildSimulationStep) });
  const bar = await getCenter(page.getByTestId('bar-0'));
  await dragFingers(page, [{ ...bar, y: bar.y + 70 }, bar]);
  await page.getByTestId('step-next').tap();

  const line = await getCenter(page.getByTestId('number-line'));
  await dragFingers(page, [{ ...line, x: line.x + 120 }, line]);
  await expect(getStep(page, steps[1]).getByTestId('simulation-goal')).toBeVisible();
});
