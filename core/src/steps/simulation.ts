import { z } from 'zod';
import { barChartConfigSchema } from '../simulations/bar-chart';
import { microscopeConfigSchema } from '../simulations/microscope';
import { numberLineConfigSchema } from '../simulations/number-line';
import { plantWaterConfigSchema } from '../simulations/plant-water';
import { commonPayloadShape, contentTextSchema } from './fields';

function createSimulationSchema<Type extends string, Config extends z.ZodType>(type: Type, config: Config) {
  return z.object({ ...commonPayloadShape, type: z.literal(type), instruction: contentTextSchema, config });
}

export const simulationPayloadSchema = z.discriminatedUnion('type', [
  createSimulationSchema('microscope', microscopeConfigSchema),
  createSimulationSchema('plantWater', plantWaterConfigSchema),
  createSimulationSchema('barChart', barChartConfigSchema),
  createSimulationSchema('numberLine', numberLineConfigSchema),
]);
export type SimulationPayload = z.infer<typeof simulationPayloadSchema>;
