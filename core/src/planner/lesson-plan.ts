import type { ProgressSnapshot } from '../api/progress';
import type { RandomSource } from '../numbers/random';
import {
  canBeGuessed,
  findBestCandidate,
  haveSameTemplate,
  listCandidates,
  type AttemptPlan,
  type LessonContent,
} from './pool';

/**
 * Plans the lesson's sequence. Once the child has seen any of its questions, each is drawn from the pool of
 * its skill, as similar to the original as the unseen questions allow. Without a bank nothing is drawn.
 */
export function planLesson(
  content: LessonContent,
  progress: ProgressSnapshot,
  random: RandomSource,
): AttemptPlan {
  const steps = [...content.steps];
  const plan: AttemptPlan = { kind: 'lesson', lessonId: content.lesson.id, steps };
  let candidates = listCandidates([content], progress, random);
  const isRepeat = candidates.some(({ question, recency }) => recency > 0 && steps.includes(question));
  if (!isRepeat || content.questions.length === 0) return plan;

  // Filled from the end, so that the seen questions come first if the unseen ones run out.
  const originals = content.steps.filter((step) => step.kind === 'question').reverse();
  for (const original of originals) {
    const index = content.steps.indexOf(original);
    const earlierSteps = content.steps.slice(0, index);
    // An earlier question is reserved for its own position, which may have no other candidate.
    const pool = candidates.filter(
      ({ question, text }) =>
        question.skillId === original.skillId &&
        !earlierSteps.includes(question) &&
        (!text || earlierSteps.includes(text)),
    );
    const best = findBestCandidate(pool, ({ question, recency }) => [
      recency,
      original === originals[0] && canBeGuessed(question),
      question !== original,
      !haveSameTemplate(question, original),
      question.payload.type !== original.payload.type,
    ]);
    steps[index] = best?.question ?? original;
    candidates = candidates.filter((candidate) => candidate !== best);
  }
  return plan;
}
