import { memo } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { useLessonSession } from '@/lib/lesson/hooks';
import { getStepDirection } from './content/content-context';
import { renderStepView } from './steps/registry';

export const StepPage = memo(function StepPage({ stepIndex }: { stepIndex: number }) {
  const { steps, lesson } = useLessonSession();
  const step = steps[stepIndex];
  if (!step) return null;
  return (
    <DirectionView
      testID={`step-${step.id}`}
      direction={getStepDirection(step, lesson.subjectId)}
      className="flex-1"
    >
      {renderStepView(step.kind, { step, stepIndex })}
    </DirectionView>
  );
});
