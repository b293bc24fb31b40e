import { useCallback, useDeferredValue, useState } from 'react';
import { useDelayedCompletion, useIsStepActive, useLessonSession } from '@/lib/lesson/hooks';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import type { StepViewProps } from '../lesson/steps/step-view';
import { ListeningReader } from './ListeningReader';

export function ListeningStep({ step, stepIndex }: StepViewProps<'listening'>) {
  const session = useLessonSession();
  const [wasCompleted] = useState(session.store.getState().stepStates[stepIndex]?.isCompleted ?? false);
  const completeStep = useCallback(() => session.completeStep(stepIndex), [session, stepIndex]);
  const completeStepLater = useDelayedCompletion(stepIndex);
  useStepActivation(stepIndex, () => !step.mediaUrl && completeStepLater());
  return (
    <ListeningReader
      step={step}
      isActive={useDeferredValue(useIsStepActive(stepIndex))}
      isTextVisible={wasCompleted || !step.payload.listenFirst}
      onFinish={completeStep}
    />
  );
}
