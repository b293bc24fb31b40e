import clsx from 'clsx';
import { memo, useEffect, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';
import Animated, { BounceIn } from 'react-native-reanimated';
import { Sunbird } from '@/components/domain/guide/Sunbird';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useIsLowWindow } from '@/lib/hooks/use-is-low-window';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { getFeedbackTitleKey, type Feedback, type Verdict } from '@/lib/lesson/feedback';
import { useIsVerdictVisible } from '@/lib/lesson/hooks';
import { runAfterPaint } from '@/lib/run-after-paint';
import { findMistakeClip } from '../questions/question-clips';
import { ListenAgain } from '../steps/listening/ListenAgain';
import { CorrectionAudioButton } from './CorrectionAudioButton';
import { CorrectionDetails } from './CorrectionDetails';
import { useMaxFeedbackHeight } from './use-max-feedback-height';
import { VerdictMark } from './VerdictMark';

/** A larger title would push the correction out of view. */
const MAX_TITLE_FONT_SCALE = 1.2;

export const VERDICT_BACKGROUND_CLASSES = {
  correct: 'bg-success-background',
  incorrect: 'bg-danger-background',
};

function BouncingVerdictMark({ verdict, size }: { verdict: Verdict; size: number }) {
  return (
    useIsVerdictVisible(verdict) && (
      <Animated.View entering={BounceIn}>
        <VerdictMark verdict={verdict} size={size} />
      </Animated.View>
    )
  );
}

// In a browser, Reanimated would set up the animation on the thread that paints the feedback.
const VerdictIcon = Platform.OS === 'web' ? VerdictMark : BouncingVerdictMark;

function VerdictRow({ feedback }: { feedback: Feedback }) {
  const { t } = useTranslation();
  const isLowWindow = useIsLowWindow();
  const hasRoomForGuide = useWidthClass() !== 'narrow' && !isLowWindow;
  const { step, verdict, points, correction } = feedback;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="flex-row items-center">
        {hasRoomForGuide && <Sunbird pose={correction ? 'encouraging' : 'celebrating'} size={44} />}
        <VerdictIcon verdict={verdict} size={28} />
      </View>
      <Text
        variant="heading"
        color={correction ? 'danger-text' : 'success-text'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        className="grow basis-20"
      >
        {t(getFeedbackTitleKey(feedback))}
      </Text>
      {verdict === 'correct' && (
        <Text
          variant="label"
          color="gold-text"
          className="rounded-full border border-gold-border bg-gold-background px-3"
        >
          {`+${t('common.number', { value: points })}`}
        </Text>
      )}
      {correction && (
        <CorrectionAudioButton correction={correction} mistakeClip={findMistakeClip(feedback)} />
      )}
      {correction && step.payload.sourceSentence && <ListenAgain question={step} />}
    </View>
  );
}

export const FeedbackMessage = memo(function FeedbackMessage({
  verdict,
  feedback,
}: {
  verdict: Verdict;
  feedback: Feedback | undefined;
}) {
  const hasPicture = feedback?.correction?.stage === 'solution' && feedback.step.payload.solutionPicture;
  const maxHeight = useMaxFeedbackHeight(feedback?.step.payload.type, Boolean(hasPicture));
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(
    () => runAfterPaint(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false })),
    [feedback],
  );
  return (
    <View className={clsx('rounded-t-2xl pt-2', VERDICT_BACKGROUND_CLASSES[verdict])}>
      <Column>
        <ScrollView
          // The numeric field keeps focus, and by default the first tap would only blur it.
          keyboardShouldPersistTaps="always"
          ref={scrollViewRef}
          tabIndex={0}
          persistentScrollbar
          style={{ maxHeight }}
        >
          {feedback && <VerdictRow feedback={feedback} />}
          {verdict === 'incorrect' && <CorrectionDetails {...feedback} />}
        </ScrollView>
      </Column>
    </View>
  );
});
