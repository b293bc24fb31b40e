import { useCallback, useDeferredValue, useState } from 'react';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useDelayedCompletion, useIsStepActive, useLessonSession } from '@/lib/lesson/hooks';
import { useStepActivation } from '@/lib/lesson/use-step-activation';
import type { StepViewProps } from '../step-view';
import { ListeningReader } from './ListeningReader';

/** The youngest pupils would not know that a silent text has to be started. */
const MAX_AUTOPLAY_GRADE = 1;

export function ListeningStep({ step, stepIndex }: StepViewProps<'listening'>) {
  const session = useLessonSession();
  const { grade } = useActiveChild();
  const [wasCompleted] = useState(session.store.getState().stepStates[stepIndex]?.isCompleted ?? false);
  const completeStep = useCallback(() => session.completeStep(stepIndex), [session, stepIndex]);
  const completeStepLater = useDelayedCompletion(stepIndex);
  useStepActivation(stepIndex, () => !step.mediaUrl && completeStepLater());
  return (
    <ListeningReader
      step={step}
      isActive={useDeferredValue(useIsStepActive(stepIndex))}
      isAutoplay={grade <= MAX_AUTOPLAY_GRADE}
      isTextVisible={wasCompleted || !step.payload.listenFirst}
      onFinish={completeStep}
    />
  );
}
