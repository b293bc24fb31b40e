import { summarizeAttempt, type StepAnswer, type StepOf } from '@sunbula/core';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePlayClips } from '@/lib/audio/hooks';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useTranslation } from '@/lib/hooks/use-translation';
import { describeCorrection, getPhraseVariant, type Correction } from '@/lib/lesson/feedback';
import { runAfterPaint } from '@/lib/run-after-paint';
import { ListenAgain } from '../../listening/ListenAgain';
import { CorrectionDetails } from './CorrectionDetails';
import { VerdictIcon } from './VerdictIcon';

const MAX_HEIGHT_RATIO = 0.38;

function getTitleKey(correction: Correction | undefined, variant: ReturnType<typeof getPhraseVariant>) {
  if (correction?.stage === 'solution') return 'player.solutionTitle';
  return `player.${correction ? 'encouragement' : 'praise'}.variant${variant}` as const;
}

interface FeedbackPanelProps {
  /** Undefined on a step that is not a question. */
  step: StepOf<'question'> | undefined;
  stepIndex: number;
  tries: StepAnswer[];
}

/** The verdict on the last try. It stays mounted and hidden without one, so a tap only changes its text. */
export function FeedbackPanel({ step, stepIndex, tries }: FeedbackPanelProps) {
  const { t } = useTranslation();
  const playClips = usePlayClips();
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const correction = step && describeCorrection(step.payload, tries);
  const verdict = tries.length === 0 ? undefined : correction ? 'incorrect' : 'correct';
  const title = verdict && t(getTitleKey(correction, getPhraseVariant(stepIndex, tries.length)));
  const clips = [correction?.feedbackAudio, correction?.guidanceAudio].filter(Boolean);

  useAnnouncement([title, correction?.feedback, correction?.guidance].filter(Boolean).join('. '));
  useEffect(
    () => runAfterPaint(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false })),
    [tries.length],
  );

  return (
    <ScrollView
      // The numeric field keeps focus, and by default the first tap would only blur it.
      keyboardShouldPersistTaps="always"
      ref={scrollViewRef}
      testID={verdict && `feedback-${verdict}`}
      role="alert"
      tabIndex={0}
      persistentScrollbar
      style={{ maxHeight: height * MAX_HEIGHT_RATIO, display: verdict ? 'flex' : 'none' }}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <VerdictIcon verdict="correct" isVisible={verdict === 'correct'} />
        <VerdictIcon verdict="incorrect" isVisible={verdict === 'incorrect'} />
        <Text
          variant="heading"
          color={correction ? 'danger-text' : 'success-text'}
          className="grow basis-[5rem]"
        >
          {title}
        </Text>
        {step && verdict === 'correct' && (
          <Text
            variant="label"
            color="gold-text"
            className="rounded-full border border-gold-border bg-gold-background px-3"
          >
            {`+${t('common.number', { value: summarizeAttempt([step], tries).points })}`}
          </Text>
        )}
        {clips.length > 0 && (
          <IconButton icon={IconVolume} label={t('player.replay')} onPress={() => playClips(...clips)} />
        )}
        {correction && step.payload.sourceSentence && <ListenAgain question={step} />}
      </View>
      <CorrectionDetails step={correction && step} correction={correction} />
    </ScrollView>
  );
}
