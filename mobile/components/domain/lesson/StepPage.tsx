import clsx from 'clsx';
import { memo } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { View } from '@/components/ui/View';
import { useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import { getStepDirection } from './content/content-context';
import { renderStepView } from './steps/registry';

export const StepPage = memo(function StepPage({ stepIndex }: { stepIndex: number }) {
  const { lesson } = useLessonSession();
  const step = useSessionState(({ steps }) => steps[stepIndex]);
  if (!step) return null;
  return (
    // A listening text puts its own controls in the side column.
    <View key={step.id} className={clsx('flex-1', step.kind !== 'listening' && 'low:w-step')}>
      <DirectionView
        testID={`step-${step.id}`}
        direction={getStepDirection(step, lesson.subjectId)}
        className="flex-1"
      >
        {renderStepView(step.kind, { step, stepIndex })}
      </DirectionView>
    </View>
  );
});
