import { findAttemptActivity, listStepLessonIds, toDateKey, type Attempt } from '@sunbula/core';
import { listSequenceIds, listStepRecords, type Catalog } from '../catalog/catalog';
import { requireFound } from '../http/api-error';
import type { AttemptRow } from '../models/attempt.model';

/** Fills the columns that are null in a row that was inserted without them. */
export function resolveAttempt<Row extends AttemptRow>(catalog: Catalog, row: Row) {
  return {
    ...row,
    stepIds: row.stepIds ?? listSequenceIds(catalog, row.lessonId),
    minutesByDate: row.minutesByDate ?? { [toDateKey(row.updatedAt)]: row.minutes },
  };
}

function nameActivity(
  catalog: Catalog,
  attempt: Pick<Attempt, 'kind' | 'lessonId' | 'stepIds'>,
): Attempt['activity'] {
  if (attempt.kind === 'lesson') return 'lesson';
  const lessonIds = listStepLessonIds(listStepRecords(catalog, attempt.stepIds));
  const lessons = [attempt.lessonId, ...lessonIds].flatMap((id) => catalog.lessonsById.get(id)?.lesson ?? []);
  const activity = requireFound(findAttemptActivity({ ...attempt, lessonIds }, lessons), 'Lesson');
  if (activity.type !== 'test') return activity.type;
  return activity.unit === undefined ? 'semesterTest' : 'unitTest';
}

export function describeAttempt(catalog: Catalog, row: AttemptRow): Attempt {
  const { hasOwnList, minutesByDate, ...attempt } = resolveAttempt(catalog, row);
  const { title, unit, unitTitle, subjectId, grade } = requireFound(
    catalog.lessonsById.get(row.lessonId),
    'Lesson',
  ).lesson;
  return {
    ...attempt,
    lessonTitle: title,
    unit,
    unitTitle,
    subjectId,
    grade,
    activity: nameActivity(catalog, attempt),
  };
}
