import {
  findResumeIndex,
  gradeAnswer,
  MAX_ATTEMPT_MINUTES,
  summarizeAttempt,
  type Answer,
  type AnswerEvent,
  type AttemptEvent,
  type AttemptSummary,
  type InvalidReason,
  type LessonDetail,
  type Step,
  type StepAnswer,
  type UnfinishedAttempt,
} from '@sunbula/core';
import { createStore } from 'zustand/vanilla';
import { createFeedback, type Feedback } from './feedback';

/** The same answer again within this interval is a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 600;

export interface StepState {
  isCompleted: boolean;
  tries: StepAnswer[];
  feedback?: Feedback;
  /** The answer as currently entered. */
  draft?: Answer;
  /** True once `draft` has been edited since the last try, even back to the same value. */
  isDraftEdited?: boolean;
  invalidReason?: InvalidReason;
}

export interface SessionState {
  stepIndex: number;
  furthestIndex: number;
  stepStates: StepState[];
  /** Set once the attempt is completed. */
  summary?: AttemptSummary;
}

export interface SessionOptions {
  childId: string;
  lesson: LessonDetail;
  steps: Step[];
  unfinishedAttempt: UnfinishedAttempt | undefined;
  recorder: {
    recordAttempt(childId: string, event: AttemptEvent): unknown;
    recordAnswer(childId: string, event: AnswerEvent): unknown;
  };
  createId(): string;
  /** Monotonic time for which the lesson has been in the foreground. */
  getForegroundMs(): number;
}

function restoreState(steps: Step[], attempt: UnfinishedAttempt): SessionState {
  const stepIndex = findResumeIndex(steps, attempt);
  const stepStates = steps.map((step, index) => {
    const tries = attempt.answers.filter(({ stepId }) => stepId === step.id);
    const feedback = step.kind === 'question' ? createFeedback(step, index, tries) : undefined;
    return {
      tries,
      feedback,
      isCompleted: index < stepIndex || tries.some(({ isCorrect }) => isCorrect),
      draft: feedback?.answer,
    };
  });
  return { stepIndex, furthestIndex: stepIndex, stepStates };
}

/** The gate that Next and a forward swipe share. */
export function selectLastReachableIndex({ furthestIndex, stepStates }: SessionState): number {
  return Math.min(stepStates.length - 1, furthestIndex + (stepStates[furthestIndex]?.isCompleted ? 1 : 0));
}

/** The displayed step's feedback, unless a later input was invalid. */
export function selectFeedback({ stepIndex, stepStates }: SessionState): Feedback | undefined {
  const stepState = stepStates[stepIndex];
  return stepState?.invalidReason ? undefined : stepState?.feedback;
}

