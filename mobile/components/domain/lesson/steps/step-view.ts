import type { StepKind, StepOf } from '@sunbula/core';

export interface StepViewProps<Kind extends StepKind> {
  step: StepOf<Kind>;
  stepIndex: number;
}
