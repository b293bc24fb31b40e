import type { UnfinishedAttempt } from '../api/progress';
import type { Step, StepOf } from '../steps/step';
import { computePoints, computeScore, getStepOutcome, type StepTry } from './rules';

export interface AttemptScore {
  correct: number;
  total: number;
  score: number;
}

export interface AttemptSummary extends AttemptScore {
  points: number;
  /** The questions whose first try was incorrect. */
  missedQuestions: StepOf<'question'>[];
}

function listQuestionsByFirstTry(steps: readonly Step[], tries: readonly StepTry[], isCorrect: boolean) {
  return steps.filter(
    (step): step is StepOf<'question'> =>
      step.kind === 'question' && tries.find(({ stepId }) => stepId === step.id)?.isCorrect === isCorrect,
  );
}

export function scoreAttempt(steps: readonly Step[], tries: readonly StepTry[]): AttemptScore {
  const correct = listQuestionsByFirstTry(steps, tries, true).length;
  const total = steps.filter(({ kind }) => kind === 'question').length;
  return { correct, total, score: computeScore(correct, total) };
}

export function summarizeAttempt(steps: readonly Step[], tries: readonly StepTry[]): AttemptSummary {
  const points = tries.reduce(
    (sum, { stepId, isCorrect }, index) =>
      sum + computePoints(getStepOutcome(tries.slice(0, index), stepId), isCorrect),
    0,
  );
  return {
    ...scoreAttempt(steps, tries),
    points,
    missedQuestions: listQuestionsByFirstTry(steps, tries, false),
  };
}

/** Returns the index of the attempt's own step or, if an edit removed it, of the nearest remaining one. */
export function findResumeIndex(
  steps: readonly Pick<Step, 'id'>[],
  { currentStep, currentStepId }: Pick<UnfinishedAttempt, 'currentStep' | 'currentStepId'>,
): number {
  const index = steps.findIndex(({ id }) => id === currentStepId);
  return index === -1 ? Math.max(0, Math.min(currentStep, steps.length) - 1) : index;
}
