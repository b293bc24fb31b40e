import type { StepAnswer } from '../api/attempts';
import type { ProgressSnapshot } from '../api/progress';

export const FIRST_TRY_POINTS = 10;
const LATER_TRY_POINTS = 5;
const INITIAL_MASTERY = 0.5;
export const MASTERED_THRESHOLD = 0.8;
export const PASS_THRESHOLD = 0.6;
/** A skill below this value needs support; an open recommendation closes at it. */
const SUPPORT_THRESHOLD = 0.5;
const RECOMMENDATION_THRESHOLD = 0.4;
const STRENGTH_COUNT = 3;
const MAX_NEED_COUNT = 20;

export type StepTry = Pick<StepAnswer, 'stepId' | 'isCorrect'>;

/** The outcome of the tries of one step in one attempt. */
export type StepOutcome = 'unanswered' | 'incorrect' | 'correct';

export function getStepOutcome(answers: readonly StepTry[], stepId: string): StepOutcome {
  const tries = answers.filter((answer) => answer.stepId === stepId);
  if (tries.length === 0) return 'unanswered';
  return tries.some(({ isCorrect }) => isCorrect) ? 'correct' : 'incorrect';
}

/** A repeat has the step and the correctness of an earlier try, so it affects no result. */
export function isRepeatedTry(earlierTries: readonly StepTry[], { stepId, isCorrect }: StepTry): boolean {
  return earlierTries.some((earlier) => earlier.stepId === stepId && earlier.isCorrect === isCorrect);
}

/** A step earns points once per attempt. */
export function computePoints(previousOutcome: StepOutcome, isCorrect: boolean): number {
  if (!isCorrect || previousOutcome === 'correct') return 0;
  return previousOutcome === 'unanswered' ? FIRST_TRY_POINTS : LATER_TRY_POINTS;
}

export interface SkillState {
  /** Undefined before the skill's first answer. */
  value: number | undefined;
  hasOpenRecommendation: boolean;
}

/** Applies the first try of a step to its skill. Later tries do not move mastery. */
export function applyFirstTry(skill: SkillState, isCorrect: boolean): SkillState & { value: number } {
  const value = 0.7 * (skill.value ?? INITIAL_MASTERY) + (isCorrect ? 0.3 : 0);
  const threshold = skill.hasOpenRecommendation ? SUPPORT_THRESHOLD : RECOMMENDATION_THRESHOLD;
  return { value, hasOpenRecommendation: value < threshold };
}

/** A lesson without questions scores 1. */
export function computeScore(correctCount: number, questionCount: number): number {
  return questionCount === 0 ? 1 : Math.min(1, correctCount / questionCount);
}

export function areSkillsPassed(skillIds: readonly string[], mastery: ProgressSnapshot['mastery']): boolean {
  return skillIds.every((skillId) => (mastery[skillId] ?? 0) >= PASS_THRESHOLD);
}

/**
 * Returns the strongest skills and, weakest first, those that need support. No skill is in both, and one
 * in `blockingSkillIds`, which keep a lesson locked, is no strength.
 */
export function classifySkills<Skill extends { skillId: string; value: number }>(
  skills: readonly Skill[],
  blockingSkillIds: readonly string[] = [],
) {
  const descendingSkills = [...skills].sort((left, right) => right.value - left.value);
  return {
    strengths: descendingSkills
      .filter(({ skillId, value }) => value >= SUPPORT_THRESHOLD && !blockingSkillIds.includes(skillId))
      .slice(0, STRENGTH_COUNT),
    needs: descendingSkills
      .filter(({ value }) => value < SUPPORT_THRESHOLD)
      .reverse()
      .slice(0, MAX_NEED_COUNT),
  };
}
