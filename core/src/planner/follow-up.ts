import type { ProgressSnapshot } from '../api/progress';
import type { RandomSource } from '../numbers/random';
import { getStepOutcome, type StepTry } from '../progress/rules';
import type { Step, StepOf } from '../steps/step';
import {
  findBestCandidate,
  haveSameTemplate,
  listCandidates,
  type AttemptPlan,
  type LessonContent,
} from './pool';

export const MAX_FOLLOW_UP_COUNT = 2;

function areSimilar(left: Step | undefined, right: Step | undefined): boolean {
  if (left?.kind !== 'question' || right?.kind !== 'question') return false;
  return haveSameTemplate(left, right) || (left.skillId !== null && left.skillId === right.skillId);
}

interface PlayedList extends Pick<AttemptPlan, 'kind'> {
  steps: readonly Step[];
  /** The index of the question that has just been answered. */
  stepIndex: number;
  /** All tries of the attempt, including that answer. */
  tries: readonly StepTry[];
}

/** Returns the question to insert after `stepIndex`, if any. Call it once, when that question is solved. */
export function findFollowUp(
  { kind, steps, stepIndex, tries }: PlayedList,
  contents: readonly LessonContent[],
  progress: ProgressSnapshot,
  random: RandomSource,
): StepOf<'question'> | undefined {
  const isSolvedAfterMiss = ({ id }: Step) =>
    getStepOutcome(tries, id) === 'correct' && !tries.find(({ stepId }) => stepId === id)?.isCorrect;
  const solved = steps[stepIndex];
  if (kind === 'test' || solved?.kind !== 'question' || !isSolvedAfterMiss(solved)) return undefined;

  // Derived from the list, so that the limit also holds after resuming on another device.
  const earlierSteps = steps.slice(0, stepIndex);
  const followUpCount = earlierSteps.filter(
    (step, index) => isSolvedAfterMiss(step) && areSimilar(step, steps[index + 1]),
  ).length;
  if (followUpCount >= MAX_FOLLOW_UP_COUNT) return undefined;

  const candidates = listCandidates(contents, progress, random).filter(
    ({ question, text }) =>
      areSimilar(solved, question) &&
      !steps.some(({ id }) => id === question.id) &&
      (!text || earlierSteps.some(({ id }) => id === text.id)),
  );
  return findBestCandidate(candidates, ({ question, recency }) => [
    recency > 0,
    !haveSameTemplate(question, solved),
    recency,
    question.payload.type !== solved.payload.type,
  ])?.question;
}
