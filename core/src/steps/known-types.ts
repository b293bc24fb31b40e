import { questionSchema } from '../questions/registry';
import { simulationPayloadSchema } from './simulation';
import { stepSchema, type Step } from './step';

/** False for a step kind, question type or simulation that only a later release defines. */
export function hasKnownType(step: Step): boolean {
  if (step.kind !== 'question' && step.kind !== 'simulation')
    return stepSchema.options.some(({ shape }) => shape.kind.value === step.kind);
  const { options } = step.kind === 'question' ? questionSchema : simulationPayloadSchema;
  return options.some(({ shape }) => shape.type.value === step.payload.type);
}
