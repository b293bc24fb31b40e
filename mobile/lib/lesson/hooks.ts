import type { Step } from '@sunbula/core';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useDebouncedCallback } from '@/lib/hooks/use-debounced-callback';
import type { Verdict } from './feedback';
import {
  DOUBLE_TAP_INTERVAL_MS,
  type LessonSession,
  type SessionState,
  type StepState,
} from './lesson-session';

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
  const stepState = useSessionState(({ stepStates }) => stepStates[stepIndex]);
  if (!stepState) throw new RangeError(`stepIndex ${stepIndex} is outside the lesson`);
  return stepState;
}

export function useDisplayedStep<Selection>(
  selector: (step: Step, state: StepState) => Selection,
): Selection {
  const { steps, store } = useLessonSession();
  return useStore(store, ({ stepIndex, stepStates }) => {
    const step = steps[stepIndex];
    const stepState = stepStates[stepIndex];
    if (!step || !stepState) throw new RangeError(`stepIndex ${stepIndex} is outside the lesson`);
    return selector(step, stepState);
  });
}

/** The prompt about an invalid input replaces the feedback. */
export function useIsVerdictVisible(verdict: Verdict): boolean {
  return useDisplayedStep(
    (_step, { feedback, invalidReason }) => !invalidReason && feedback?.verdict === verdict,
  );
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
