import { z } from 'zod';
import { contentTextSchema } from '../../steps/fields';

const MAX_TICK_COUNT = 12;

export const barChartConfigSchema = z
  .object({
    maxValue: z.int().min(1),
    tickInterval: z.int().min(1).default(1),
    categories: z
      .array(z.object({ label: contentTextSchema, value: z.int().min(0) }))
      .min(2)
      .max(5),
  })
  .refine(
    ({ maxValue, tickInterval }) =>
      maxValue % tickInterval === 0 && maxValue / tickInterval <= MAX_TICK_COUNT,
    {
      path: ['maxValue'],
      message: `must be 1 to ${MAX_TICK_COUNT} times tickInterval`,
    },
  )
  .refine(
    ({ maxValue, tickInterval, categories }) =>
      categories.some(({ value }) => value > 0) &&
      categories.every(({ value }) => value <= maxValue && value % tickInterval === 0),
    {
      path: ['categories'],
      message: 'values must be multiples of tickInterval up to maxValue, and not all 0',
    },
  );
export type BarChartConfig = z.infer<typeof barChartConfigSchema>;

export function snapBarValue(value: number, { maxValue, tickInterval }: BarChartConfig): number {
  return Math.min(maxValue, Math.max(0, Math.round(value / tickInterval) * tickInterval));
}
