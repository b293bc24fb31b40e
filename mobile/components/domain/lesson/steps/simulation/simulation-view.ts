import type { SimulationPayload } from '@sunbula/core';
import type { StepViewProps } from '../step-view';

export type SimulationType = SimulationPayload['type'];

export interface ExperimentProps {
  stepProps: StepViewProps<'simulation'>;
}

export interface SimulationProps<Type extends SimulationType> extends ExperimentProps {
  config: Extract<SimulationPayload, { type: Type }>['config'];
}
