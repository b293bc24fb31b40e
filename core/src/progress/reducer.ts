import type { ProgressSnapshot, UnfinishedAttempt } from '../api/progress';
import {
  MAX_COMPLETED_ATTEMPT_COUNT,
  mergeAttemptPosition,
  orderUnfinishedAttempts,
  supersedesAttempt,
} from './attempt-merge';
import { computeAttemptResult } from './attempt-result';
import type { AnswerEvent, AttemptEvent, ClassPositionEvent, ProgressEvent } from './events';
import { applyCompletion, applyGradedAnswer, unlockLessons } from './learning';
import { getStepOutcome, MASTERED_THRESHOLD } from './rules';

export const EMPTY_PROGRESS: ProgressSnapshot = {
  points: 0,
  mastery: {},
  masteredSkillIds: [],
  lastAnswerDates: {},
  questionHistory: {},
  activeDates: [],
  classPositions: {},
  passedLessonIds: [],
  unpassedLessons: [],
  unlockedLessonIds: [],
  recommendations: [],
  unfinishedAttempts: [],
  completedAttempts: [],
};

/** Adds the fields that a snapshot stored by version 1 lacks. A current snapshot keeps its values. */
export function upgradeProgress(stored: Partial<ProgressSnapshot>): ProgressSnapshot {
  const progress = { ...EMPTY_PROGRESS, ...stored };
  if (stored.unlockedLessonIds) return progress;
  const startedLessons = [...progress.unpassedLessons, ...progress.unfinishedAttempts];
  return {
    ...progress,
    masteredSkillIds: Object.entries(progress.mastery).flatMap(([id, value]) =>
      value >= MASTERED_THRESHOLD ? id : [],
    ),
    unlockedLessonIds: [...new Set(startedLessons.map(({ lessonId }) => lessonId))],
    unfinishedAttempts: orderUnfinishedAttempts(
      progress.unfinishedAttempts.map((attempt) => ({
        ...attempt,
        kind: 'lesson',
        lessonIds: [attempt.lessonId],
      })),
    ),
  };
}

/** Lists the other unfinished attempts that `attempt` does not supersede. */
function listRemainingAttempts(progress: ProgressSnapshot, attempt: UnfinishedAttempt): UnfinishedAttempt[] {
  const toRival = ({ kind, lessonId, answers }: UnfinishedAttempt) => ({
    kind,
    lessonId,
    hasAnswers: answers.length > 0,
  });
  return progress.unfinishedAttempts.filter(
    (other) => other.id !== attempt.id && !supersedesAttempt(toRival(attempt), toRival(other)),
  );
}

function storeUnfinishedAttempt(progress: ProgressSnapshot, attempt: UnfinishedAttempt): ProgressSnapshot {
  const unfinishedAttempts = orderUnfinishedAttempts([attempt, ...listRemainingAttempts(progress, attempt)]);
  return { ...progress, unfinishedAttempts };
}

function applyAttempt(previous: ProgressSnapshot, event: AttemptEvent): ProgressSnapshot {
  const { attemptId: id, attempt: request, skillIds, questionIds = [] } = event;
  if (previous.completedAttempts.some((completed) => completed.id === id)) return previous;

  const stored = previous.unfinishedAttempts.find((unfinished) => unfinished.id === id);
  const { lessonId } = request;
  const kind = stored?.kind ?? request.kind ?? 'lesson';
  const lessonIds = [...new Set([...(event.lessonIds ?? [lessonId]), ...(stored?.lessonIds ?? [])])];
  const identity = { id, kind, lessonId, lessonIds };
  const attempt: UnfinishedAttempt = {
    ...identity,
    ...mergeAttemptPosition(stored, request),
    minutes: Math.max(request.minutes, stored?.minutes ?? 0),
    startedAt: stored?.startedAt ?? request.startedAt,
    answers: stored?.answers ?? [],
  };
  const progress = kind === 'lesson' ? unlockLessons(previous, [lessonId]) : previous;
  if (request.status === 'inProgress') return storeUnfinishedAttempt(progress, attempt);

  const finishedAt = request.finishedAt ?? request.updatedAt ?? request.startedAt;
  const completedAttempt = { ...identity, ...computeAttemptResult(questionIds, attempt.answers), finishedAt };
  return {
    ...applyCompletion(progress, { kind, lessonId, skillIds, finishedAt }),
    unfinishedAttempts: listRemainingAttempts(progress, attempt),
    completedAttempts: [completedAttempt, ...progress.completedAttempts].slice(
      0,
      MAX_COMPLETED_ATTEMPT_COUNT,
    ),
  };
}

function appendIfMissing(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids : [...ids, id];
}

function applyAnswer(progress: ProgressSnapshot, event: AnswerEvent): ProgressSnapshot {
  const attempt = progress.unfinishedAttempts.find(({ id }) => id === event.attemptId);
  if (!attempt || attempt.answers.some(({ id }) => id === event.answer.id)) return progress;

  const { skill, lessonId = attempt.lessonId } = event;
  const { revision, ...answer } = event.answer;
  const previousOutcome = getStepOutcome(attempt.answers, answer.stepId);
  return storeUnfinishedAttempt(applyGradedAnswer(progress, { answer, skill, lessonId }, previousOutcome), {
    ...attempt,
    stepIds: attempt.stepIds && appendIfMissing(attempt.stepIds, answer.stepId),
    lessonIds: appendIfMissing(attempt.lessonIds, lessonId),
    answers: [...attempt.answers, answer],
  });
}

function applyClassPosition(
  progress: ProgressSnapshot,
  { subjectId, lessonId }: ClassPositionEvent,
): ProgressSnapshot {
  const { [subjectId]: _replaced, ...otherPositions } = progress.classPositions;
  return {
    ...progress,
    classPositions: lessonId ? { ...otherPositions, [subjectId]: lessonId } : otherPositions,
  };
}

/** Returns the snapshot that the server will hold once it has stored `event`. */
export function reduceProgress(progress: ProgressSnapshot, event: ProgressEvent): ProgressSnapshot {
  switch (event.type) {
    case 'attempt':
      return applyAttempt(progress, event);
    case 'answer':
      return applyAnswer(progress, event);
    case 'classPosition':
      return applyClassPosition(progress, event);
  }
}
