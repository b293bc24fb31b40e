import type { Lesson } from '../api/curriculum';
import type { ProgressSnapshot, UnfinishedAttempt } from '../api/progress';
import type { TestScope } from '../planner/test-plan';

export type LessonActivity = { type: 'lesson' | 'practice'; lessonId: string };
export type SubjectActivity = { subjectId: string } & ({ type: 'review' } | ({ type: 'test' } & TestScope));

/** What a pupil chooses to play. Opening it resumes an unfinished attempt or plans a new one. */
export type Activity = LessonActivity | SubjectActivity;

type AttemptScope = Pick<UnfinishedAttempt, 'kind' | 'lessonId' | 'lessonIds'>;

/** Equal activities have equal keys. */
export function getActivityKey(activity: Activity): string {
  if ('lessonId' in activity) return `${activity.type}-${activity.lessonId}`;
  const scope = activity.type === 'test' ? [activity.semester, activity.unit ?? 'all'] : [];
  return [activity.type, activity.subjectId, ...scope].join('-');
}

/** Derives the activity from the lessons that `attempt` covers. A review or test needs them in `lessons`. */
export function findAttemptActivity(
  { kind, lessonId, lessonIds }: AttemptScope,
  lessons: readonly Lesson[],
): Activity | undefined {
  if (kind === 'lesson' || (kind === 'practice' && lessonIds.length <= 1)) return { type: kind, lessonId };
  const lastLesson = lessons.find(({ id }) => id === lessonId);
  if (!lastLesson) return undefined;
  const { subjectId, semester, unit } = lastLesson;
  if (kind === 'practice') return { type: 'review', subjectId };
  const spansUnits = lessons.some((lesson) => lesson.unit !== unit && lessonIds.includes(lesson.id));
  return { type: 'test', subjectId, semester, unit: spansUnits ? undefined : unit };
}

export function isAttemptAt(attempt: AttemptScope, activity: Activity, lessons: readonly Lesson[]): boolean {
  const attemptActivity = findAttemptActivity(attempt, lessons);
  return attemptActivity !== undefined && getActivityKey(attemptActivity) === getActivityKey(activity);
}

/** False for an attempt that was only opened. */
export function isAttemptStarted({ answers, currentStep }: UnfinishedAttempt): boolean {
  return answers.length > 0 || currentStep > 1;
}

/** Lists what Continue can offer, best first: the started attempts, then the unpassed lessons that were opened. */
export function listContinuableAttempts({
  unfinishedAttempts,
  passedLessonIds,
}: ProgressSnapshot): UnfinishedAttempt[] {
  const unpassedLessonAttempts = unfinishedAttempts.filter(
    ({ kind, lessonId }) => kind === 'lesson' && !passedLessonIds.includes(lessonId),
  );
  return [...new Set([...unfinishedAttempts.filter(isAttemptStarted), ...unpassedLessonAttempts])];
}
