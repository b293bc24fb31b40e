import { z } from 'zod';

export const lightConfigSchema = z.object({ experiment: z.enum(['shadow', 'eclipse']) });

/** Distances from the lamp, which is a point source. */
export const WALL_DISTANCE = 12;
export const OBJECT_DISTANCES = [3, 4, 6, 8, 10] as const;
/** The share of light that each kind of object stops. */
export const OPACITIES = { transparent: 0, translucent: 0.4, opaque: 1 };
export const SHADOW_TASKS = ['largestShadow', 'smallestShadow', 'faintShadow', 'noShadow'] as const;

export interface ShadowState {
  distanceIndex: number;
  material: keyof typeof OPACITIES;
}

export const INITIAL_SHADOW: ShadowState = { distanceIndex: 2, material: 'opaque' };

/** Returns the shadow's height as a multiple of the object's, by similar triangles. */
export function computeShadowScale({ distanceIndex }: ShadowState): number {
  return WALL_DISTANCE / (OBJECT_DISTANCES[distanceIndex] ?? WALL_DISTANCE);
}

export function findShadowMistake(
  { distanceIndex, material }: ShadowState,
  task: (typeof SHADOW_TASKS)[number],
) {
  const expectedMaterial =
    task === 'noShadow' ? 'transparent' : task === 'faintShadow' ? 'translucent' : 'opaque';
  if (material !== expectedMaterial) return material;
  if (task === 'largestShadow' && distanceIndex > 0) return 'tooSmall';
  return task === 'smallestShadow' && distanceIndex < OBJECT_DISTANCES.length - 1 ? 'tooLarge' : undefined;
}

export const MOON_POSITION_COUNT = 8;
export const ECLIPSES = ['lunarEclipse', 'solarEclipse'] as const;

/** Returns the moon's offset from the earth in orbit radii. The sun is in the direction of negative x. */
export function computeMoonOffset(positionIndex: number) {
  const angle = (2 * Math.PI * positionIndex) / MOON_POSITION_COUNT;
  return { x: -Math.sin(angle), y: -Math.cos(angle) };
}

export function findEclipse(positionIndex: number) {
  const { x, y } = computeMoonOffset(positionIndex);
  if (Math.abs(y) > 0.1) return undefined;
  return x < 0 ? 'solarEclipse' : 'lunarEclipse';
}
