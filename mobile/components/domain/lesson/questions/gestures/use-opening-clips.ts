import type { StepOf } from '@sunbula/core';
import { usePlayClips } from '@/lib/audio/hooks';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { useLessonSession } from '@/lib/lesson/hooks';
import { findQuestionClip } from '../question-clips';
import { getGesture, getQuestionView } from '../registry';

/** Returns a function that plays what follows the prompt: a gesture on its first use, then a dictation. */
export function useOpeningClips(
  { payload: question, narrationAudio }: StepOf<'question'>,
  stepIndex: number,
) {
  const { store } = useLessonSession();
  const playClips = usePlayClips();
  return useStableCallback(() => {
    const gesture = getGesture(question);
    const isFirstUse =
      store
        .getState()
        .steps.findIndex((step) => step.kind === 'question' && getGesture(step.payload) === gesture) ===
      stepIndex;
    void playClips(
      gesture && narrationAudio && isFirstUse ? findQuestionClip(gesture) : undefined,
      getQuestionView(question.type).getOpeningClip?.(question),
    );
  });
}
