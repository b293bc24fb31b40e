import { z } from 'zod';
import { barChartConfigSchema } from '../simulations/bar-chart';
import { circuitConfigSchema } from '../simulations/circuit';
import { clockConfigSchema } from '../simulations/clock';
import { heatingConfigSchema } from '../simulations/heating';
import { lightConfigSchema } from '../simulations/light';
import { magnetsConfigSchema } from '../simulations/magnets';
import { measuringConfigSchema } from '../simulations/measuring';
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
  createSimulationSchema('circuit', circuitConfigSchema),
  createSimulationSchema('clock', clockConfigSchema),
  createSimulationSchema('heating', heatingConfigSchema),
  createSimulationSchema('light', lightConfigSchema),
  createSimulationSchema('magnets', magnetsConfigSchema),
  createSimulationSchema('measuring', measuringConfigSchema),
]);
export type SimulationPayload = z.infer<typeof simulationPayloadSchema>;
