import type { Activity, Lesson, SubjectActivity } from '@sunbula/core';
import type { TFunction } from 'i18next';

export function getActivityName(activity: SubjectActivity) {
  if (activity.type === 'review') return 'review';
  return activity.unit === undefined ? 'semesterTest' : 'unitTest';
}

/** `lesson` is the lesson of a lesson or practice activity, if it is known. */
export function getActivityTitle(activity: Activity, lesson: Lesson | undefined, t: TFunction): string {
  if ('lessonId' in activity) return lesson?.title ?? t('common.appName');
  return t(`activity.${getActivityName(activity)}`);
}
