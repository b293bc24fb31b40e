import type { AttemptKind } from '../api/attempts';
import type { Lesson } from '../api/curriculum';
import type { ProgressSnapshot } from '../api/progress';
import { findSourceText } from '../listening/source-text';
import { shuffleItems, type RandomSource } from '../numbers/random';
import { getQuestionKey, splitQuestionKeys } from '../progress/question-history';
import type { Step, StepOf } from '../steps/step';

export interface LessonContent {
  lesson: Lesson;
  /** The sequence. */
  steps: readonly Step[];
  /** The bank. */
  questions: readonly Step[];
}

export interface AttemptPlan {
  kind: AttemptKind;
  lessonId: string;
  steps: Step[];
}

export interface LessonSelection {
  /** The lessons whose content the plan needs, in curriculum order. */
  lessons: Lesson[];
  /** The lessons that were left out because they are not available. */
  omittedLessons: Lesson[];
}

/** A question that can be drawn, with the child's history of it. */
export interface Candidate {
  question: StepOf<'question'>;
  /** The listening text that must precede the question. */
  text: Step | undefined;
  /** 0 if the question is unseen; otherwise from 1 for the least recently seen question of its lesson. */
  recency: number;
  isMissed: boolean;
}

/** Lists the sequence and bank questions of `contents` in random order, except those whose text is missing. */
export function listCandidates(
  contents: readonly LessonContent[],
  { questionHistory }: Pick<ProgressSnapshot, 'questionHistory'>,
  random: RandomSource,
): Candidate[] {
  const candidates = contents.flatMap(({ lesson, steps, questions }) => {
    const seenKeys = splitQuestionKeys(questionHistory[lesson.id]?.seen);
    const missedKeys = splitQuestionKeys(questionHistory[lesson.id]?.missed);
    return [...steps, ...questions]
      .filter((step) => step.kind === 'question')
      .map((question) => ({
        question,
        text: findSourceText(steps, question)?.step,
        recency: seenKeys.indexOf(getQuestionKey(question.id)) + 1,
        isMissed: missedKeys.includes(getQuestionKey(question.id)),
      }))
      .filter(({ question, text }) => text || !question.payload.sourceSentence);
  });
  return shuffleItems(candidates, random);
}

/** Compared from the first element on; the lower value wins, and false is lower than true. */
export type Rank = readonly (number | boolean)[];

function compareRanks(left: Rank, right: Rank): number {
  const index = left.findIndex((value, position) => value !== right[position]);
  return index === -1 ? 0 : Number(left[index]) - Number(right[index]);
}

/** Returns the first candidate with the lowest rank. */
export function findBestCandidate(
  candidates: readonly Candidate[],
  getRank: (candidate: Candidate) => Rank,
): Candidate | undefined {
  let best: { candidate: Candidate; rank: Rank } | undefined;
  for (const candidate of candidates) {
    const rank = getRank(candidate);
    if (!best || compareRanks(rank, best.rank) < 0) best = { candidate, rank };
  }
  return best?.candidate;
}

export function haveSameTemplate(left: StepOf<'question'>, right: StepOf<'question'>): boolean {
  return (
    Boolean(left.templateKey) && left.templateKey === right.templateKey && left.lessonId === right.lessonId
  );
}

/** Whether one tap, or one of two arrangements, answers the question. */
export function canBeGuessed({ payload }: StepOf<'question'>): boolean {
  switch (payload.type) {
    case 'multipleChoice':
      return true;
    case 'dragOrder':
      return payload.items.length <= 2;
    case 'tapMatch':
      return payload.correctPairs.length <= 2;
    case 'fillBlanks':
      return payload.correctTileIds.length === 1 || payload.tiles.length <= 2;
    case 'tapTargets':
      return payload.correctTargetIds.length === 1;
    default:
      return false;
  }
}
