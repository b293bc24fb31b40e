import type { Lesson } from '../api/curriculum';
import type { AttemptResult, ProgressSnapshot } from '../api/progress';
import { chooseRepeatKind } from '../planner/practice-plan';
import { selectReviewLessons } from '../planner/review-plan';
import { computeSkillResults, type SkillResult } from '../progress/attempt-result';
import { findNextLessonId } from '../progress/lesson-states';
import { areSkillsPassed, MASTERED_THRESHOLD, PASS_THRESHOLD } from '../progress/rules';
import type { Step } from '../steps/step';
import type { Activity } from './activity';

interface CompletedActivity {
  activity: Activity;
  /** The lesson of the attempt. */
  lesson: Lesson;
  steps: readonly Step[];
  result: AttemptResult;
}

interface SubjectState {
  /** The subject's lessons in the child's grade, in curriculum order. */
  lessons: readonly Lesson[];
  progress: ProgressSnapshot;
  today: string;
  isPlayable(lessonId: string): boolean;
}

interface Conclusion {
  /** `passed` and `subjectComplete` follow only a lesson; `wellDone` follows the other activities. */
  outcome: 'subjectComplete' | 'passed' | 'wellDone' | 'practise';
  /** The target of "Next recommended". */
  nextLessonId: string | null;
  /** The target of "Practise again". */
  repeatActivity: Activity;
  /** Only after a review or a test. */
  skillResults?: SkillResult[];
}

export function isSkillResultWeak({ correct, total }: SkillResult): boolean {
  return correct / total < MASTERED_THRESHOLD;
}

/** Decides what the Result says and where it leads. */
export function concludeActivity(
  { activity, lesson, steps, result }: CompletedActivity,
  { lessons, progress, today, isPlayable }: SubjectState,
): Conclusion {
  const nextLessonId = findNextLessonId(lesson, lessons, progress, isPlayable);
  const repeatActivity = { type: chooseRepeatKind(result.score), lessonId: lesson.id };

  if ('subjectId' in activity) {
    const skillResults = computeSkillResults(steps, result);
    const weakResult = skillResults.filter(isSkillResultWeak).find(({ lessonId }) => isPlayable(lessonId));
    const isRepeatable =
      activity.type === 'test' ||
      selectReviewLessons(lessons, progress, today, isPlayable).lessons.length > 0;
    return {
      outcome: result.score >= PASS_THRESHOLD ? 'wellDone' : 'practise',
      nextLessonId: weakResult?.lessonId ?? nextLessonId,
      repeatActivity: isRepeatable ? activity : repeatActivity,
      skillResults,
    };
  }

  function getOutcome(): Conclusion['outcome'] {
    const skillIds = lesson.skills.map(({ id }) => id);
    if (!areSkillsPassed(skillIds, progress.mastery)) return 'practise';
    if (activity.type === 'practice') return 'wellDone';
    const isSubjectComplete =
      lessons.length > 0 && lessons.every(({ id }) => progress.passedLessonIds.includes(id));
    return isSubjectComplete && !nextLessonId ? 'subjectComplete' : 'passed';
  }
  return { outcome: getOutcome(), nextLessonId, repeatActivity };
}
