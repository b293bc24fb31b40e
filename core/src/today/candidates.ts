import type { Lesson } from '../api/curriculum';
import type { ProgressSnapshot } from '../api/progress';
import { DAY_MS } from '../calendar/dates';
import { findAttemptActivity, isAttemptStarted, type Activity } from '../curriculum/activity';
import { selectReviewLessons } from '../planner/review-plan';
import { listUpcomingLessons, sortRecommendations } from '../progress/lesson-states';

export interface TodayContext {
  /** The lessons of the child's grade, in curriculum order within each subject. */
  lessons: readonly Lesson[];
  progress: ProgressSnapshot;
  /** YYYY-MM-DD. */
  today: string;
  isPlayable(lessonId: string): boolean;
}

export interface TodayItem {
  reason: 'unfinished' | 'recommended' | 'next' | 'review';
  activity: Activity;
  /** The lessons that the activity needs. */
  lessonIds: string[];
  isDone: boolean;
}

/** Groups `lessons` by subject. Each day starts one subject later, and those with a class position go first. */
export function rotateSubjects({ lessons, progress, today }: Omit<TodayContext, 'isPlayable'>) {
  const subjects = [...new Set(lessons.map(({ subjectId }) => subjectId))].map((subjectId) => ({
    subjectId,
    lessons: lessons.filter((lesson) => lesson.subjectId === subjectId),
    hasPosition: lessons.some(({ id }) => id === progress.classPositions[subjectId]),
  }));
  return [true, false].flatMap((hasPosition) => {
    const group = subjects.filter((subject) => subject.hasPosition === hasPosition);
    const startIndex = (Date.parse(today) / DAY_MS) % group.length;
    return [...group.slice(startIndex), ...group.slice(0, startIndex)];
  });
}

function createLessonItem(reason: TodayItem['reason'], lessonId: string): TodayItem {
  return { reason, activity: { type: 'lesson', lessonId }, lessonIds: [lessonId], isDone: false };
}

/** Lists, by reason and best first, everything playable that Today could offer. */
export function listCandidateItems(context: TodayContext): Record<TodayItem['reason'], TodayItem[]> {
  const { progress, today, isPlayable } = context;
  const subjects = rotateSubjects(context);
  return {
    unfinished: progress.unfinishedAttempts.filter(isAttemptStarted).flatMap((attempt) => {
      const { lessonId, lessonIds } = attempt;
      const activity = findAttemptActivity(attempt, context.lessons);
      const isOffered = context.lessons.some(({ id }) => id === lessonId) && lessonIds.every(isPlayable);
      return activity && isOffered ? { reason: 'unfinished', activity, lessonIds, isDone: false } : [];
    }),
    recommended: sortRecommendations(progress)
      .flatMap(({ lessonId, sourceLessonId }) => [lessonId, sourceLessonId])
      .filter(isPlayable)
      .map((lessonId) => createLessonItem('recommended', lessonId)),
    next: subjects.flatMap(({ lessons }) => {
      const lesson = listUpcomingLessons(lessons, progress).find(
        ({ id, isLocked }) => !isLocked && isPlayable(id),
      );
      return lesson ? createLessonItem('next', lesson.id) : [];
    }),
    review: subjects.flatMap(({ subjectId, lessons }) => {
      const lessonIds = selectReviewLessons(lessons, progress, today, isPlayable).lessons.map(({ id }) => id);
      const activity = { type: 'review', subjectId } as const;
      return lessonIds.length > 0 ? { reason: 'review', activity, lessonIds, isDone: false } : [];
    }),
  };
}
