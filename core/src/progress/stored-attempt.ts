import type { AttemptKind, AttemptRequest } from '../api/attempts';
import type { AttemptResult } from '../api/progress';
import { toDateKey } from '../calendar/dates';
import { correctTimestamp } from '../calendar/device-time';
import { mergeAttemptPosition } from './attempt-merge';
import { computeAttemptResult } from './attempt-result';
import type { StepTry } from './rules';

/** An attempt as the server keeps it. Its timestamps are in the server's time, in UTC. */
export interface StoredAttempt extends Omit<AttemptRequest, 'sentAt'> {
  id: string;
  kind: AttemptKind;
  stepIds: string[];
  /** False if the attempt came without `stepIds` and was given its lesson's sequence. */
  hasOwnList: boolean;
  updatedAt: string;
}

export function getLaterTimestamp(left: string, right: string): string {
  return Date.parse(left) > Date.parse(right) ? left : right;
}

interface MergeOptions {
  /** The current sequence of the attempt's lesson. */
  sequenceIds: string[];
  canListStep(stepId: string, kind: AttemptKind): boolean;
  now: Date;
}

/** Applies `request` to a new or unfinished attempt. `addedMinutes` belong to `date`. */
export function mergeAttemptRequest(
  stored: StoredAttempt | undefined,
  request: AttemptRequest & { id: string },
  { sequenceIds, canListStep, now }: MergeOptions,
): { attempt: StoredAttempt; addedMinutes: number; date: string } {
  const { id, childId, lessonId, status, sentAt } = request;
  const kind = stored?.kind ?? request.kind ?? 'lesson';
  const position = mergeAttemptPosition(stored, request, (stepId) => canListStep(stepId, kind));
  const minutes = Math.max(request.minutes, stored?.minutes ?? 0);
  const isCompleted = status === 'completed';
  const startedAt = stored?.startedAt ?? correctTimestamp(request.startedAt, sentAt, now);
  const deviceTime = (isCompleted ? request.finishedAt : undefined) ?? request.updatedAt;
  const requestTime = getLaterTimestamp(correctTimestamp(deviceTime, sentAt, now), startedAt);
  const attempt = {
    ...position,
    id,
    childId,
    lessonId,
    kind,
    status,
    stepIds: position.stepIds ?? sequenceIds,
    hasOwnList: stored?.hasOwnList ?? request.stepIds !== undefined,
    minutes,
    startedAt,
    updatedAt: isCompleted ? requestTime : getLaterTimestamp(requestTime, stored?.updatedAt ?? startedAt),
    finishedAt: isCompleted ? requestTime : null,
  };
  return { attempt, addedMinutes: minutes - (stored?.minutes ?? 0), date: toDateKey(requestTime) };
}

/**
 * An attempt that came without a list and answers an archived question was played on an older version of its
 * lesson, so only the questions that it answered count.
 */
export function scoreStoredAttempt(
  { stepIds, hasOwnList }: Pick<StoredAttempt, 'stepIds' | 'hasOwnList'>,
  tries: readonly StepTry[],
  isLiveQuestion: (stepId: string) => boolean,
): AttemptResult {
  const isOlderVersion = !hasOwnList && tries.some(({ stepId }) => !isLiveQuestion(stepId));
  return computeAttemptResult(isOlderVersion ? [] : stepIds.filter(isLiveQuestion), tries);
}
