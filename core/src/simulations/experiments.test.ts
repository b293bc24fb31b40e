import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';

const parseConfig = (type, config) =>
  core.simulationPayloadSchema.safeParse({ type, instruction: 'x', config });

test('tasks are complete only once each has been answered correctly', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 20 }), (verdicts) => {
      let progress = core.createTaskProgress(4);
      const solvedIndices = new Set();
      for (const isCorrect of verdicts) {
        if (isCorrect) solvedIndices.add(progress.pendingIndices[0]);
        expect(core.areTasksComplete({ ...progress, isCorrect })).toBe(solvedIndices.size === 4);
        if (solvedIndices.size === 4) return;
        progress = core.advanceTask({ ...progress, isCorrect });
      }
    }),
    { seed: 1 },
  );
});

test.each([
  ['series', true, [0.25, 0.25], ['lightBoth']],
  ['series', false, [0, 0], ['breakBoth']],
  ['parallel', true, [1, 1], ['lightBoth', 'lightBrightest']],
  ['parallel', false, [1, 0], ['keepOneLit']],
])('%s wiring with hasSecondBulb %s gives the powers %j', (wiring, hasSecondBulb, powers, tasks) => {
  const state = { wiring, hasSecondBulb, isSwitchClosed: true };
  const listSolvedTasks = (circuit) =>
    core.WIRING_TASKS.filter((task) => !core.findWiringMistake(circuit, task));
  expect(core.computeBulbPowers(state)).toEqual(powers);
  expect(listSolvedTasks(state)).toEqual(tasks);
  expect(listSolvedTasks({ ...state, isSwitchClosed: false })).toEqual([]);
});

test('no single pole solves every magnet task', () => {
  const solvingPoles = core.POLE_TASKS.map(({ cartPole, force }) =>
    core.POLES.filter((pole) => core.computeMagneticForce(pole, cartPole) === force),
  );
  expect(solvingPoles).toEqual([['south'], ['south'], ['north'], ['north']]);
});

test('a shadow grows toward the lamp, and an eclipse needs the three bodies in line', () => {
  const states = core.OBJECT_DISTANCES.map((_, distanceIndex) => ({ distanceIndex, material: 'opaque' }));
  expect(states.map(core.computeShadowScale)).toEqual([4, 3, 2, 1.5, 1.2]);
  expect(states.findIndex((state) => !core.findShadowMistake(state, 'smallestShadow'))).toBe(4);
  expect(core.findShadowMistake({ distanceIndex: 0, material: 'transparent' }, 'largestShadow')).toBe(
    'transparent',
  );
  expect([0, 1, 2, 3, 4, 5, 6, 7].map(core.findEclipse).join()).toBe(',,solarEclipse,,,,lunarEclipse,');
});

test('water keeps its temperature while it melts or boils, and its mass throughout', () => {
  const states = Array.from({ length: core.MAX_HEAT + 1 }, (_, heat) => core.computeWaterState(heat));
  expect(states.map(({ temperature }) => temperature)).toEqual([
    -10, 0, 0, 0, 25, 50, 75, 100, 100, 100, 110,
  ]);
  for (const { solid, liquid, gas } of states) expect(solid + liquid + gas).toBe(1);
  expect([0, 2, 3, 10].map((heat) => core.findHeatingMistake(heat, 'melting'))).toEqual([
    'melting',
    'unfinished',
    undefined,
    'melting',
  ]);
});

test('a full turn of the minute hand, in either direction, moves the time by an hour', () => {
  fc.assert(
    fc.property(fc.nat(143), fc.constantFrom(1, -1), (stepCount, sign) => {
      const start = stepCount * core.MINUTE_INTERVAL;
      const startAngle = core.computeHandAngles(start).minute;
      const end = [90, 180, 270, 360].reduce(
        (time, angle) => core.turnClockHand(time, 'minute', startAngle + sign * angle),
        start,
      );
      expect(end).toBe(core.addClockMinutes(start, sign * 60));
    }),
    { seed: 1 },
  );
  expect(['٣:٣٠', '15:30', '12:05'].map(core.parseClockTime)).toEqual([210, 210, 5]);
  expect([210, 270, 215].map((time) => core.findClockMistake(time, 210))).toEqual([
    undefined,
    'hourHand',
    'minuteHand',
  ]);
});

test.each([
  ['ruler', 0, 7, 5, 'notAtZero'],
  ['ruler', 0, 5, 5, undefined],
  ['ruler', 2, 4, 6, 'misread'],
  ['protractor', 2, 140, 40, 'otherScale'],
])('a %s at position %i read as %i for %i is %s', (tool, toolPosition, reading, value, mistake) => {
  expect(core.findMeasuringMistake(tool, { toolPosition, reading }, value)).toBe(mistake);
});

test.each([
  ['clock', { times: ['3:07'] }],
  ['clock', { times: [] }],
  ['heating', { changes: ['melting', 'condensation'] }],
  ['measuring', { tool: 'protractor', values: [45] }],
])('%s rejects the unreachable goal %j', (type, config) => {
  expect(parseConfig(type, config).success).toBe(false);
});
