import clsx from 'clsx';
import { useDeferredValue } from 'react';
import { View } from '@/components/ui/View';
import type { Verdict } from '@/lib/lesson/feedback';
import { useIsVerdictVisible, useSessionState } from '@/lib/lesson/hooks';
import { selectFeedback } from '@/lib/lesson/session-state';
import { FeedbackMessage } from './FeedbackMessage';

/**
 * The feedback with one `verdict`. It is laid out invisibly over the step while the finger is down, so the
 * release only has to paint it. It takes its height from the step, or returns it, in the following frame.
 */
export function FeedbackPanel({ verdict }: { verdict: Verdict }) {
  const isVisible = useIsVerdictVisible(verdict);
  const hasHeight = useDeferredValue(isVisible);
  const feedback = useSessionState((state) => selectFeedback(state, verdict));
  const previousFeedback = useDeferredValue(feedback);
  return (
    <View
      className={clsx('justify-end', !hasHeight && 'h-0', isVisible ? 'flex' : 'native:hidden web:invisible')}
    >
      <View testID={isVisible ? `feedback-${verdict}` : undefined} role={isVisible ? 'alert' : undefined}>
        <FeedbackMessage verdict={verdict} feedback={feedback ?? previousFeedback} />
      </View>
    </View>
  );
}
