import { useDeferredValue } from 'react';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useLessonSession, useSessionState, useSessionSteps } from '@/lib/lesson/hooks';
import { selectLastReachableIndex } from '@/lib/lesson/session-state';
import { usePlatform } from '@/lib/platform/adapters';
import { useFeedbackEffects } from './feedback/use-feedback-effects';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { StepPage } from './StepPage';

const renderStepPage = (stepIndex: number) => <StepPage stepIndex={stepIndex} />;

function StepPager() {
  const { Pager } = usePlatform();
  const session = useLessonSession();
  const index = useSessionState(({ stepIndex }) => stepIndex);
  // The page that a correct answer unlocks mounts after that answer's feedback.
  const lastReachableIndex = useDeferredValue(useSessionState(selectLastReachableIndex));
  return (
    <Pager
      index={index}
      lastReachableIndex={Math.max(index, lastReachableIndex)}
      pageCount={useSessionSteps().length}
      direction={useDirection()}
      onIndexChange={session.goToStep}
      renderPage={renderStepPage}
    />
  );
}

/** In a low window the header, the feedback and the buttons form a column beside the step. */
export function LessonPlayer({ onClose }: { onClose(): void }) {
  useFeedbackEffects();
  return (
    <View className="flex-1 bg-background">
      <View className="z-10 low:absolute low:end-0 low:w-side">
        <PlayerHeader onClose={onClose} />
      </View>
      <StepPager />
      <View className="low:absolute low:bottom-0 low:end-0 low:w-side">
        <PlayerFooter />
      </View>
    </View>
  );
}
