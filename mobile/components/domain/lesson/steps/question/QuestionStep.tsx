import { findSourceText, type Answer } from '@sunbula/core';
import { useCallback, useDeferredValue, useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useDebouncedCallback } from '@/lib/hooks/use-debounced-callback';
import { useLessonSession, useStepState } from '@/lib/lesson/hooks';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/lesson/lesson-session';
import { TOUCH_TARGET_SIZE } from '@/lib/theme';
import { ReopenTextButton } from '../../../listening/ReopenTextButton';
import { PromptCard } from '../../content/PromptCard';
import { createInitialDraft, getQuestionView, renderQuestionInput } from '../../questions/registry';
import type { StepViewProps } from '../step-view';
import { StepScrollView } from '../StepScrollView';

/** The button that reopens a listening text, with the gap above it. */
const TEXT_BUTTON_HEIGHT = TOUCH_TARGET_SIZE + 12;
const NO_ITEM_IDS: string[] = [];

function AnswerArea({ step, stepIndex }: StepViewProps<'question'>) {
  const session = useLessonSession();
  const { draft, isDraftEdited, ...state } = useStepState(stepIndex);
  // The marks on the answer follow the feedback panel by one frame, so that they do not delay it.
  const feedback = useDeferredValue(state.feedback);
  const isDraftGraded = feedback === state.feedback && feedback?.answer !== undefined && !isDraftEdited;
  const question = step.payload;
  const seed = session.getShuffleSeed(step);
  const initialDraft = useMemo(() => createInitialDraft(question, seed), [question, seed]);

  return renderQuestionInput(question.type, {
    question,
    stepIndex,
    seed,
    draft: draft ?? initialDraft,
    verdict: isDraftGraded ? feedback.verdict : undefined,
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
}

export function QuestionStep({ step, stepIndex }: StepViewProps<'question'>) {
  const { store, steps } = useLessonSession();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentHeightRef = useRef(0);
  const { prompt, image, caption } = step.payload;
  const sourceText = findSourceText(steps, step);

  // The feedback panel takes height from the step; the marked answer must stay in view.
  function revealAnswer(viewportHeight: number) {
    if (!store.getState().stepStates[stepIndex]?.tries.length) return;
    const answerBottom = contentHeightRef.current - (sourceText ? TEXT_BUTTON_HEIGHT : 0);
    scrollViewRef.current?.scrollTo({ y: Math.max(0, answerBottom - viewportHeight), animated: false });
  }
  // Where a tap submits, scrolling at once would move another option under the second tap of a double tap.
  const revealAnswerLater = useDebouncedCallback(revealAnswer, DOUBLE_TAP_INTERVAL_MS);
  const handleResize = getQuestionView(step.payload.type).hasCheckButton ? revealAnswer : revealAnswerLater;

  return (
    <StepScrollView
      ref={scrollViewRef}
      optionalHeight={sourceText && !step.payload.sourceSentence ? TEXT_BUTTON_HEIGHT : 0}
      onLayout={({ nativeEvent }) => handleResize(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => (contentHeightRef.current = height)}
    >
      <PromptCard
        stepIndex={stepIndex}
        text={prompt}
        audio={step.narrationAudio}
        image={image}
        caption={caption}
      />
      <AnswerArea step={step} stepIndex={stepIndex} />
      {sourceText && <ReopenTextButton source={sourceText} stepIndex={stepIndex} />}
    </StepScrollView>
  );
}
