import {
  getStepOutcome,
  isQuestionCompleted,
  type Answer,
  type AttemptResult,
  type InvalidReason,
  type Step,
  type StepAnswer,
} from '@sunbula/core';
import { restoreFeedback, type Feedback, type Verdict } from './feedback';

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
export interface PreparedTry {
  /** Identifies the step and the answer. */
  key: string;
  previousTries: StepAnswer[];
  stepAnswer: StepAnswer;
  feedback: Feedback;
}

export interface SessionState {
  /** Grows by follow-up questions, and by the steps that another device lists. */
  steps: Step[];
  /** One per element of `steps`. */
  stepStates: StepState[];
  stepIndex: number;
  furthestIndex: number;
  preparedTry?: PreparedTry;
  /** Set once the attempt is completed. */
  result?: AttemptResult;
  /** True if `result` came from the server and differs from what was played in this session. */
  isResultReplaced?: boolean;
}

type StepPosition = Pick<SessionState, 'steps' | 'stepIndex'>;

/** A merged list can hold an unanswered question before answered ones. It moves behind the current step. */
function deferSkippedQuestions({ steps, stepIndex }: StepPosition, answers: StepAnswer[]): StepPosition {
  const outcomes = steps.map(({ id }) => getStepOutcome(answers, id));
  const endIndex = Math.min(stepIndex, outcomes.lastIndexOf('correct'));
  const skippedSteps = steps.filter(
    ({ kind }, index) => index < endIndex && kind === 'question' && outcomes[index] === 'unanswered',
  );
  const reachedSteps = steps.slice(0, stepIndex + 1).filter((step) => !skippedSteps.includes(step));
  return {
    steps: [...reachedSteps, ...skippedSteps, ...steps.slice(stepIndex + 1)],
    stepIndex: reachedSteps.length - 1,
  };
}

export function restoreSessionState(position: StepPosition, answers: StepAnswer[]): SessionState {
  const { steps, stepIndex } = deferSkippedQuestions(position, answers);
  const stepStates = steps.map((step, index) => {
    const tries = answers.filter(({ stepId }) => stepId === step.id);
    const feedback = step.kind === 'question' ? restoreFeedback(step, index, tries) : undefined;
    return {
      tries,
      feedback,
      isCompleted:
        index < stepIndex || (step.kind === 'question' && isQuestionCompleted(step.payload, tries)),
      draft: feedback?.answer,
    };
  });
  return { steps, stepStates, stepIndex, furthestIndex: stepIndex };
}

export function insertStep({ steps, stepStates }: SessionState, index: number, step: Step) {
  return {
    steps: [...steps.slice(0, index), step, ...steps.slice(index)],
    stepStates: [
      ...stepStates.slice(0, index),
      { isCompleted: false, tries: [] },
      ...stepStates.slice(index),
    ],
  };
}

export function selectDisplayedStep({ steps, stepIndex }: SessionState): Step {
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside steps`);
  return step;
}

export function selectStepState({ stepStates }: SessionState, stepIndex: number): StepState {
  const stepState = stepStates[stepIndex];
  if (!stepState) throw new RangeError(`stepIndex ${stepIndex} is outside stepStates`);
  return stepState;
}

/** True if the step's draft is its last try, unedited. */
export function isDraftSubmitted({ feedback, isDraftEdited }: StepState): boolean {
  return feedback?.answer !== undefined && !isDraftEdited;
}

/** The gate that Next and a forward swipe share. */
export function selectLastReachableIndex({ furthestIndex, stepStates }: SessionState): number {
  return Math.min(stepStates.length - 1, furthestIndex + (stepStates[furthestIndex]?.isCompleted ? 1 : 0));
}

/** A prepared try is outdated once its step has another try or is no longer displayed. */
export function selectPreparedTry({ preparedTry, stepStates, stepIndex }: SessionState) {
  return preparedTry?.previousTries === stepStates[stepIndex]?.tries ? preparedTry : undefined;
}

/** The displayed step's feedback if it has `verdict`, else the prepared feedback if that has. */
export function selectFeedback(state: SessionState, verdict: Verdict): Feedback | undefined {
  const candidates = [state.stepStates[state.stepIndex]?.feedback, selectPreparedTry(state)?.feedback];
  return candidates.find((feedback) => feedback?.verdict === verdict);
}

/** Items keep their order on resume and in the parent's view. */
export function getShuffleSeed(attemptId: string, step: Step): string {
  return `${attemptId}:${step.id}`;
}
