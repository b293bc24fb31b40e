import type { CompletedAttempt, ProgressSnapshot } from '../api/progress';
import { addDaysToDateKey, DAYS_PER_WEEK, toDateKey } from '../calendar/dates';
import { findAttemptActivity, getActivityKey, isAttemptAt } from '../curriculum/activity';
import { listUpcomingLessons } from '../progress/lesson-states';
import { listCandidateItems, rotateSubjects, type TodayContext, type TodayItem } from './candidates';

const MAX_TODAY_ITEM_COUNT = 3;

export interface TodayPlan {
  date: string;
  /** The positions from which `items` were chosen. */
  classPositions: ProgressSnapshot['classPositions'];
  items: TodayItem[];
}

export function isPlanComplete({ items }: { items: readonly TodayItem[] }): boolean {
  return items.length > 0 && items.every(({ isDone }) => isDone);
}

function includesActivity(items: readonly TodayItem[], { activity }: TodayItem): boolean {
  return items.some((item) => getActivityKey(item.activity) === getActivityKey(activity));
}

/** A review of a single lesson is stored as that lesson's practice, so any practice of its lessons counts. */
function isAttemptAtItem(
  attempt: Pick<CompletedAttempt, 'kind' | 'lessonId' | 'lessonIds'>,
  { activity, lessonIds }: TodayItem,
  { lessons }: TodayContext,
): boolean {
  return activity.type === 'review'
    ? attempt.kind === 'practice' && attempt.lessonIds.some((id) => lessonIds.includes(id))
    : isAttemptAt(attempt, activity, lessons);
}

function appendItems(
  items: readonly TodayItem[],
  candidates: readonly TodayItem[],
  maxCount = MAX_TODAY_ITEM_COUNT,
) {
  return candidates.reduce(
    (chosen, item) =>
      chosen.length < maxCount && !includesActivity(chosen, item) ? [...chosen, item] : chosen,
    [...items],
  );
}

function findSubjectId({ lessonIds }: TodayItem, { lessons }: TodayContext): string {
  return lessons.find(({ id }) => id === lessonIds[0])?.subjectId ?? '';
}

/** Adds one unfinished activity, one recommendation, next lessons of other subjects, and one review last. */
function fillItems(keptItems: TodayItem[], context: TodayContext): TodayItem[] {
  if (keptItems.length === MAX_TODAY_ITEM_COUNT) return keptItems;
  const candidates = listCandidateItems(context);
  const listFirst = (reason: TodayItem['reason']) =>
    keptItems.some((item) => item.reason === reason) ? [] : candidates[reason].slice(0, 1);

  const items = appendItems(keptItems, [...listFirst('unfinished'), ...listFirst('recommended')]);
  const hasPractice = items.some(
    ({ activity }) => activity.type === 'review' || activity.type === 'practice',
  );
  const reviews = hasPractice ? [] : listFirst('review');
  const usedSubjectIds = items.map((item) => findSubjectId(item, context));
  const nextItems = candidates.next.filter((item) => !usedSubjectIds.includes(findSubjectId(item, context)));
  const lessonItems = appendItems(
    items,
    [...nextItems, ...candidates.next],
    MAX_TODAY_ITEM_COUNT - reviews.length,
  );
  return appendItems(lessonItems, reviews);
}

function isItemBegun(item: TodayItem, context: TodayContext): boolean {
  return context.progress.unfinishedAttempts.some(
    (attempt) =>
      isAttemptAtItem(attempt, item, context) &&
      toDateKey(attempt.answers.at(-1)?.answeredAt ?? attempt.startedAt) === context.today,
  );
}

/**
 * Keeps nothing until the child has begun the plan. After that it drops only the items that cannot be played now
 * and the next lessons that were chosen from outdated progress.
 */
function keepItems(
  { items, classPositions }: TodayPlan,
  context: TodayContext,
  finishedAttempts: CompletedAttempt[],
): TodayItem[] {
  const { progress, isPlayable } = context;
  const wasPassedEarlier = (lessonId: string) =>
    progress.passedLessonIds.includes(lessonId) &&
    !finishedAttempts.some(({ lessonIds }) => lessonIds.includes(lessonId));
  const hasMoved = (subjectId: string) => classPositions[subjectId] !== progress.classPositions[subjectId];
  if (!items.some((item) => item.isDone || isItemBegun(item, context))) return [];
  return items.filter((item) => {
    if (item.isDone) return true;
    const subjectId = findSubjectId(item, context);
    const isListed =
      subjectId !== '' || progress.recommendations.some(({ lessonId }) => item.lessonIds.includes(lessonId));
    const isOutdated =
      item.reason === 'next' && (item.lessonIds.every(wasPassedEarlier) || hasMoved(subjectId));
    return isListed && !isOutdated && item.lessonIds.every(isPlayable);
  });
}

/**
 * Chooses the day's activities and ticks the finished ones. Once begun, `previousPlan` holds for its day. A free
 * slot goes first to an activity that the child has finished that day outside the plan.
 */
export function planToday(context: TodayContext, previousPlan?: TodayPlan): TodayPlan {
  const { lessons, progress, today: date } = context;
  const { classPositions, completedAttempts } = progress;
  const finishedAttempts = completedAttempts
    .filter(({ finishedAt }) => toDateKey(finishedAt) === date)
    .reverse();
  const plan = previousPlan?.date === date ? previousPlan : { date, classPositions, items: [] };
  const items = plan.items.map((item) => ({
    ...item,
    isDone: item.isDone || finishedAttempts.some((attempt) => isAttemptAtItem(attempt, item, context)),
  }));
  if (isPlanComplete({ items })) return { ...plan, items };

  const keptItems = keepItems({ ...plan, items }, context, finishedAttempts);
  const finishedItems = finishedAttempts
    .filter((attempt) => !keptItems.some((item) => isAttemptAtItem(attempt, item, context)))
    .flatMap((attempt): TodayItem | [] => {
      const activity = findAttemptActivity(attempt, lessons);
      return activity ? { reason: 'next', activity, lessonIds: attempt.lessonIds, isDone: true } : [];
    });
  return { date, classPositions, items: fillItems(appendItems(keptItems, finishedItems), context) };
}

/** Lists the lessons that Today needs in the seven days from `plan` on, if the child passes each one. */
export function listWeekLessonIds(context: Omit<TodayContext, 'isPlayable'>, plan: TodayPlan): string[] {
  const lessonIds = new Set(plan.items.flatMap((item) => (item.isDone ? [] : item.lessonIds)));
  for (let dayOffset = 1; dayOffset < DAYS_PER_WEEK; dayOffset++) {
    const subjects = rotateSubjects({ ...context, today: addDaysToDateKey(plan.date, dayOffset) });
    const nextLessons = subjects.flatMap(
      ({ lessons }) =>
        listUpcomingLessons(lessons, context.progress).find(({ id }) => !lessonIds.has(id)) ?? [],
    );
    for (const { id } of nextLessons.slice(0, MAX_TODAY_ITEM_COUNT)) lessonIds.add(id);
  }
  return [...lessonIds];
}
