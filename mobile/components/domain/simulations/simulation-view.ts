import type { SimulationPayload } from '@sunbula/core';

export type SimulationType = SimulationPayload['type'];

export interface SimulationProps<Type extends SimulationType> {
  config: Extract<SimulationPayload, { type: Type }>['config'];
  onGoalReached(): void;
}
