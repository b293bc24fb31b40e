import type { AttemptResult } from '../api/progress';
import type { Step } from '../steps/step';
import { computePoints, computeScore, type StepOutcome, type StepTry } from './rules';

/** Scores `questionIds`, the listed questions that are not archived, and every other answered question. */
export function computeAttemptResult(
  questionIds: readonly string[],
  tries: readonly StepTry[],
): AttemptResult {
  const outcomes = new Map<string, StepOutcome>();
  const correctStepIds: string[] = [];
  const missedStepIds: string[] = [];
  let points = 0;
  for (const { stepId, isCorrect } of tries) {
    const previousOutcome = outcomes.get(stepId) ?? 'unanswered';
    points += computePoints(previousOutcome, isCorrect);
    if (previousOutcome === 'unanswered') (isCorrect ? correctStepIds : missedStepIds).push(stepId);
    if (previousOutcome !== 'correct') outcomes.set(stepId, isCorrect ? 'correct' : 'incorrect');
  }
  const correct = correctStepIds.length;
  const total = outcomes.size + questionIds.filter((id) => !outcomes.has(id)).length;
  return { correct, total, score: computeScore(correct, total), points, correctStepIds, missedStepIds };
}

export interface SkillResult {
  skillId: string;
  /** The lesson of the skill's first missed question or, without one, of its first question. */
  lessonId: string;
  correct: number;
  total: number;
}

/** Returns the result of each skill that has an answered question in `steps`, weakest first. */
export function computeSkillResults(
  steps: readonly Pick<Step, 'id' | 'lessonId' | 'skillId'>[],
  { correctStepIds, missedStepIds }: Pick<AttemptResult, 'correctStepIds' | 'missedStepIds'>,
): SkillResult[] {
  const resultsBySkillId = new Map<string, SkillResult>();
  for (const stepId of [...missedStepIds, ...correctStepIds]) {
    const step = steps.find(({ id }) => id === stepId);
    if (!step?.skillId) continue;
    const { skillId, lessonId } = step;
    const result = resultsBySkillId.get(skillId) ?? { skillId, lessonId, correct: 0, total: 0 };
    result.total++;
    if (correctStepIds.includes(stepId)) result.correct++;
    resultsBySkillId.set(skillId, result);
  }
  return [...resultsBySkillId.values()].sort(
    (left, right) => left.correct / left.total - right.correct / right.total,
  );
}
