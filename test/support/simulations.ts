import * as core from '@sunbula/core';

async function tapControls(view, testIds) {
  for (const testId of testIds) await view.getByTestId(testId).tap();
}

const repeatControl = (testId, tapCount) => Array(tapCount).fill(testId);

/** Joins the tasks' taps with the button that starts the next task. */
const joinTasks = (tapLists) => tapLists.flatMap((testIds) => ['simulation-continue', ...testIds]).slice(1);
const joinCheckedTasks = (tapLists) => joinTasks(tapLists.map((testIds) => [...testIds, 'simulation-check']));
const joinPredictions = (choices) => joinTasks(choices.map((choice) => [`prediction-${choice}`]));

/** Lists the test IDs whose taps, in order, reach each simulation's goal. */
const SOLUTIONS = {
  microscope({ targetObjective: objective }) {
    const focus = core.getFocusError({ ...core.INITIAL_MICROSCOPE, objective });
    return ['slide', 'light', `objective-${objective}`, ...repeatControl('focus-increase', focus)].map(
      (name) => `microscope-${name}`,
    );
  },
  plantWater: ({ targetDropCount }) => [
    ...repeatControl('plant-sunlight-increase', 2),
    ...repeatControl('plant-water', targetDropCount),
  ],
  barChart: ({ categories, tickInterval = 1 }) =>
    categories.flatMap(({ value }, index) => repeatControl(`bar-${index}-increase`, value / tickInterval)),
  numberLine({ min, max, start, target, jumpSizes }) {
    const paths = new Map([[start, []]]);
    for (const [position, path] of paths)
      for (const jump of jumpSizes.flatMap((size) => [size, -size]))
        if (position + jump >= min && position + jump <= max && !paths.has(position + jump))
          paths.set(position + jump, [...path, `jump-${jump > 0 ? 'forward' : 'back'}-${Math.abs(jump)}`]);
    return paths.get(target);
  },
  circuit: ({ experiment }) =>
    experiment === 'conductors'
      ? joinPredictions(core.MATERIALS.map(({ isConductor }) => (isConductor ? 'lights' : 'staysDark')))
      : joinCheckedTasks([
          ['circuit-switch'],
          ['circuit-bulb', 'circuit-parallel'],
          ['circuit-series'],
          ['circuit-bulb', 'circuit-parallel'],
        ]),
  magnets: ({ experiment }) =>
    joinPredictions(
      experiment === 'poles'
        ? ['south', 'south', 'north', 'north']
        : core.MATERIALS.map(({ isMagnetic }) => (isMagnetic ? 'attracts' : 'leaves')),
    ),
  light: ({ experiment }) =>
    joinCheckedTasks(
      experiment === 'eclipse'
        ? [6, 2].map((tapCount) => repeatControl('moon-position-increase', tapCount))
        : [
            repeatControl('light-distance-decrease', 2),
            repeatControl('light-distance-increase', 4),
            ['light-translucent'],
            ['light-transparent'],
          ],
    ),
  heating({ changes }) {
    let heat = core.INITIAL_HEAT[core.PHASE_CHANGES[changes[0]].from];
    return joinCheckedTasks(
      changes.map((change) => {
        const difference = core.INITIAL_HEAT[core.PHASE_CHANGES[change].to] - heat;
        heat += difference;
        return repeatControl(difference > 0 ? 'heating-heat' : 'heating-cool', Math.abs(difference));
      }),
    );
  },
  clock({ times }) {
    const values = times.map(core.parseClockTime);
    return joinCheckedTasks(
      values.map((time, index) => {
        const difference = core.addClockMinutes(time, -(values[index - 1] ?? (time === 0 ? 180 : 0)));
        return [
          ...repeatControl('clock-hour-increase', Math.floor(difference / 60)),
          ...repeatControl('clock-minute-increase', (difference % 60) / core.MINUTE_INTERVAL),
        ];
      }),
    );
  },
  measuring: ({ tool, values }) =>
    joinCheckedTasks(
      values.map((value) => [
        ...repeatControl('measuring-position-increase', 2),
        ...repeatControl('measuring-reading-increase', value / core.MEASURING_TOOLS[tool].interval),
      ]),
    ),
};

export function solveSimulation(view, { type, config }) {
  return tapControls(view, SOLUTIONS[type](config));
}

/** One configuration for each experiment. */
export const SIMULATION_SAMPLES = [
  ['microscope', { slide: 'leafCells', targetObjective: 40 }],
  [
    'barChart',
    {
      maxValue: 10,
      categories: [
        { label: 'زيتون', value: 5 },
        { label: 'تين', value: 0 },
      ],
    },
  ],
  ['numberLine', { min: 10, max: 20, start: 11, target: 15, jumpSizes: [1] }],
  ['clock', { times: ['12:15', '٣:٣٠'] }],
  ['plantWater', { targetDropCount: 2 }],
  ['circuit', { experiment: 'conductors' }],
  ['circuit', { experiment: 'wiring' }],
  ['magnets', { experiment: 'materials' }],
  ['magnets', { experiment: 'poles' }],
  ['light', { experiment: 'shadow' }],
  ['light', { experiment: 'eclipse' }],
  ['heating', { changes: ['melting', 'evaporation'] }],
  ['measuring', { tool: 'ruler', values: [7] }],
  ['measuring', { tool: 'protractor', values: [50] }],
];

export function buildSimulationStep([type, config]) {
  const instruction = 'نُجَرِّبُ بِأَنْفُسِنَا، وَنُلَاحِظُ مَا يَحْدُثُ فِي كُلِّ مَرَّةٍ، ثُمَّ نُفَسِّرُ مَا رَأَيْنَاهُ.';
  return { kind: 'simulation', payload: { type, instruction, config } };
}
