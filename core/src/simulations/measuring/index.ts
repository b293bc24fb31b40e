import { z } from 'zod';

/** Centimetres and degrees. The tool moves, and is read, in steps of `interval`. */
export const MEASURING_TOOLS = {
  ruler: { interval: 1, maxReading: 10 },
  protractor: { interval: 10, maxReading: 180 },
};
export const MAX_TOOL_POSITION = 3;
const ALIGNED_POSITION = 2;

function createToolSchema<Tool extends string>(tool: Tool, valueSchema: z.ZodInt) {
  return z.object({ tool: z.literal(tool), values: z.tuple([valueSchema], valueSchema) });
}

export const measuringConfigSchema = z.discriminatedUnion('tool', [
  createToolSchema('ruler', z.int().min(2).max(8)),
  createToolSchema('protractor', z.int().min(20).max(160).multipleOf(10)),
]);
export type MeasuringTool = keyof typeof MEASURING_TOOLS;

export interface MeasuringState {
  toolPosition: number;
  reading: number;
}

export const INITIAL_MEASURING: MeasuringState = { toolPosition: 0, reading: 0 };

/** Returns the mark of the tool's scale at which the object, or the angle's first arm, begins. */
export function computeStartMark(tool: MeasuringTool, { toolPosition }: MeasuringState): number {
  return (ALIGNED_POSITION - toolPosition) * MEASURING_TOOLS[tool].interval;
}

/** A reading that allows for a tool which is not at zero is correct too. */
export function findMeasuringMistake(tool: MeasuringTool, state: MeasuringState, value: number) {
  if (state.reading === value) return undefined;
  if (computeStartMark(tool, state) !== 0) return 'notAtZero';
  const isOtherScale = tool === 'protractor' && state.reading === MEASURING_TOOLS[tool].maxReading - value;
  return isOtherScale ? 'otherScale' : 'misread';
}
