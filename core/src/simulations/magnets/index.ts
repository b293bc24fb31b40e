import { z } from 'zod';

export const POLES = ['north', 'south'] as const;
export type Pole = (typeof POLES)[number];

/** The pole that a magnet on a cart turns to the pupil's magnet, and the force that the task asks for. */
export const POLE_TASKS = [
  { cartPole: 'north', force: 'attraction' },
  { cartPole: 'south', force: 'repulsion' },
  { cartPole: 'south', force: 'attraction' },
  { cartPole: 'north', force: 'repulsion' },
] as const;

export const magnetsConfigSchema = z.object({ experiment: z.enum(['materials', 'poles']) });

export function computeMagneticForce(pole: Pole, otherPole: Pole) {
  return pole === otherPole ? 'repulsion' : 'attraction';
}
