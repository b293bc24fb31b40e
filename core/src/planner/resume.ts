import type { UnfinishedAttempt } from '../api/progress';
import { findPositionIndex, type AttemptPosition } from '../progress/attempt-merge';
import type { Step } from '../steps/step';
import type { LessonContent } from './pool';

/**
 * Returns the listed steps that `contents` still have, and the index of the current step or, if an editor
 * removed it, of the next remaining one. Returns undefined if no step is left: the attempt restarts.
 */
export function resumeAttempt(
  attempt: AttemptPosition & Pick<UnfinishedAttempt, 'lessonId'>,
  contents: readonly LessonContent[],
): { steps: Step[]; stepIndex: number } | undefined {
  const stepsById = new Map(
    contents.flatMap(({ steps, questions }) => [...steps, ...questions]).map((step) => [step.id, step]),
  );
  const sequence = contents.find(({ lesson }) => lesson.id === attempt.lessonId)?.steps ?? [];
  const stepIds = attempt.stepIds ?? sequence.map(({ id }) => id);
  const steps = stepIds.flatMap((id) => stepsById.get(id) ?? []);
  if (steps.length === 0) return undefined;
  const earlierIds = stepIds.slice(0, findPositionIndex(stepIds, attempt));
  return {
    steps,
    stepIndex: Math.min(steps.length - 1, earlierIds.filter((id) => stepsById.has(id)).length),
  };
}
