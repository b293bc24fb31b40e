import type { Lesson } from '../api/curriculum';
import type { ProgressSnapshot } from '../api/progress';
import { addDaysToDateKey } from '../calendar/dates';
import type { RandomSource } from '../numbers/random';
import { computeLessonStates } from '../progress/lesson-states';
import { MASTERED_THRESHOLD } from '../progress/rules';
import { buildPlan, clampCount, drawQuestions } from './draw';
import { listCandidates, type AttemptPlan, type LessonContent, type LessonSelection } from './pool';
import { PRACTICE_QUESTION_COUNT } from './practice-plan';

const SECURE_THRESHOLD = 0.95;
const MAX_MISSED_LESSON_COUNT = 5;
const MAX_DUE_SKILL_COUNT = 4;
const QUESTION_COUNT_PER_DUE_SKILL = 2;
/** The part of a full list that missed questions leave to due skills. */
const RESERVED_DUE_COUNT = 2;

function getReviewIntervalDays(mastery: number): number {
  if (mastery < MASTERED_THRESHOLD) return 2;
  return mastery < SECURE_THRESHOLD ? 7 : 21;
}

/** Lists the skills of `lessons` that are due on the date `today`, weakest first. */
export function listDueSkillIds(
  lessons: readonly Lesson[],
  { mastery, lastAnswerDates }: ProgressSnapshot,
  today: string,
): string[] {
  const getMastery = (skillId: string) => mastery[skillId] ?? 0;
  return [...new Set(lessons.flatMap(({ skills }) => skills.map(({ id }) => id)))]
    .filter((skillId) => {
      const lastDate = lastAnswerDates[skillId];
      return lastDate && addDaysToDateKey(lastDate, getReviewIntervalDays(getMastery(skillId))) <= today;
    })
    .sort((left, right) => getMastery(left) - getMastery(right));
}

/**
 * Selects the lessons of a review without reading their content: the latest ones with missed questions, and
 * one for each of the weakest due skills. `lessons` are those of one subject and grade, in curriculum order.
 * Nothing is due if both lists of the result are empty.
 */
export function selectReviewLessons(
  lessons: readonly Lesson[],
  progress: ProgressSnapshot,
  today: string,
  isAvailable: (lessonId: string) => boolean = () => true,
): LessonSelection {
  const { questionHistory } = progress;
  const states = computeLessonStates(lessons, progress);
  const answeredLessons = states.filter(({ id }) => questionHistory[id]).reverse();
  const sourceLessons = [...answeredLessons, ...states.filter(({ isLocked }) => !isLocked)];
  // Each group holds the lessons that can serve one need, best first.
  const missedGroups = answeredLessons
    .filter(({ id }) => questionHistory[id]?.missed)
    .map((lesson) => [lesson]);
  const dueGroups = listDueSkillIds(lessons, progress, today).map((skillId) =>
    sourceLessons.filter(({ skills }) => skills.some(({ id }) => id === skillId)),
  );

  function selectLessons(isUsable: (lessonId: string) => boolean): Lesson[] {
    const pickLessons = (groups: Lesson[][], maxCount: number) =>
      groups.flatMap((group) => group.find(({ id }) => isUsable(id)) ?? []).slice(0, maxCount);
    const selected = [
      ...pickLessons(missedGroups, MAX_MISSED_LESSON_COUNT),
      ...pickLessons(dueGroups, MAX_DUE_SKILL_COUNT),
    ];
    return states.filter((lesson) => selected.includes(lesson));
  }

  return {
    lessons: selectLessons(isAvailable),
    omittedLessons: selectLessons(() => true).filter(({ id }) => !isAvailable(id)),
  };
}

/**
 * Plans practice on the missed questions and due skills of `contents`. A short list is filled from the
 * skills of the missed questions. Returns undefined if `contents` have no question.
 */
export function planReview(
  contents: readonly LessonContent[],
  progress: ProgressSnapshot,
  today: string,
  random: RandomSource,
): AttemptPlan | undefined {
  const candidates = listCandidates(contents, progress, random);
  const lessons = contents.map(({ lesson }) => lesson);
  const dueSkillIds = new Set<string | null>(listDueSkillIds(lessons, progress, today));
  const missedSkillIds = candidates
    .filter(({ isMissed }) => isMissed)
    .map(({ question }) => question.skillId);
  const count = clampCount(
    missedSkillIds.length + dueSkillIds.size * QUESTION_COUNT_PER_DUE_SKILL,
    PRACTICE_QUESTION_COUNT,
  );
  const drawn = drawQuestions(candidates, {
    count,
    mastery: progress.mastery,
    getPriority({ question: { skillId }, isMissed }, others) {
      const isDue = dueSkillIds.has(skillId);
      const isCovered = others.some(({ question }) => question.skillId === skillId);
      return [
        !(isMissed && others.length < count - RESERVED_DUE_COUNT),
        !(isDue && !isCovered),
        !isMissed,
        !(isDue || missedSkillIds.includes(skillId)),
      ];
    },
  });
  return buildPlan('practice', contents, drawn);
}
