import {
  computeLessonMastery,
  getActivityKey,
  type Activity,
  type Subject,
  type TodayContext,
  type TodayItem,
} from '@sunbula/core';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getActivityTitle } from '@/lib/lesson/activity-labels';
import { useLesson } from '@/lib/queries/lessons';
import { ActivityPicture } from '../activity/ActivityPicture';
import type { BadgeName } from '../activity/ActivityRow';

export interface TodayItemsProps {
  items: TodayItem[];
  subjects: Subject[];
  context: TodayContext;
  onOpen(activity: Activity): void;
}

export type TodayItemProps = Omit<TodayItemsProps, 'items'> & { item: TodayItem };

/** What the list and the tiles both show of an item. */
export function useItemView({
  item: { activity, lessonIds, reason, isDone },
  subjects,
  context,
}: TodayItemProps) {
  const { t } = useTranslation();
  const lesson = useLesson(lessonIds[0]).data;
  const subject = subjects.find(({ id }) => id === lesson?.subjectId);
  const openBadge = lessonIds.every(context.isPlayable) ? 'open' : 'offline';
  const badge: BadgeName = isDone ? 'passed' : openBadge;
  const statusKeys = {
    passed: 'today.done',
    offline: 'common.needsInternet',
    open: `today.reason.${reason}`,
  } as const;
  const mastery = lesson && 'lessonId' in activity ? computeLessonMastery(lesson, context.progress) : 0;
  return {
    testID: `today-${getActivityKey(activity)}`,
    title: getActivityTitle(activity, lesson, t),
    status: t(statusKeys[badge]),
    subjectName: useSubjectName(subject),
    color: subject?.colour,
    badge,
    picture: <ActivityPicture activity={activity} lesson={lesson} value={isDone ? 1 : mastery} />,
  };
}
