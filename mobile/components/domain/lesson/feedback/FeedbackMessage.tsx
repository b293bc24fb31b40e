import IconVolume from '@tabler/icons-react-native/IconVolume';
import clsx from 'clsx';
import { memo, useEffect, useRef } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import Animated, { BounceIn } from 'react-native-reanimated';
import { Column } from '@/components/layout/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getFeedbackTitleKey, type Feedback, type Verdict } from '@/lib/lesson/feedback';
import { useIsVerdictVisible } from '@/lib/lesson/hooks';
import { runAfterPaint } from '@/lib/run-after-paint';
import { ListenAgain } from '../../listening/ListenAgain';
import { CorrectionDetails } from './CorrectionDetails';
import { VerdictMark } from './VerdictMark';

const MAX_HEIGHT_RATIO = 0.38;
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
  const playClips = usePlayClips();
  const { step, verdict, points, correction } = feedback;
  const clips = [correction?.feedbackAudio, correction?.guidanceAudio].filter(Boolean);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <VerdictIcon verdict={verdict} size={32} />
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
      {clips.length > 0 && (
        <IconButton icon={IconVolume} label={t('player.replay')} onPress={() => playClips(...clips)} />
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
  const { height } = useWindowDimensions();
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
          style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        >
          {feedback && <VerdictRow feedback={feedback} />}
          {verdict === 'incorrect' && <CorrectionDetails {...feedback} />}
        </ScrollView>
      </Column>
    </View>
  );
});
