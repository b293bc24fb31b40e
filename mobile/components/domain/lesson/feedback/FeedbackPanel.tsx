import { memo, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Prerendered } from '@/components/ui/Prerendered';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import { selectFeedback } from '@/lib/lesson/lesson-session';
import { runAfterPaint } from '@/lib/run-after-paint';
import { CorrectionDetails } from './CorrectionDetails';
import { VerdictRow } from './VerdictRow';

const MAX_HEIGHT_RATIO = 0.38;

const FeedbackContent = memo(function FeedbackContent() {
  const { store } = useLessonSession();
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const feedback = selectFeedback(state);
        if (feedback && feedback !== selectFeedback(previous))
          runAfterPaint(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }));
      }),
    [store],
  );
  return (
    <ScrollView
      // The numeric field keeps focus, and by default the first tap would only blur it.
      keyboardShouldPersistTaps="always"
      ref={scrollViewRef}
      tabIndex={0}
      persistentScrollbar
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
    >
      <VerdictRow />
      <CorrectionDetails />
    </ScrollView>
  );
});

/** The verdict on the displayed step's last try, or the reason why its input cannot be graded. */
export function FeedbackPanel() {
  const { t } = useTranslation();
  const verdict = useSessionState((state) => selectFeedback(state)?.verdict);
  const invalidReason = useSessionState(({ stepStates, stepIndex }) => stepStates[stepIndex]?.invalidReason);
  return (
    <>
      <Prerendered
        isVisible={verdict !== undefined}
        testID={verdict && `feedback-${verdict}`}
        role={verdict && 'alert'}
      >
        <FeedbackContent />
      </Prerendered>
      {invalidReason && (
        <Notice testID="answer-prompt" tone="gold" message={t(`player.invalid.${invalidReason}`)} />
      )}
    </>
  );
}
