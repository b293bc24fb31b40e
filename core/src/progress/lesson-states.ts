import type { ChildLesson, Lesson } from '../api/curriculum';
import type { OpenRecommendation, ProgressSnapshot } from '../api/progress';

export type LessonProgress = Pick<
  ProgressSnapshot,
  'mastery' | 'passedLessonIds' | 'unlockedLessonIds' | 'classPositions' | 'recommendations'
>;

// In this file, `lessons` are the lessons of one subject and grade, in curriculum order.

/** The mean mastery of the lesson's skills. A lesson without skills is 1 once passed. */
export function computeLessonMastery({ id, skills }: Lesson, progress: LessonProgress): number {
  if (skills.length === 0) return progress.passedLessonIds.includes(id) ? 1 : 0;
  return skills.reduce((sum, skill) => sum + (progress.mastery[skill.id] ?? 0), 0) / skills.length;
}

/** Returns -1 if the class position is not one of `lessons`. */
export function findClassPositionIndex(lessons: readonly Lesson[], progress: LessonProgress): number {
  return lessons.findIndex(({ id, subjectId }) => progress.classPositions[subjectId] === id);
}

export function computeLessonStates(lessons: readonly Lesson[], progress: LessonProgress): ChildLesson[] {
  const passedIds = new Set(progress.passedLessonIds);
  const unlockedIds = new Set([...progress.unlockedLessonIds, ...listSuccessorIds(lessons, passedIds)]);
  const recommendedIds = new Set(progress.recommendations.map(({ lessonId }) => lessonId));
  const positionIndex = findClassPositionIndex(lessons, progress);
  return lessons.map((lesson, index) => {
    const isPassed = passedIds.has(lesson.id);
    const isRecommended = recommendedIds.has(lesson.id);
    const isReached = index <= positionIndex || lessons[index - 1]?.semester !== lesson.semester;
    const isLocked = !(isReached || unlockedIds.has(lesson.id) || isPassed || isRecommended);
    return { ...lesson, mastery: computeLessonMastery(lesson, progress), isLocked, isPassed, isRecommended };
  });
}

/** Lists the lessons that the lessons in `passedIds` unlock and that are not passed themselves. */
export function listSuccessorIds(lessons: readonly Lesson[], passedIds: ReadonlySet<string>): string[] {
  return lessons
    .filter(({ id }, index) => passedIds.has(lessons[index - 1]?.id ?? '') && !passedIds.has(id))
    .map(({ id }) => id);
}

/** Continue offers a lesson of another grade than the child's only while a recommendation involves it. */
export function canContinueLesson(
  { id, grade }: Lesson,
  childGrade: number,
  { recommendations }: LessonProgress,
): boolean {
  return (
    grade === childGrade ||
    recommendations.some(({ lessonId, sourceLessonId }) => lessonId === id || sourceLessonId === id)
  );
}

/** Lists the open recommendations, weakest skill first. Home offers only the first. */
export function sortRecommendations({ recommendations, mastery }: LessonProgress): OpenRecommendation[] {
  return [...recommendations].sort(
    (left, right) => (mastery[left.skillId] ?? 0) - (mastery[right.skillId] ?? 0),
  );
}

/**
 * Lists the unpassed lessons, locked ones included, in the order in which they are offered: from the class
 * position on, then the earlier ones. Without a position the list starts in `semester`, which defaults to
 * that of the last passed lesson. The first lesson of the list is always open.
 */
export function listUpcomingLessons(
  lessons: readonly Lesson[],
  progress: LessonProgress,
  semester?: number,
): ChildLesson[] {
  const states = computeLessonStates(lessons, progress);
  const startSemester = semester ?? states.filter(({ isPassed }) => isPassed).at(-1)?.semester;
  const semesterIndex = lessons.findIndex((lesson) => lesson.semester === startSemester);
  const startIndex =
    [findClassPositionIndex(lessons, progress), semesterIndex].find((index) => index >= 0) ?? 0;
  return [...states.slice(startIndex), ...states.slice(0, startIndex)].filter(({ isPassed }) => !isPassed);
}

/**
 * Returns the target of "Next recommended" after `current`: the prerequisite of a weak skill of `current`,
 * `current` while it is weak, the weak lesson that led to `current`, or else the first upcoming lesson.
 * Lessons that `isPlayable` rejects are skipped. Returns null if none is left.
 */
export function findNextLessonId(
  current: Lesson,
  lessons: readonly Lesson[],
  progress: LessonProgress,
  isPlayable: (lessonId: string) => boolean = () => true,
): string | null {
  const recommendations = sortRecommendations(progress);
  const ownRecommendations = recommendations.filter(({ sourceLessonId }) => sourceLessonId === current.id);
  const candidateIds = [
    ...ownRecommendations.map(({ lessonId }) => lessonId).filter((id) => id !== current.id),
    ...ownRecommendations.map(() => current.id),
    ...recommendations
      .filter(({ lessonId, previousLessonId = lessonId }) => previousLessonId === current.id)
      .map(({ sourceLessonId }) => sourceLessonId),
    ...listUpcomingLessons(lessons, progress, current.semester)
      .filter(({ isLocked }) => !isLocked)
      .map(({ id }) => id),
  ];
  return candidateIds.find((lessonId) => isPlayable(lessonId)) ?? null;
}
