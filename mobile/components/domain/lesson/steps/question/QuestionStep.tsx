import { findSourceText, type Answer } from '@sunbula/core';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useLessonSession, useSessionSteps, useStepState } from '@/lib/lesson/hooks';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/lesson/lesson-session';
import { isDraftSubmitted } from '@/lib/lesson/session-state';
import { TOUCH_TARGET_SIZE } from '@/lib/theme';
import { ReopenTextButton } from '../listening/ReopenTextButton';
import { PromptCard } from '../../content/PromptCard';
import { GestureDemonstration } from '../../questions/gestures/GestureDemonstration';
import { useOpeningClips } from '../../questions/gestures/use-opening-clips';
import {
  createInitialDraft,
  getPromptPicture,
  getQuestionView,
  renderQuestionInput,
} from '../../questions/registry';
import { KeepInView } from '../KeepInView';
import type { StepViewProps } from '../step-view';
import { StepScrollView } from '../StepScrollView';

/** The button that reopens a listening text, with the gap above it. */
const TEXT_BUTTON_HEIGHT = TOUCH_TARGET_SIZE + 12;
const NO_ITEM_IDS: string[] = [];

function AnswerArea({ step, stepIndex }: StepViewProps<'question'>) {
  const session = useLessonSession();
  const state = useStepState(stepIndex);
  // The marks on the answer follow the feedback panel by one frame, so that they do not delay it.
  const feedback = useDeferredValue(state.feedback);
  const isDraftGraded = feedback === state.feedback && isDraftSubmitted(state);
  const question = step.payload;
  const seed = session.getShuffleSeed(step);
  const initialDraft = useMemo(() => createInitialDraft(question, seed), [question, seed]);

  const input = renderQuestionInput(question.type, {
    question,
    stepIndex,
    seed,
    draft: state.draft ?? initialDraft,
    verdict: isDraftGraded ? feedback?.verdict : undefined,
    lastAnswer: feedback?.answer,
    incorrectItemIds: feedback?.correction?.incorrectItemIds ?? NO_ITEM_IDS,
    isReadOnly: useDeferredValue(state.isCompleted),
    onChange: useCallback((answer: Answer) => session.setDraft(stepIndex, answer), [session, stepIndex]),
    onPrepare: useCallback(
      (answer: Answer) => session.prepareAnswer(stepIndex, answer),
      [session, stepIndex],
    ),
    onSubmit: useCallback((answer: Answer) => session.submitAnswer(stepIndex, answer), [session, stepIndex]),
  });
  return (
    <KeepInView isActive={feedback !== undefined} className="gap-3">
      {input}
    </KeepInView>
  );
}

export function QuestionStep({ step, stepIndex }: StepViewProps<'question'>) {
  const { prompt, caption } = step.payload;
  const playOpeningClips = useOpeningClips(step, stepIndex);
  const sourceText = findSourceText(useSessionSteps(), step);

  return (
    <StepScrollView
      optionalHeight={sourceText && !step.payload.sourceSentence ? TEXT_BUTTON_HEIGHT : 0}
      // Where a tap submits, scrolling at once would move another option under the second tap of a double tap.
      revealDelayMs={getQuestionView(step.payload.type).hasCheckButton ? 0 : DOUBLE_TAP_INTERVAL_MS}
    >
      <PromptCard
        stepIndex={stepIndex}
        text={prompt}
        audio={step.narrationAudio}
        {...getPromptPicture(step.payload)}
        caption={caption}
        onSpoken={playOpeningClips}
      />
      <AnswerArea step={step} stepIndex={stepIndex} />
      <GestureDemonstration step={step} stepIndex={stepIndex} />
      {sourceText && <ReopenTextButton source={sourceText} stepIndex={stepIndex} />}
    </StepScrollView>
  );
}
