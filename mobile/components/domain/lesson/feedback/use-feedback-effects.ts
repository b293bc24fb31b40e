import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { effectsClips } from '@/assets/audio/effects';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getFeedbackTitleKey, isAnswerUnfinished } from '@/lib/lesson/feedback';
import { useLessonSession } from '@/lib/lesson/hooks';
import { runAfterPaint } from '@/lib/run-after-paint';
import { findMistakeClip } from '../questions/question-clips';

/** Announces each new try and plays its haptic, sound and spoken correction, once it is painted. */
export function useFeedbackEffects(): void {
  const { t } = useTranslation();
  const { store } = useLessonSession();
  const playClips = usePlayClips();

  useEffect(() => {
    let cancelEffects: (() => void) | undefined;
    const unsubscribe = store.subscribe(({ steps, stepIndex, stepStates }, previous) => {
      if (stepIndex !== previous.stepIndex) return cancelEffects?.();
      const step = steps[stepIndex];
      const { feedback, invalidReason } = stepStates[stepIndex] ?? {};
      if (step?.kind !== 'question' || stepStates === previous.stepStates) return;
      // A spoken prompt marks a lesson for pupils who cannot read the interface's messages either.
      const isSpoken = step.narrationAudio !== null;
      if (isSpoken && invalidReason && isAnswerUnfinished(invalidReason))
        void playClips(getPhraseClip('incomplete'));
      if (!feedback || feedback === previous.stepStates[stepIndex]?.feedback) return;

      cancelEffects = runAfterPaint(() => {
        const { verdict, correction, phraseVariant } = feedback;
        const mistakeText = correction?.mistake && t(`questions.mistakes.${correction.mistake}`);
        const sentences = [
          t(getFeedbackTitleKey(feedback)),
          mistakeText,
          correction?.feedback,
          correction?.guidance,
        ];
        AccessibilityInfo.announceForAccessibility(sentences.filter(Boolean).join('. '));
        playHaptic(verdict);
        if (correction)
          return playClips(
            effectsClips.incorrect,
            findMistakeClip(feedback),
            correction.feedbackAudio,
            correction.guidanceAudio,
          );
        const praiseClip = getPhraseClip(`praise${phraseVariant}`);
        return playClips(effectsClips.correct, isSpoken ? praiseClip : undefined);
      });
    });
    return () => {
      unsubscribe();
      cancelEffects?.();
    };
  }, [store, playClips, t]);
}
