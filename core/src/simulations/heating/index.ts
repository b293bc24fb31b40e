import { z } from 'zod';

export const PHASES = ['solid', 'liquid', 'gas'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_CHANGES = {
  melting: { from: 'solid', to: 'liquid' },
  evaporation: { from: 'liquid', to: 'gas' },
  condensation: { from: 'gas', to: 'liquid' },
  freezing: { from: 'liquid', to: 'solid' },
} as const;
export type PhaseChange = keyof typeof PHASE_CHANGES;

const phaseChangeSchema = z.enum(['melting', 'evaporation', 'condensation', 'freezing']);

export const heatingConfigSchema = z.object({
  changes: z
    .tuple([phaseChangeSchema], phaseChangeSchema)
    .refine(
      (changes) =>
        changes
          .slice(1)
          .every(
            (change, index) => PHASE_CHANGES[change].from === PHASE_CHANGES[changes[index] ?? change].to,
          ),
      'each change must start from the state in which the previous one ends',
    ),
});

/** Heat is counted in steps. Melting and boiling each take two, during which the temperature stays. */
const [MELTING_START, BOILING_START, CHANGE_LENGTH] = [1, 7, 2];
export const MAX_HEAT = 10;
export const INITIAL_HEAT: Record<Phase, number> = { solid: 0, liquid: 4, gas: MAX_HEAT };

/** Returns the temperature in degrees Celsius and each phase's share of the water. */
export function computeWaterState(heat: number): { temperature: number } & Record<Phase, number> {
  const clampHeat = (start: number, length: number) => Math.min(length, Math.max(0, heat - start)) / length;
  const meltedShare = clampHeat(MELTING_START, CHANGE_LENGTH);
  const gas = clampHeat(BOILING_START, CHANGE_LENGTH);
  const meltingEnd = MELTING_START + CHANGE_LENGTH;
  const temperature =
    -10 +
    10 * clampHeat(0, MELTING_START) +
    100 * clampHeat(meltingEnd, BOILING_START - meltingEnd) +
    10 * clampHeat(BOILING_START + CHANGE_LENGTH, 1);
  return { temperature, solid: 1 - meltedShare, liquid: meltedShare - gas, gas };
}

export function findHeatingMistake(heat: number, change: PhaseChange) {
  const { to } = PHASE_CHANGES[change];
  const share = computeWaterState(heat)[to];
  if (share === 1) return undefined;
  return share > 0 ? 'unfinished' : change;
}
