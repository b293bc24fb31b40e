import { canListLesson, mergeAttemptRequest, type Attempt, type AttemptRequest } from '@sunbula/core';
import { findStepLesson, listSequenceIds } from '../catalog/catalog';
import type { TokenContext } from '../context';
import { ApiError, requireFound } from '../http/api-error';
import { findAttemptState, type RequestState } from '../models/attempt-state.model';
import type { AttemptRow } from '../models/attempt.model';
import type { ProgressWrite } from '../models/progress-write.model';
import { describeAttempt, resolveAttempt } from '../progress/attempt-row';
import { buildPartialSnapshot, buildProgressWrite } from '../progress/progress-changes';
import { updateProgress, type UpdateScope } from '../progress/update-progress';

type IdentifiedRequest = AttemptRequest & { id: string };

function applyAttemptRequest(
  scope: UpdateScope<RequestState>,
  request: IdentifiedRequest,
  now: Date,
): { row: AttemptRow; write?: ProgressWrite } {
  const { catalog, state } = scope;
  const { lesson } = requireFound(catalog.lessonsById.get(request.lessonId), 'Lesson');
  const stored = state.attempt ? resolveAttempt(catalog, state.attempt) : undefined;
  if (state.isForeignAttempt) throw new ApiError('notFound', 'Attempt not found');
  if (stored && (stored.childId !== request.childId || stored.lessonId !== request.lessonId))
    throw new ApiError('conflict', 'childId and lessonId of an attempt cannot change');
  if (stored?.status === 'completed') return { row: stored };

  const { attempt, addedMinutes, date } = mergeAttemptRequest(stored, request, {
    sequenceIds: listSequenceIds(catalog, lesson.id),
    canListStep(stepId, kind) {
      const stepLesson = findStepLesson(catalog, stepId);
      return stepLesson !== undefined && canListLesson(kind, lesson, stepLesson);
    },
    now,
  });
  const minutesByDate = { ...stored?.minutesByDate };
  if (addedMinutes > 0) minutesByDate[date] = (minutesByDate[date] ?? 0) + addedMinutes;
  return buildProgressWrite(scope, {
    attempt: { ...attempt, minutesByDate },
    tries: state.tries,
    before: buildPartialSnapshot(scope, lesson.id),
  });
}

export async function saveAttempt(context: TokenContext, request: IdentifiedRequest): Promise<Attempt> {
  const { attempt } = await updateProgress(context, {
    entityName: 'Child',
    readState: (database) => findAttemptState(database, context.tokenHash, request),
    computeOutcome(scope) {
      const { row, write } = applyAttemptRequest(scope, request, context.now);
      return { attempt: describeAttempt(scope.catalog, row), write };
    },
  });
  return attempt;
}
