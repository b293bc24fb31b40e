import { isLongCalculation, type Step } from '@sunbula/core';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useDebouncedCallback } from '@/lib/hooks/use-debounced-callback';
import type { Verdict } from './feedback';
import { DOUBLE_TAP_INTERVAL_MS, type LessonSession } from './lesson-session';
import { selectDisplayedStep, selectStepState, type SessionState, type StepState } from './session-state';

export const LessonSessionContext = createContext<LessonSession | null>(null);

export function useLessonSession(): LessonSession {
  const session = useContext(LessonSessionContext);
  if (!session) throw new Error('useLessonSession requires a LessonSessionContext provider');
  return session;
}

export function useSessionState<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useLessonSession().store, selector);
}

export function useStepState(stepIndex: number): StepState {
  return useSessionState((state) => selectStepState(state, stepIndex));
}

/** The attempt's list, which a follow-up question lengthens. */
export function useSessionSteps(): Step[] {
  return useSessionState(({ steps }) => steps);
}

export function useDisplayedStep<Selection>(
  selector: (step: Step, state: StepState) => Selection,
): Selection {
  return useSessionState((state) =>
    selector(selectDisplayedStep(state), selectStepState(state, state.stepIndex)),
  );
}

/**
 * The prompt about an invalid input replaces the feedback. A long product or quotient needs the whole
 * height, so its feedback closes when the pupil starts to correct it.
 */
export function selectVisibleVerdict(
  step: Step,
  { feedback, invalidReason, isDraftEdited }: StepState,
): Verdict | undefined {
  const isClosed =
    isDraftEdited &&
    step.kind === 'question' &&
    step.payload.type === 'columnArithmetic' &&
    isLongCalculation(step.payload);
  return invalidReason || isClosed ? undefined : feedback?.verdict;
}

export function useIsVerdictVisible(verdict: Verdict): boolean {
  return useDisplayedStep((step, state) => selectVisibleVerdict(step, state) === verdict);
}

/** For a step that completes without the pupil's input: the second tap of a double tap on Next would skip it. */
export function useDelayedCompletion(stepIndex: number): () => void {
  const { completeStep } = useLessonSession();
  return useDebouncedCallback(() => completeStep(stepIndex), DOUBLE_TAP_INTERVAL_MS);
}

/** Whether the step is the displayed one. The pager also mounts its neighbours. */
export function useIsStepActive(stepIndex: number): boolean {
  return useSessionState((state) => state.stepIndex === stepIndex);
}
