import {
  computeAttemptResult,
  listStepLessonIds,
  listSuccessorIds,
  pruneMissedQuestions,
  type LessonProgress,
  type OpenRecommendation,
  type ProgressSnapshot,
} from '@sunbula/core';
import {
  findListedLesson,
  listCourseLessons,
  listLessonSkillIds,
  listStepRecords,
  type Catalog,
} from '../catalog/catalog';
import type { AttemptRow } from '../models/attempt.model';
import type {
  LessonProgressRow,
  PassingState,
  ProgressRow,
  StoredRecommendation,
} from '../models/progress.model';
import { resolveAttempt } from './attempt-row';

/** Replaces a missing or unlisted lesson by the current best one. Returns undefined if none is listed. */
export function resolveRecommendation(
  catalog: Catalog,
  { skillId, lessonId, sourceLessonId, previousLessonId }: StoredRecommendation,
): OpenRecommendation | undefined {
  const skill = catalog.skillsById.get(skillId);
  const sourceId = findListedLesson(catalog, sourceLessonId)?.lesson.id ?? skill?.firstLessonId;
  const targetId = findListedLesson(catalog, lessonId)?.lesson.id ?? skill?.prerequisiteLessonId ?? sourceId;
  if (!targetId) return undefined;
  return {
    skillId,
    lessonId: targetId,
    sourceLessonId: sourceId ?? targetId,
    previousLessonId: previousLessonId ?? undefined,
  };
}

export function listUnpassedLessons(catalog: Catalog, { unpassedLessonIds }: PassingState) {
  return unpassedLessonIds.map((lessonId) => ({ lessonId, skillIds: listLessonSkillIds(catalog, lessonId) }));
}

/** Lists the lessons that `passedLessonIds` unlock in the current curriculum. */
export function listUnlockedSuccessorIds(catalog: Catalog, passedLessonIds: readonly string[]): string[] {
  const passedLessons = passedLessonIds.flatMap((id) => catalog.lessonsById.get(id)?.lesson ?? []);
  const courses = new Set(passedLessons.map((lesson) => listCourseLessons(catalog, lesson)));
  const passedIds = new Set(passedLessonIds);
  return [...courses].flatMap((lessons) => listSuccessorIds(lessons, passedIds));
}

/** A position at a lesson that is no longer listed falls back to the last listed lesson before it. */
function resolveClassPosition(catalog: Catalog, lessonId: string): string | undefined {
  const entry = catalog.lessonsById.get(lessonId);
  if (!entry || entry.isListed) return entry?.lesson.id;
  const lessonIds = [...catalog.lessonsById.keys()];
  const earlierIds = new Set(lessonIds.slice(0, lessonIds.indexOf(lessonId)));
  return listCourseLessons(catalog, entry.lesson).findLast(({ id }) => earlierIds.has(id))?.id;
}

export function buildLessonProgress(catalog: Catalog, row: LessonProgressRow): LessonProgress {
  const passedIds = new Set(row.passedLessonIds);
  const positions = Object.entries(row.classPositions).flatMap(([subjectId, storedId]) => {
    const lessonId = resolveClassPosition(catalog, storedId);
    return lessonId ? [[subjectId, lessonId] as const] : [];
  });
  return {
    mastery: row.mastery,
    classPositions: Object.fromEntries(positions),
    passedLessonIds: row.passedLessonIds,
    unlockedLessonIds: row.unlockedLessonIds.filter((id) => !passedIds.has(id)),
    recommendations: row.recommendations.flatMap((stored) => resolveRecommendation(catalog, stored) ?? []),
  };
}

function describeList(catalog: Catalog, row: AttemptRow) {
  const { id, kind, lessonId, stepIds } = resolveAttempt(catalog, row);
  return {
    stepIds,
    identity: { id, kind, lessonId, lessonIds: listStepLessonIds(listStepRecords(catalog, stepIds)) },
  };
}

function pruneQuestionHistory(catalog: Catalog, { questionHistory }: ProgressRow) {
  const entries = Object.entries(questionHistory).map(([lessonId, history]) => {
    const { steps = [], bank = [] } = findListedLesson(catalog, lessonId) ?? {};
    const liveStepIds = [...steps, ...bank].map(({ id }) => id);
    return [lessonId, pruneMissedQuestions(history, liveStepIds)] as const;
  });
  return Object.fromEntries(entries);
}

export function buildSnapshot(catalog: Catalog, row: ProgressRow): ProgressSnapshot {
  const { points, masteredSkillIds, lastAnswerDates, activeDates } = row;
  return {
    points,
    masteredSkillIds,
    lastAnswerDates,
    activeDates,
    ...buildLessonProgress(catalog, row),
    unpassedLessons: listUnpassedLessons(catalog, row),
    questionHistory: pruneQuestionHistory(catalog, row),
    unfinishedAttempts: row.unfinishedAttempts
      .filter(({ lessonId }) => findListedLesson(catalog, lessonId))
      .map((attempt) => {
        const { currentStep, currentStepId, minutes, startedAt, answers } = attempt;
        const { identity, stepIds } = describeList(catalog, attempt);
        return { ...identity, stepIds, currentStep, currentStepId, minutes, startedAt, answers };
      }),
    completedAttempts: row.completedAttempts.map((attempt) => {
      const { correct, total, score, updatedAt: finishedAt, tries } = attempt;
      const { identity } = describeList(catalog, attempt);
      // The stored score stays, whatever has been archived since.
      return { ...identity, ...computeAttemptResult([], tries), correct, total, score, finishedAt };
    }),
  };
}
