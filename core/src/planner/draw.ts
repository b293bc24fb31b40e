import type { AttemptKind } from '../api/attempts';
import type { ProgressSnapshot } from '../api/progress';
import type { Step } from '../steps/step';
import {
  canBeGuessed,
  findBestCandidate,
  haveSameTemplate,
  type AttemptPlan,
  type Candidate,
  type LessonContent,
  type Rank,
} from './pool';

const MAX_TEXT_COUNT = 2;

export function clampCount(count: number, { min, max }: { min: number; max: number }): number {
  return Math.max(min, Math.min(max, count));
}

/** Unseen questions first, spread over the lessons, the skills and the templates, weakest skill first. */
function getSpreadRank(
  { question, recency }: Candidate,
  drawn: readonly Candidate[],
  mastery: ProgressSnapshot['mastery'],
): Rank {
  const drawnQuestions = drawn.map((candidate) => candidate.question);
  return [
    recency > 0,
    drawnQuestions.filter(({ lessonId }) => lessonId === question.lessonId).length,
    recency,
    drawnQuestions.filter(({ skillId }) => skillId === question.skillId).length,
    mastery[question.skillId ?? ''] ?? 0,
    drawnQuestions.filter((other) => haveSameTemplate(other, question)).length,
    canBeGuessed(question) && drawnQuestions.every(canBeGuessed),
    // The sequence stays new for a lesson that has not been played yet.
    !question.isBankQuestion,
  ];
}

interface DrawOptions {
  count: number;
  mastery: ProgressSnapshot['mastery'];
  /** Takes precedence over the spread. */
  getPriority?(candidate: Candidate, drawn: readonly Candidate[]): Rank;
}

/** Draws up to `count` questions that need at most `MAX_TEXT_COUNT` listening texts. */
export function drawQuestions(
  candidates: readonly Candidate[],
  { count, mastery, getPriority }: DrawOptions,
): Candidate[] {
  const drawn: Candidate[] = [];
  const texts = new Set<Step>();
  const isDrawable = (candidate: Candidate) =>
    !drawn.includes(candidate) &&
    (!candidate.text || texts.has(candidate.text) || texts.size < MAX_TEXT_COUNT);
  while (drawn.length < count) {
    const best = findBestCandidate(candidates.filter(isDrawable), (candidate) => [
      ...(getPriority?.(candidate, drawn) ?? []),
      ...getSpreadRank(candidate, drawn, mastery),
    ]);
    if (!best) break;
    drawn.push(best);
    if (best.text) texts.add(best.text);
  }
  return drawn;
}

/**
 * Seen questions come first, so that the new ones decide the mastery, and the last question cannot be
 * guessed if any cannot. A text and all its questions take the position of the last of them.
 */
function arrangeSteps(drawn: readonly Candidate[]): Step[] {
  const seenFirst = [
    ...drawn.filter(({ recency }) => recency > 0),
    ...drawn.filter(({ recency }) => recency === 0),
  ];
  const last = seenFirst.filter(({ question }) => !canBeGuessed(question)).slice(-1);
  const ordered = [...seenFirst.filter((candidate) => !last.includes(candidate)), ...last];
  return ordered.flatMap(({ question, text }): Step[] => {
    if (!text) return [question];
    const textQuestions = ordered.filter((other) => other.text === text).map((other) => other.question);
    return question === textQuestions.at(-1) ? [text, ...textQuestions] : [];
  });
}

/** `contents` must be in curriculum order. Returns undefined if nothing was drawn. */
export function buildPlan(
  kind: AttemptKind,
  contents: readonly LessonContent[],
  drawn: readonly Candidate[],
): AttemptPlan | undefined {
  const lastCovered = contents
    .filter(({ lesson }) => drawn.some(({ question }) => question.lessonId === lesson.id))
    .at(-1);
  return lastCovered && { kind, lessonId: lastCovered.lesson.id, steps: arrangeSteps(drawn) };
}
