import { z } from 'zod';

const MAX_POSITION_COUNT = 1001;

const configShapeSchema = z.object({
  min: z.int(),
  max: z.int(),
  start: z.int(),
  target: z.int(),
  jumpSizes: z.array(z.int().min(1)).min(1).max(3),
});
export type NumberLineConfig = z.infer<typeof configShapeSchema>;

/** Lists, in ascending order, the positions that jumps from `start` reach without leaving the line. */
export function listReachablePositions({ min, max, start, jumpSizes }: NumberLineConfig): number[] {
  const positions = new Set([start]);
  for (const position of positions) {
    if (positions.size > MAX_POSITION_COUNT) break;
    for (const next of jumpSizes.flatMap((size) => [position - size, position + size])) {
      if (next >= min && next <= max) positions.add(next);
    }
  }
  return [...positions].sort((left, right) => left - right);
}

export const numberLineConfigSchema = configShapeSchema
  .refine(({ min, max, start }) => min <= start && start <= max, {
    path: ['start'],
    message: 'must be between min and max',
  })
  .refine(
    (config) => config.target !== config.start && listReachablePositions(config).includes(config.target),
    {
      path: ['target'],
      message: 'must differ from start and be reachable from it with jumpSizes',
    },
  );
