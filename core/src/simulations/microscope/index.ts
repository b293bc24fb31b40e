import { z } from 'zod';

export const MICROSCOPE_OBJECTIVES = [4, 10, 40] as const;
export const MAX_FOCUS = 8;
/** Each objective is sharp at its own knob position, so changing it needs refocusing. */
const SHARP_FOCUS = { 4: 3, 10: 5, 40: 6 };

export const microscopeConfigSchema = z.object({
  slide: z.enum(['onionCells', 'leafCells', 'cheekCells', 'pondWater']),
  targetObjective: z.literal(MICROSCOPE_OBJECTIVES),
});
export type MicroscopeConfig = z.infer<typeof microscopeConfigSchema>;

export interface MicroscopeState {
  isSlidePlaced: boolean;
  isLightOn: boolean;
  objective: MicroscopeConfig['targetObjective'];
  focus: number;
}

export const INITIAL_MICROSCOPE: MicroscopeState = {
  isSlidePlaced: false,
  isLightOn: false,
  objective: 4,
  focus: 0,
};

export function getFocusError({ objective, focus }: MicroscopeState): number {
  return Math.abs(focus - SHARP_FOCUS[objective]);
}

/** Returns the first action still needed, or undefined at the goal. */
export function getNextMicroscopeAction(state: MicroscopeState, { targetObjective }: MicroscopeConfig) {
  if (!state.isSlidePlaced) return 'placeSlide';
  if (!state.isLightOn) return 'switchLight';
  if (state.objective !== targetObjective) return 'chooseObjective';
  return getFocusError(state) > 0 ? 'adjustFocus' : undefined;
}
