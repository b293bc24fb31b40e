import { expect, test } from 'vitest';
import { barChartConfigSchema, snapBarValue } from './bar-chart';
import { getNextMicroscopeAction, MAX_FOCUS, MICROSCOPE_OBJECTIVES } from './microscope';
import { numberLineConfigSchema } from './number-line';
import { addWaterDrop, advanceWater, INITIAL_PLANT } from './plant-water';

test.each(MICROSCOPE_OBJECTIVES)(
  'objective %i reaches the goal at exactly one focus, and only with light',
  (objective) => {
    const countGoalStates = (isLightOn) =>
      Array.from({ length: MAX_FOCUS + 1 }, (_, focus) => ({
        isSlidePlaced: true,
        isLightOn,
        objective,
        focus,
      })).filter((state) => !getNextMicroscopeAction(state, { targetObjective: objective })).length;
    expect([countGoalStates(true), countGoalStates(false)]).toEqual([1, 0]);
  },
);

test('water arrives only after watering, and sooner in sunlight', () => {
  const countArrivals = (state, sunlight) => advanceWater({ ...state, sunlight }, 4000).arrivedCount;
  expect(countArrivals(INITIAL_PLANT, 3)).toBe(0);
  expect(countArrivals(addWaterDrop(INITIAL_PLANT), 0)).toBe(0);
  expect(countArrivals(addWaterDrop(INITIAL_PLANT), 3)).toBe(1);
});

test('a bar snaps to a tick inside the chart', () => {
  expect([-3, 4.9, 99].map((value) => snapBarValue(value, { maxValue: 10, tickInterval: 2 }))).toEqual([
    0, 4, 10,
  ]);
});

test('a configuration whose goal cannot be reached is rejected', () => {
  const createChart = (value) => ({
    maxValue: 10,
    tickInterval: 2,
    categories: [
      { label: 'a', value },
      { label: 'b', value: 0 },
    ],
  });
  expect([4, 3, 12, 0].map((value) => barChartConfigSchema.safeParse(createChart(value)).success)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  const createLine = (target) => ({ min: 0, max: 20, start: 0, target, jumpSizes: [3] });
  expect(
    [18, 10, 21, 0].map((target) => numberLineConfigSchema.safeParse(createLine(target)).success),
  ).toEqual([true, false, false, false]);
});
