import type { Lesson } from '../api/curriculum';
import type { StuckLesson } from '../api/dashboard';
import { computeLessonStates, findClassPositionIndex, type LessonProgress } from './lesson-states';
import { PASS_THRESHOLD } from './rules';

// In this file, `lessons` are the lessons of one subject and grade, in curriculum order.

/** Counts the lessons up to the class position or, without one, all lessons. */
export function countPassedLessons(lessons: readonly Lesson[], progress: LessonProgress) {
  const positionIndex = findClassPositionIndex(lessons, progress);
  const countedLessons = positionIndex === -1 ? lessons : lessons.slice(0, positionIndex + 1);
  return {
    hasClassPosition: positionIndex !== -1,
    lessonCount: countedLessons.length,
    passedCount: countedLessons.filter(({ id }) => progress.passedLessonIds.includes(id)).length,
  };
}

/** Lists the completed lessons in `unpassedIds` whose skills keep the next lesson locked. */
export function listStuckLessons(
  lessons: readonly Lesson[],
  progress: LessonProgress,
  unpassedIds: readonly string[],
): StuckLesson[] {
  return computeLessonStates(lessons, progress)
    .filter(({ id }, index, states) => unpassedIds.includes(id) && states[index + 1]?.isLocked)
    .map(({ id: lessonId, title, subjectId, grade, skills }) => ({
      lessonId,
      title,
      subjectId,
      skills: skills
        .map((skill) => ({
          skillId: skill.id,
          title: skill.title,
          subjectId,
          grade,
          value: progress.mastery[skill.id] ?? 0,
        }))
        .filter(({ value }) => value < PASS_THRESHOLD),
    }));
}
