import { EMPTY_PROGRESS, type OpenRecommendation, type ProgressSnapshot } from '@sunbula/core';
import { findListedLesson, listLessonSkillIds, type Catalog } from '../catalog/catalog';
import type { ProgressChanges } from '../models/progress-write.model';
import type { ProgressRow, StoredRecommendation } from '../models/progress.model';

/** Replaces a missing or unlisted lesson by the current best one. Returns undefined if none is listed. */
export function resolveRecommendation(
  catalog: Catalog,
  { skillId, lessonId, sourceLessonId }: StoredRecommendation,
): OpenRecommendation | undefined {
  const skill = catalog.skillsById.get(skillId);
  const sourceId = findListedLesson(catalog, sourceLessonId)?.lesson.id ?? skill?.firstLessonId;
  const targetId = findListedLesson(catalog, lessonId)?.lesson.id ?? skill?.prerequisiteLessonId ?? sourceId;
  return targetId ? { skillId, lessonId: targetId, sourceLessonId: sourceId ?? targetId } : undefined;
}

/** Builds a snapshot without passed lessons, recommendations or unfinished attempts. */
export function buildBaseSnapshot(catalog: Catalog, row: ProgressRow): ProgressSnapshot {
  return {
    ...EMPTY_PROGRESS,
    points: row.points,
    mastery: row.mastery,
    unpassedLessons: row.unpassedLessonIds.map((lessonId) => ({
      lessonId,
      skillIds: listLessonSkillIds(catalog, lessonId),
    })),
  };
}

/** Lists the lessons that `reduceProgress` completed or passed, starting from a base snapshot of `row`. */
export function listCompletionChanges(
  row: ProgressRow,
  reduced: ProgressSnapshot,
): ProgressChanges['completions'] {
  return [
    ...reduced.passedLessonIds.map((lessonId) => ({ lessonId, isPassed: true })),
    ...reduced.unpassedLessons
      .filter(({ lessonId }) => !row.unpassedLessonIds.includes(lessonId))
      .map(({ lessonId }) => ({ lessonId, isPassed: false })),
  ];
}
