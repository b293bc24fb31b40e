import type { Attempt, Child, Lesson } from '@sunbula/core';
import type { TFunction } from 'i18next';
import { formatDate, formatMinutes } from '../dates';
import { useSubjectName } from '../hooks/use-subject-name';
import { useTranslation } from '../hooks/use-translation';
import { useSubject } from '../queries/subjects';

// A response that version 1 cached has no `grade`, `activity` or `updatedAt`, and is shown until it is refreshed.

/** Names the subject, and the grade if it is not the child's. */
export function useCourseName(
  child: Child,
  { subjectId, grade = child.grade }: Pick<Lesson, 'subjectId' | 'grade'>,
): string {
  const { t } = useTranslation();
  // A higher grade has every subject of a lower one.
  const subjectName = useSubjectName(useSubject(Math.max(grade, child.grade), subjectId));
  const gradeName = grade === child.grade ? '' : t('common.grade', { context: String(grade) });
  return [subjectName, gradeName].filter(Boolean).join(t('common.listSeparator'));
}

export function getAttemptTitle(
  { activity = 'lesson', lessonTitle, unit, unitTitle }: Attempt,
  t: TFunction,
): string {
  if (activity === 'lesson') return lessonTitle;
  if (activity === 'practice') return t('dashboard.practiceTitle', { title: lessonTitle });
  if (activity !== 'unitTest') return t(`activity.${activity}`);
  return t('dashboard.unitTestTitle', { title: unitTitle ?? t('home.unit', { value: unit }) });
}

export function formatAttemptTime(
  { startedAt, updatedAt = startedAt, minutes }: Attempt,
  t: TFunction,
): string {
  return t('dashboard.historyDetails', {
    date: formatDate(new Date(updatedAt), t),
    minutes: formatMinutes(minutes, t),
  });
}

export function formatPercent(value: number, t: TFunction): string {
  return t('common.percent', { value: Math.round(value * 100) });
}
