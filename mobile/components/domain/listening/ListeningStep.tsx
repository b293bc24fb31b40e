import { useIsStepActive, useLessonSession } from '@/lib/lesson/hooks';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import type { StepViewProps } from '../lesson/steps/step-view';
import { ListeningReader } from './ListeningReader';

export function ListeningStep({ step, stepIndex }: StepViewProps<'listening'>) {
  const session = useLessonSession();
  const isCompleted = session.store.getState().stepStates[stepIndex]?.isCompleted ?? false;
  const completeStep = () => session.completeStep(stepIndex);
  useStepActivation(stepIndex, () => !step.mediaUrl && completeStep());
  return (
    <ListeningReader
      step={step}
      isActive={useIsStepActive(stepIndex)}
      isTextVisible={isCompleted || !step.payload.listenFirst}
      onFinish={completeStep}
    />
  );
}
