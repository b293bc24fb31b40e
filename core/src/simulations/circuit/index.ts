import { z } from 'zod';

export const WIRINGS = ['series', 'parallel'] as const;
export const WIRING_TASKS = ['lightBoth', 'keepOneLit', 'breakBoth', 'lightBrightest'] as const;

export const circuitConfigSchema = z.object({ experiment: z.enum(['conductors', 'wiring']) });

/** An ideal battery, a switch and two equal bulbs. */
export interface CircuitState {
  wiring: (typeof WIRINGS)[number];
  isSwitchClosed: boolean;
  hasSecondBulb: boolean;
}

export const INITIAL_CIRCUIT: CircuitState = { wiring: 'series', isSwitchClosed: false, hasSecondBulb: true };

/** Returns each bulb's power, as a fraction of its power alone on the battery. */
export function computeBulbPowers({ wiring, isSwitchClosed, hasSecondBulb }: CircuitState): [number, number] {
  if (!isSwitchClosed || (wiring === 'series' && !hasSecondBulb)) return [0, 0];
  const voltageShare = wiring === 'series' ? 1 / 2 : 1;
  return [voltageShare ** 2, hasSecondBulb ? voltageShare ** 2 : 0];
}

export function findWiringMistake(state: CircuitState, task: (typeof WIRING_TASKS)[number]) {
  if (!state.isSwitchClosed) return 'openSwitch';
  const needsSecondBulb = task === 'lightBoth' || task === 'lightBrightest';
  if (state.hasSecondBulb !== needsSecondBulb) return needsSecondBulb ? 'missingBulb' : 'fittedBulb';
  const [power] = computeBulbPowers(state);
  if (task === 'lightBoth' || power === (task === 'breakBoth' ? 0 : 1)) return undefined;
  return state.wiring === 'series' ? 'singlePath' : 'separatePaths';
}
