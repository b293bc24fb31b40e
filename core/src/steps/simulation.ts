import { z } from 'zod';
import { commonPayloadShape, contentTextSchema } from './fields';

function createSimulationSchema<Type extends string, Config extends z.ZodType>(type: Type, config: Config) {
  return z.object({ ...commonPayloadShape, type: z.literal(type), instruction: contentTextSchema, config });
}

export const simulationPayloadSchema = z.discriminatedUnion('type', [
  createSimulationSchema(
    'microscope',
    z.object({
      slide: z.enum(['onionCells', 'leafCells', 'cheekCells', 'pondWater']),
      targetObjective: z.literal([4, 10, 40]),
    }),
  ),
  createSimulationSchema('plantWater', z.object({ targetDropCount: z.int().min(1).max(20) })),
  createSimulationSchema(
    'barChart',
    z.object({
      maxValue: z.int().min(1),
      tickInterval: z.int().min(1).default(1),
      categories: z
        .array(z.object({ label: contentTextSchema, value: z.int().min(0) }))
        .min(2)
        .max(5),
    }),
  ),
  createSimulationSchema(
    'numberLine',
    z.object({
      min: z.int(),
      max: z.int(),
      start: z.int(),
      target: z.int(),
      jumpSizes: z.array(z.int().min(1)).min(1).max(3),
    }),
  ),
]);
export type SimulationPayload = z.infer<typeof simulationPayloadSchema>;
