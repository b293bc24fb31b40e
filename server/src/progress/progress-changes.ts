import {
  applyCompletion,
  EMPTY_PROGRESS,
  listAssessedSkillIds,
  scoreStoredAttempt,
  supersedesAttempt,
  type ProgressSnapshot,
  type StepTry,
  type StoredAttempt,
} from '@sunbula/core';
import { isLiveQuestion, listStepRecords } from '../catalog/catalog';
import { requireFound } from '../http/api-error';
import { MESSAGES } from '../locales/messages';
import type { AttemptRow } from '../models/attempt.model';
import type { ChangedRows, ProgressWrite } from '../models/progress-write.model';
import { listUnlockedSuccessorIds, listUnpassedLessons, resolveRecommendation } from './snapshot';
import type { UpdateScope } from './update-progress';

/** Builds the part of the snapshot that an attempt at `lessonId` can change. Its points start at 0. */
export function buildPartialSnapshot({ catalog, state }: UpdateScope, lessonId: string): ProgressSnapshot {
  const { activeDates, recommendations, passing } = state;
  return {
    ...EMPTY_PROGRESS,
    activeDates,
    mastery: passing?.mastery ?? {},
    passedLessonIds: passing?.passedLessonIds ?? [],
    unpassedLessons: passing ? listUnpassedLessons(catalog, passing) : [],
    recommendations: recommendations.map(
      (stored) =>
        resolveRecommendation(catalog, stored) ?? {
          skillId: stored.skillId,
          lessonId,
          sourceLessonId: lessonId,
        },
    ),
  };
}

function listRecommendationChanges(
  { catalog, language }: UpdateScope,
  before: ProgressSnapshot,
  after: ProgressSnapshot,
) {
  return {
    closedRecommendations: before.recommendations.filter(
      ({ skillId }) => !after.recommendations.some((open) => open.skillId === skillId),
    ),
    openedRecommendations: after.recommendations
      .filter((open) => !before.recommendations.includes(open))
      .map((open) => {
        const { title } = requireFound(catalog.lessonsById.get(open.lessonId), 'Lesson').lesson;
        return { ...open, text: MESSAGES[language].formatRecommendation(title) };
      }),
  };
}

interface AttemptChange {
  attempt: StoredAttempt & Pick<AttemptRow, 'minutesByDate'>;
  /** The attempt's tries. Repeats may be missing. */
  tries: readonly StepTry[];
  /** The partial snapshot as it is stored. */
  before: ProgressSnapshot;
  /** `before` with the request's answers applied, and the rows that they change. */
  answered?: { progress: ProgressSnapshot; rows: Partial<ChangedRows> };
}

/** Scores the attempt, applies its completion, and lists the rows that differ afterwards. */
export function buildProgressWrite(
  scope: UpdateScope,
  { attempt, tries, before, answered }: AttemptChange,
): { row: AttemptRow; write: ProgressWrite } {
  const { catalog, state } = scope;
  const { kind, lessonId, stepIds, updatedAt } = attempt;
  const { lesson } = requireFound(catalog.lessonsById.get(lessonId), 'Lesson');
  const { correct, total, score } = scoreStoredAttempt(attempt, tries, (id) =>
    isLiveQuestion(catalog, id, lessonId),
  );
  const row = { ...attempt, correct, total, score };

  let after = answered?.progress ?? before;
  if (attempt.status === 'completed') {
    const skillIds = listAssessedSkillIds(kind, lesson, listStepRecords(catalog, stepIds));
    after = applyCompletion(after, { kind, lessonId, skillIds, finishedAt: updatedAt });
  }
  const passedIds = after.passedLessonIds.slice(before.passedLessonIds.length);
  const unpassedIds = after.unpassedLessons
    .map((unpassed) => unpassed.lessonId)
    .filter((id) => !state.passing?.unpassedLessonIds.includes(id));
  const startedIds = kind === 'lesson' && !state.attempt ? [lessonId] : [];

  const rows = {
    ...answered?.rows,
    ...listRecommendationChanges(scope, before, after),
    attempts: [row],
    supersededAttempts: state.rivals.filter((rival) =>
      supersedesAttempt({ kind, lessonId, hasAnswers: tries.length > 0 }, rival),
    ),
    completions: [...passedIds, ...unpassedIds].map((id) => ({
      lessonId: id,
      isPassed: passedIds.includes(id),
    })),
    unlockedLessons: [...startedIds, ...listUnlockedSuccessorIds(catalog, passedIds)].map((id) => ({
      lessonId: id,
    })),
  };
  const { childId, progressVersion } = state;
  return {
    row,
    write: { childId, progressVersion, addedPoints: after.points, activeDates: after.activeDates, rows },
  };
}
