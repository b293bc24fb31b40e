import { MAX_ATTEMPT_STEP_COUNT, type AttemptKind, type AttemptRequest } from '../api/attempts';
import type { Lesson } from '../api/curriculum';

export const MAX_ANSWERED_UNFINISHED_COUNT = 20;
export const MAX_EMPTY_UNFINISHED_COUNT = 10;
export const MAX_COMPLETED_ATTEMPT_COUNT = 20;

export type AttemptPosition = Pick<AttemptRequest, 'stepIds' | 'currentStep' | 'currentStepId'>;

/** A lesson attempt takes the steps of its lesson; practice and tests take those of its subject. */
export function canListLesson(
  kind: AttemptKind,
  attemptLesson: Pick<Lesson, 'id' | 'subjectId'>,
  stepLesson: Pick<Lesson, 'id' | 'subjectId'>,
): boolean {
  return kind === 'lesson'
    ? stepLesson.id === attemptLesson.id
    : stepLesson.subjectId === attemptLesson.subjectId;
}

/** Keeps the order of `updatedIds`. An id that only `storedIds` has follows its predecessor there. */
function mergeStepIds(storedIds: readonly string[], updatedIds: readonly string[]): string[] {
  const mergedIds = [...new Set(updatedIds)];
  let previousIndex = -1;
  for (const id of storedIds) {
    const index = mergedIds.indexOf(id);
    if (index === -1) mergedIds.splice(++previousIndex, 0, id);
    else previousIndex = index;
  }
  return mergedIds.length > MAX_ATTEMPT_STEP_COUNT ? [...storedIds] : mergedIds;
}

/** Returns the index in `stepIds` of the current step of `position`. */
export function findPositionIndex(stepIds: readonly string[], position: AttemptPosition): number {
  const index = stepIds.indexOf(position.currentStepId ?? position.stepIds?.[position.currentStep - 1] ?? '');
  return index === -1 ? position.currentStep - 1 : index;
}

/**
 * Merges the lists by union and keeps the further position. A step of `update` that is not stored yet is
 * left out if `canListStep` rejects it.
 */
export function mergeAttemptPosition(
  stored: AttemptPosition | undefined,
  update: AttemptPosition,
  canListStep: (stepId: string) => boolean = () => true,
): AttemptPosition {
  const storedIds = stored?.stepIds ?? [];
  const mergedIds = update.stepIds ? mergeStepIds(storedIds, update.stepIds) : storedIds;
  const isBehind = stored && findPositionIndex(mergedIds, update) < findPositionIndex(mergedIds, stored);
  const position = isBehind ? stored : update;
  const currentStepId = position.currentStepId ?? null;
  if (!update.stepIds) return { stepIds: stored?.stepIds, currentStep: position.currentStep, currentStepId };

  const isListed = (stepId: string) => canListStep(stepId) || storedIds.includes(stepId);
  const index = findPositionIndex(mergedIds, position);
  const omittedCount = mergedIds.slice(0, index).filter((stepId) => !isListed(stepId)).length;
  return { stepIds: mergedIds.filter(isListed), currentStep: index - omittedCount + 1, currentStepId };
}

export interface AttemptRival {
  kind: AttemptKind;
  lessonId: string;
  hasAnswers: boolean;
}

/** Whether an update of `attempt` ends `other`, another unfinished attempt of the child. */
export function supersedesAttempt(attempt: AttemptRival, other: AttemptRival): boolean {
  return (
    attempt.kind === other.kind &&
    attempt.lessonId === other.lessonId &&
    (attempt.hasAnswers || !other.hasAnswers)
  );
}

/** Orders and bounds `attempts`, which are most recently updated first, so that Continue offers the first. */
export function orderUnfinishedAttempts<Unfinished extends { answers: readonly unknown[] }>(
  attempts: readonly Unfinished[],
): Unfinished[] {
  return [
    ...attempts.filter(({ answers }) => answers.length > 0).slice(0, MAX_ANSWERED_UNFINISHED_COUNT),
    ...attempts.filter(({ answers }) => answers.length === 0).slice(0, MAX_EMPTY_UNFINISHED_COUNT),
  ];
}
