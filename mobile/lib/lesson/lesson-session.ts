import {
  computeAttemptResult,
  createSeededRandom,
  findFollowUp,
  isQuestionCompleted,
  resumeAttempt,
  type Answer,
  type AttemptResult,
  type InvalidReason,
  type LessonDetail,
  type Step,
  type UnfinishedAttempt,
} from '@sunbula/core';
import { createStore } from 'zustand/vanilla';
import type { LessonBundle } from '../offline/bundle';
import { createAttemptRecorder, type AttemptRecorderOptions } from './attempt-recorder';
import { createFeedback, gradeInput } from './feedback';
import {
  getShuffleSeed,
  insertStep,
  restoreSessionState,
  selectLastReachableIndex,
  selectPreparedTry,
  type PreparedTry,
  type SessionState,
  type StepState,
} from './session-state';

/** The same answer again within this interval is a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 600;

interface SessionOptions extends AttemptRecorderOptions {
  /** Must hold the lesson of `attempt` and at least one of its steps. */
  bundles: LessonBundle[];
  createId(): string;
}

/** Plays the step list of one attempt of any kind. Every result is recorded before the state changes. */
export function createLessonSession(options: SessionOptions) {
  const { childId, attempt, bundles, recorder, createId, getForegroundMs } = options;
  const { recordPosition, recordAnswer, hasUnrecordedMinutes, adoptMinutes } = createAttemptRecorder(
    options,
    getLesson,
  );
  const store = createStore(() => restoreState(attempt));
  /** Includes the answers to steps that an editor has since archived. */
  let answers = attempt.answers;
  let lastSubmission = { key: '', timeMs: 0 };

  function getLesson({ lessonId }: { lessonId: string }): LessonDetail {
    const bundle = bundles.find(({ lesson }) => lesson.id === lessonId);
    if (!bundle) throw new RangeError(`bundles has no lesson ${lessonId}`);
    return bundle.lesson;
  }

  function restoreState(storedAttempt: UnfinishedAttempt): SessionState {
    const position = resumeAttempt(storedAttempt, bundles);
    if (!position) throw new RangeError(`bundles has no step of attempt ${storedAttempt.id}`);
    return restoreSessionState(position, storedAttempt.answers);
  }

  function saveAttempt(): void {
    const { result, steps, furthestIndex } = store.getState();
    if (!result) recordPosition(steps, furthestIndex);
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
    return stepIndex === state.stepIndex && !state.result && !stepState?.isCompleted ? stepState : undefined;
  }

  function prepareTry(
    stepIndex: number,
    answer: Answer,
  ): { preparedTry?: PreparedTry; invalidReason?: InvalidReason } {
    const step = store.getState().steps[stepIndex];
    const previousTries = getEditableState(stepIndex)?.tries;
    if (step?.kind !== 'question' || !previousTries) return {};
    const key = JSON.stringify([step.id, answer]);
    const preparedTry = selectPreparedTry(store.getState());
    if (preparedTry?.key === key) return { preparedTry };

    const gradedInput = gradeInput(step.payload, answer);
    if (gradedInput.grade.status === 'invalid') return { invalidReason: gradedInput.grade.reason };
    const stepAnswer = {
      id: createId(),
      stepId: step.id,
      answer,
      isCorrect: gradedInput.grade.status === 'correct',
      answeredAt: new Date().toISOString(),
    };
    const feedback = createFeedback(step, stepIndex, [...previousTries, stepAnswer], gradedInput);
    return { preparedTry: { key, previousTries, stepAnswer, feedback } };
  }

  function insertFollowUp(): void {
    const { steps, stepIndex } = store.getState();
    const followUp = findFollowUp(
      { kind: attempt.kind, steps, stepIndex, tries: answers },
      bundles,
      recorder.getProgress(childId),
      createSeededRandom(attempt.id),
    );
    if (!followUp) return;
    store.setState((state) => insertStep(state, stepIndex + 1, followUp));
    saveAttempt();
  }

  function goToStep(stepIndex: number): void {
    const state = store.getState();
    if (state.result || stepIndex < 0 || stepIndex > selectLastReachableIndex(state)) return;
    if (stepIndex > state.furthestIndex) recordPosition(state.steps, stepIndex);
    store.setState({ stepIndex, furthestIndex: Math.max(stepIndex, state.furthestIndex) });
  }

  function adoptResult(storedResult: AttemptResult): void {
    const { result } = store.getState();
    if (storedResult.score !== result?.score || storedResult.points !== result.points)
      store.setState({ result: storedResult, isResultReplaced: true });
  }

  function adoptAttempt(storedAttempt: UnfinishedAttempt): void {
    const { result, steps, furthestIndex } = store.getState();
    const position = resumeAttempt(storedAttempt, bundles);
    if (result || !position) return;
    adoptMinutes(storedAttempt.minutes);
    const isAhead = position.stepIndex > furthestIndex || position.steps.length > steps.length;
    if (!isAhead && storedAttempt.answers.length <= answers.length) return;
    answers = storedAttempt.answers;
    store.setState(restoreSessionState(position, answers));
  }

  return {
    attemptId: attempt.id,
    childId,
    /** In practice and tests, the last lesson covered. A step's own lesson comes from `getLesson`. */
    lesson: getLesson(attempt),
    getLesson,
    store,
    goToStep,
    getShuffleSeed: (step: Step) => getShuffleSeed(attempt.id, step),
    openAttempt: saveAttempt,

    saveMinutes(): void {
      if (hasUnrecordedMinutes()) saveAttempt();
    },

    /** Takes over what another device has added to the attempt. Call it after the progress is fetched. */
    adoptProgress(): void {
      const { completedAttempts, unfinishedAttempts } = recorder.getProgress(childId);
      const storedResult = completedAttempts.find(({ id }) => id === attempt.id);
      const storedAttempt = unfinishedAttempts.find(({ id }) => id === attempt.id);
      if (storedResult) adoptResult(storedResult);
      else if (storedAttempt) adoptAttempt(storedAttempt);
    },

    /** Completes a step that is not a question. */
    completeStep(stepIndex: number): void {
      const { steps, furthestIndex } = store.getState();
      if (stepIndex === furthestIndex && steps[stepIndex]?.kind !== 'question')
        updateStep(stepIndex, { isCompleted: true });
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
      const step = store.getState().steps[stepIndex];
      const { preparedTry, invalidReason } = prepareTry(stepIndex, answer);
      if (invalidReason) updateStep(stepIndex, { invalidReason });
      if (!preparedTry || step?.kind !== 'question') return;

      const { key, previousTries, feedback } = preparedTry;
      const timeMs = getForegroundMs();
      if (key === lastSubmission.key && timeMs - lastSubmission.timeMs < DOUBLE_TAP_INTERVAL_MS) return;
      lastSubmission = { key, timeMs };

      const stepAnswer = { ...preparedTry.stepAnswer, answeredAt: new Date().toISOString() };
      recordAnswer(step, stepAnswer);
      answers = [...answers, stepAnswer];
      const tries = [...previousTries, stepAnswer];
      updateStep(stepIndex, {
        isCompleted: isQuestionCompleted(step.payload, tries),
        tries,
        feedback,
        draft: answer,
        isDraftEdited: false,
        invalidReason: undefined,
      });
      if (stepAnswer.isCorrect) insertFollowUp();
    },

    /** Moves past a completed step; past the last one it completes the attempt. */
    goToNextStep(): void {
      const { steps, stepIndex, stepStates, result } = store.getState();
      if (result || !stepStates[stepIndex]?.isCompleted) return;
      if (stepIndex < steps.length - 1) return goToStep(stepIndex + 1);
      recordPosition(steps, stepIndex, 'completed');
      const questionIds = steps.filter(({ kind }) => kind === 'question').map(({ id }) => id);
      store.setState({ result: computeAttemptResult(questionIds, answers) });
    },
  };
}

export type LessonSession = ReturnType<typeof createLessonSession>;
