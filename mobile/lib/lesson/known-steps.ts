import { hasKnownType } from '@sunbula/core';
import { hasUnknownPictureKind } from '@sunbula/core/pictures';
import type { LessonBundle } from '../offline/bundle';

export class UpdateRequiredError extends Error {
  override readonly name = 'UpdateRequiredError';
}

/** Skipping a step of a later release would leave out teaching, or lower the score by an unasked question. */
export function assertKnownSteps({ steps, questions }: LessonBundle): void {
  const unknownStep = [...steps, ...questions].find(
    (step) => !hasKnownType(step) || hasUnknownPictureKind(step.payload),
  );
  if (unknownStep)
    throw new UpdateRequiredError(`Step ${unknownStep.id} has an unknown kind, type or picture kind`);
}