/** The state of one attempt at a lesson. Every result goes to `recorder` before the state changes. */
export function createLessonSession({
  childId,
  lesson,
  steps,
  unfinishedAttempt,
  recorder,
  createId,
  getForegroundMs,
}: SessionOptions) {
  const attempt = unfinishedAttempt ?? {
    id: createId(),
    lessonId: lesson.id,
    currentStep: 1,
    minutes: 0,
    startedAt: new Date().toISOString(),
    answers: [],
  };
  const store = createStore(() => restoreState(steps, attempt));
  let lastSubmission = { key: '', timeMs: 0 };
  let recordedMinutes = attempt.minutes;

  const getMinutes = () =>
    Math.min(MAX_ATTEMPT_MINUTES, attempt.minutes + Math.round(getForegroundMs() / 60_000));

  function recordAttempt(stepIndex: number, status: 'inProgress' | 'completed' = 'inProgress'): void {
    const isCompleted = status === 'completed';
    recordedMinutes = Math.max(getMinutes(), isCompleted ? 1 : 0);
    recorder.recordAttempt(childId, {
      type: 'attempt',
      attemptId: attempt.id,
      skillIds: lesson.skills.map(({ id }) => id),
      attempt: {
        childId,
        lessonId: lesson.id,
        status,
        currentStep: stepIndex + 1,
        currentStepId: steps[stepIndex]?.id,
        minutes: recordedMinutes,
        startedAt: attempt.startedAt,
        finishedAt: isCompleted ? new Date().toISOString() : undefined,
      },
    });
  }

  function updateStep(stepIndex: number, changes: Partial<StepState>): void {
    store.setState(({ stepStates }) => ({
      stepStates: stepStates.map((state, index) => (index === stepIndex ? { ...state, ...changes } : state)),
    }));
  }

  /** Only the displayed step takes input, and only until it is completed. */
  function getEditableState(stepIndex: number): StepState | undefined {
    const state = store.getState();
    const stepState = state.stepStates[stepIndex];
    return stepIndex === state.stepIndex && !stepState?.isCompleted ? stepState : undefined;
  }

  function goToStep(stepIndex: number): void {
    const state = store.getState();
    if (state.summary || stepIndex < 0 || stepIndex > selectLastReachableIndex(state)) return;
    if (stepIndex > state.furthestIndex) recordAttempt(stepIndex);
    store.setState({ stepIndex, furthestIndex: Math.max(stepIndex, state.furthestIndex) });
  }

  return {
    attemptId: attempt.id,
    childId,
    lesson,
    steps,
    store,
    goToStep,
    getShuffleSeed: (step: Step) => `${attempt.id}:${step.id}`,

    /** Records the attempt, which makes it the one that Continue resumes. */
    openAttempt(): void {
      if (!store.getState().summary) recordAttempt(store.getState().furthestIndex);
    },

    saveMinutes(): void {
      const { summary, furthestIndex } = store.getState();
      if (!summary && getMinutes() !== recordedMinutes) recordAttempt(furthestIndex);
    },

    /** Completes a step that is not a question. */
    completeStep(stepIndex: number): void {
      if (stepIndex === store.getState().furthestIndex) updateStep(stepIndex, { isCompleted: true });
    },

    setDraft(stepIndex: number, draft: Answer): void {
      if (getEditableState(stepIndex))
        updateStep(stepIndex, { draft, isDraftEdited: true, invalidReason: undefined });
    },

    submitAnswer(stepIndex: number, answer: Answer): void {
      const step = steps[stepIndex];
      const stepState = getEditableState(stepIndex);
      if (step?.kind !== 'question' || !stepState) return;

      const grade = gradeAnswer(step.payload, answer);
      if (grade.status === 'invalid') return updateStep(stepIndex, { invalidReason: grade.reason });

      const submission = { key: JSON.stringify([step.id, answer]), timeMs: getForegroundMs() };
      if (
        submission.key === lastSubmission.key &&
        submission.timeMs - lastSubmission.timeMs < DOUBLE_TAP_INTERVAL_MS
      )
        return;
      lastSubmission = submission;

      const isCorrect = grade.status === 'correct';
      const stepAnswer = {
        id: createId(),
        stepId: step.id,
        answer,
        isCorrect,
        answeredAt: new Date().toISOString(),
      };
      const skill = lesson.skills.find(({ id }) => id === step.skillId);
      recorder.recordAnswer(childId, {
        type: 'answer',
        attemptId: attempt.id,
        answer: stepAnswer,
        skill: skill ? { id: skill.id, prerequisiteLessonId: skill.prerequisiteLessonId } : null,
      });
      const tries = [...stepState.tries, stepAnswer];
      updateStep(stepIndex, {
        isCompleted: isCorrect,
        tries,
        feedback: createFeedback(step, stepIndex, tries),
        draft: answer,
        isDraftEdited: false,
        invalidReason: undefined,
      });
    },

    /** Moves past a completed step; past the last one it completes the attempt. */
    goToNextStep(): void {
      const { stepIndex, stepStates, summary } = store.getState();
      if (summary || !stepStates[stepIndex]?.isCompleted) return;
      if (stepIndex < steps.length - 1) return goToStep(stepIndex + 1);
      recordAttempt(stepIndex, 'completed');
      store.setState({
        summary: summarizeAttempt(
          steps,
          stepStates.flatMap(({ tries }) => tries),
        ),
      });
    },
  };
}

export type LessonSession = ReturnType<typeof createLessonSession>;
