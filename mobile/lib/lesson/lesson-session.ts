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
import { createFeedback, type Feedback, type Verdict } from './feedback';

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

/** A graded try that has not been recorded. */
interface PreparedTry {
  /** Identifies the step and the answer. */
  key: string;
  previousTries: StepAnswer[];
  stepAnswer: StepAnswer;
  feedback: Feedback | undefined;
}

export interface SessionState {
  stepIndex: number;
  furthestIndex: number;
  stepStates: StepState[];
  preparedTry?: PreparedTry;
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

/** A prepared try is outdated once its step has another try or is no longer displayed. */
function selectPreparedTry({ preparedTry, stepStates, stepIndex }: SessionState): PreparedTry | undefined {
  return preparedTry?.previousTries === stepStates[stepIndex]?.tries ? preparedTry : undefined;
}

/** The displayed step's feedback if it has `verdict`, else the prepared feedback if that has. */
export function selectFeedback(state: SessionState, verdict: Verdict): Feedback | undefined {
  const candidates = [state.stepStates[state.stepIndex]?.feedback, selectPreparedTry(state)?.feedback];
  return candidates.find((feedback) => feedback?.verdict === verdict);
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

  function prepareTry(
    stepIndex: number,
    answer: Answer,
  ): { preparedTry?: PreparedTry; invalidReason?: InvalidReason } {
    const step = steps[stepIndex];
    const previousTries = getEditableState(stepIndex)?.tries;
    if (step?.kind !== 'question' || !previousTries) return {};
    const key = JSON.stringify([step.id, answer]);
    const preparedTry = selectPreparedTry(store.getState());
    if (preparedTry?.key === key) return { preparedTry };

    const grade = gradeAnswer(step.payload, answer);
    if (grade.status === 'invalid') return { invalidReason: grade.reason };
    const stepAnswer = {
      id: createId(),
      stepId: step.id,
      answer,
      isCorrect: grade.status === 'correct',
      answeredAt: new Date().toISOString(),
    };
    const feedback = createFeedback(step, stepIndex, [...previousTries, stepAnswer]);
    return { preparedTry: { key, previousTries, stepAnswer, feedback } };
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

    /** Grades `answer` while the finger is still down, so its feedback can render early. It records nothing. */
    prepareAnswer(stepIndex: number, answer: Answer): void {
      const { preparedTry } = prepareTry(stepIndex, answer);
      if (preparedTry) store.setState({ preparedTry });
    },

    submitAnswer(stepIndex: number, answer: Answer): void {
      const { preparedTry, invalidReason } = prepareTry(stepIndex, answer);
      if (invalidReason) updateStep(stepIndex, { invalidReason });
      if (!preparedTry) return;

      const { key, previousTries, feedback } = preparedTry;
      const timeMs = getForegroundMs();
      if (key === lastSubmission.key && timeMs - lastSubmission.timeMs < DOUBLE_TAP_INTERVAL_MS) return;
      lastSubmission = { key, timeMs };

      const stepAnswer = { ...preparedTry.stepAnswer, answeredAt: new Date().toISOString() };
      const skill = lesson.skills.find(({ id }) => id === steps[stepIndex]?.skillId);
      recorder.recordAnswer(childId, {
        type: 'answer',
        attemptId: attempt.id,
        answer: stepAnswer,
        skill: skill ? { id: skill.id, prerequisiteLessonId: skill.prerequisiteLessonId } : null,
      });
      updateStep(stepIndex, {
        isCompleted: stepAnswer.isCorrect,
        tries: [...previousTries, stepAnswer],
        feedback,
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
