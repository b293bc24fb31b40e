import { z } from 'zod';

export const MAX_SUNLIGHT = 3;
export const PLANT_PARTS = ['root', 'stem', 'leaf'] as const;
/** Water still rises in the dark, but evaporation from the leaves in sunlight drives most of it. */
const BASE_PROGRESS_PER_SECOND = 0.03;
const PROGRESS_PER_SECOND_PER_SUNLIGHT = 0.12;
const MAX_DROP_COUNT = 20;

export const plantWaterConfigSchema = z.object({ targetDropCount: z.int().min(1).max(MAX_DROP_COUNT) });

export interface PlantState {
  sunlight: number;
  /** Each drop's position on its path, from 0 in the soil to 1 at a leaf's tip. */
  dropPositions: number[];
  arrivedCount: number;
}

export const INITIAL_PLANT: PlantState = { sunlight: 1, dropPositions: [], arrivedCount: 0 };

export function addWaterDrop(state: PlantState): PlantState {
  return { ...state, dropPositions: [...state.dropPositions, 0].slice(0, MAX_DROP_COUNT) };
}

export function advanceWater(state: PlantState, elapsedMs: number): PlantState {
  const distance =
    ((BASE_PROGRESS_PER_SECOND + state.sunlight * PROGRESS_PER_SECOND_PER_SUNLIGHT) * elapsedMs) / 1000;
  const dropPositions = state.dropPositions
    .map((position) => position + distance)
    .filter((position) => position < 1);
  return {
    ...state,
    dropPositions,
    arrivedCount: state.arrivedCount + state.dropPositions.length - dropPositions.length,
  };
}

export function getPlantPart(dropPosition: number) {
  return PLANT_PARTS[Math.floor(dropPosition * PLANT_PARTS.length)];
}
