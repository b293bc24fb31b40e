import type { Lesson } from '../api/curriculum';
import type { ProgressSnapshot } from '../api/progress';
import type { RandomSource } from '../numbers/random';
import { computeLessonStates } from '../progress/lesson-states';
import { buildPlan, clampCount, drawQuestions } from './draw';
import { listCandidates, type AttemptPlan, type LessonContent, type LessonSelection } from './pool';

const TEST_QUESTION_COUNT = { min: 10, max: 15 };
const QUESTION_COUNT_PER_SKILL = 2;

/** A unit or, without `unit`, the semester so far. */
export interface TestScope {
  semester: number;
  unit?: number;
}

/** Lists the open lessons in `scope`. `lessons` are those of one subject and grade, in curriculum order. */
function listTestableLessons(
  lessons: readonly Lesson[],
  progress: ProgressSnapshot,
  scope: TestScope,
): Lesson[] {
  return computeLessonStates(lessons, progress).filter(
    ({ isLocked, semester, unit }) =>
      !isLocked && semester === scope.semester && unit === (scope.unit ?? unit),
  );
}

/** Splits `lessons` into `count` runs of equal length and takes a random lesson of each. */
function sampleEvenly(lessons: Lesson[], count: number, random: RandomSource): Lesson[] {
  if (lessons.length <= count) return lessons;
  const getRunStart = (runIndex: number) => Math.floor((runIndex * lessons.length) / count);
  return Array.from({ length: count }, (_, runIndex) =>
    lessons.slice(getRunStart(runIndex), getRunStart(runIndex + 1)),
  ).flatMap((run) => run[Math.floor(random() * run.length)] ?? []);
}

/** Selects the lessons of a test, at most one per question, without reading their content. */
export function selectTestLessons(
  lessons: readonly Lesson[],
  progress: ProgressSnapshot,
  scope: TestScope,
  random: RandomSource,
  isAvailable: (lessonId: string) => boolean = () => true,
): LessonSelection {
  const openLessons = listTestableLessons(lessons, progress, scope);
  const availableLessons = openLessons.filter(({ id }) => isAvailable(id));
  return {
    lessons: sampleEvenly(availableLessons, TEST_QUESTION_COUNT.max, random),
    omittedLessons: openLessons.filter(({ id }) => !isAvailable(id)),
  };
}

/** Plans a test that covers each of `contents`. Returns undefined if they have no question. */
export function planTest(
  contents: readonly LessonContent[],
  progress: ProgressSnapshot,
  random: RandomSource,
): AttemptPlan | undefined {
  const skillCount = contents.reduce((sum, { lesson }) => sum + Math.max(1, lesson.skills.length), 0);
  const drawn = drawQuestions(listCandidates(contents, progress, random), {
    count: clampCount(skillCount * QUESTION_COUNT_PER_SKILL, TEST_QUESTION_COUNT),
    mastery: progress.mastery,
    getPriority: ({ question }, others) => [
      others.some((other) => other.question.lessonId === question.lessonId),
      others.some((other) => other.question.skillId === question.skillId),
    ],
  });
  return buildPlan('test', contents, drawn);
}
