import type { ChildLesson, Lesson } from '../api/curriculum';
import type { ProgressSnapshot } from '../api/progress';

type LessonProgress = Pick<ProgressSnapshot, 'mastery' | 'passedLessonIds' | 'recommendations'>;

/** The mean mastery of the lesson's skills. A lesson without skills is 1 once passed. */
export function computeLessonMastery({ id, skills }: Lesson, progress: LessonProgress): number {
  if (skills.length === 0) return progress.passedLessonIds.includes(id) ? 1 : 0;
  return skills.reduce((sum, skill) => sum + (progress.mastery[skill.id] ?? 0), 0) / skills.length;
}

/** Adds a child's state to `lessons`, the lessons of one subject and grade in curriculum order. */
export function computeLessonStates(lessons: readonly Lesson[], progress: LessonProgress): ChildLesson[] {
  const passedIds = new Set(progress.passedLessonIds);
  const recommendedIds = new Set(progress.recommendations.map(({ lessonId }) => lessonId));
  return lessons.map((lesson, index) => {
    const previous = lessons[index - 1];
    const isPassed = passedIds.has(lesson.id);
    const isRecommended = recommendedIds.has(lesson.id);
    const isReached = previous?.semester !== lesson.semester || passedIds.has(previous.id);
    const isLocked = !(isReached || isPassed || isRecommended);
    return { ...lesson, mastery: computeLessonMastery(lesson, progress), isLocked, isPassed, isRecommended };
  });
}

/** Continue offers a lesson of another grade than the child's only while it is recommended. */
export function canContinueLesson(
  lesson: Lesson,
  childGrade: number,
  { recommendations }: LessonProgress,
): boolean {
  return lesson.grade === childGrade || recommendations.some(({ lessonId }) => lessonId === lesson.id);
}

/**
 * Returns the target of "Next recommended" after `current`, or null when all of `lessons` (the
 * subject's lessons in the child's grade) are passed.
 */
export function findNextLessonId(
  current: Lesson,
  lessons: readonly Lesson[],
  progress: LessonProgress,
): string | null {
  const redirects = progress.recommendations.filter(
    ({ lessonId, sourceLessonId }) => lessonId !== sourceLessonId,
  );
  const unpassedLessons = lessons.filter(({ id }) => !progress.passedLessonIds.includes(id));
  return (
    redirects.find(({ sourceLessonId }) => sourceLessonId === current.id)?.lessonId ??
    redirects.find(({ lessonId }) => lessonId === current.id)?.sourceLessonId ??
    // A pupil who joined in semester 2 finishes it before being led to semester 1.
    (unpassedLessons.find(({ semester }) => semester === current.semester) ?? unpassedLessons[0])?.id ??
    null
  );
}
