import type { ProgressSnapshot } from '../api/progress';
import type { RandomSource } from '../numbers/random';
import { buildPlan, clampCount, drawQuestions } from './draw';
import { planLesson } from './lesson-plan';
import { listCandidates, type AttemptPlan, type LessonContent } from './pool';

export const PRACTICE_QUESTION_COUNT = { min: 5, max: 8 };
const QUESTION_COUNT_PER_SKILL = 3;
const RETEACHING_THRESHOLD = 0.5;

/** What "Practise again" starts after `score`: a pupil below 50% needs the teaching again. */
export function chooseRepeatKind(score: number): 'lesson' | 'practice' {
  return score < RETEACHING_THRESHOLD ? 'lesson' : 'practice';
}

/** Plans practice on one lesson. A lesson without a bank gets a plan of kind `lesson`, with its sequence. */
export function planPractice(
  content: LessonContent,
  progress: ProgressSnapshot,
  random: RandomSource,
): AttemptPlan {
  const candidates = content.questions.length > 0 ? listCandidates([content], progress, random) : [];
  // Half of the unseen questions are left for the next practice.
  const unseenShare = Math.floor(candidates.filter(({ recency }) => recency === 0).length / 2);
  const count = clampCount(
    Math.min(unseenShare, content.lesson.skills.length * QUESTION_COUNT_PER_SKILL),
    PRACTICE_QUESTION_COUNT,
  );
  const drawn = drawQuestions(candidates, { count, mastery: progress.mastery });
  return buildPlan('practice', [content], drawn) ?? planLesson(content, progress, random);
}
