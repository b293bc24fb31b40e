import type { StepAnswer } from '../api/attempts';
import type { UnfinishedAttempt } from '../api/progress';
import type { Step, StepOf } from '../steps/step';
import { computePoints, computeScore, getStepOutcome } from './rules';

export interface AttemptSummary {
  correct: number;
  total: number;
  score: number;
  points: number;
  /** The questions whose first try was incorrect, each with that try. */
  missedQuestions: { step: StepOf<'question'>; firstTry: StepAnswer }[];
}

export function summarizeAttempt(steps: readonly Step[], answers: readonly StepAnswer[]): AttemptSummary {
  const questions = steps.filter((step) => step.kind === 'question');
  const firstTries = questions.flatMap((step) => {
    const firstTry = answers.find(({ stepId }) => stepId === step.id);
    return firstTry ? [{ step, firstTry }] : [];
  });
  const missedQuestions = firstTries.filter(({ firstTry }) => !firstTry.isCorrect);
  const correctCount = firstTries.length - missedQuestions.length;
  const points = answers.reduce(
    (sum, { stepId, isCorrect }, index) =>
      sum + computePoints(getStepOutcome(answers.slice(0, index), stepId), isCorrect),
    0,
  );
  return {
    correct: correctCount,
    total: questions.length,
    score: computeScore(correctCount, questions.length),
    points,
    missedQuestions,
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
