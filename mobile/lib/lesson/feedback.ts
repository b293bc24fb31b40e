import {
  gradeAnswer,
  parseAnswer,
  type Answer,
  type IncorrectGrade,
  type InvalidReason,
  type Question,
  type StepAnswer,
} from '@sunbula/core';

const TRY_COUNT_FOR_SOLUTION = 2;
const PHRASE_VARIANTS = [0, 1, 2, 3] as const;

export interface Correction extends Omit<IncorrectGrade, 'status'> {
  /** The hint follows the first incorrect try, the worked solution every later one. */
  stage: 'hint' | 'solution';
  guidance: string;
  guidanceAudio: string | undefined;
}

/** Returns the answer of the last of `tries`, unless an edit of `question` has changed its grade or its items. */
export function findLastAnswer(question: Question, tries: readonly StepAnswer[]): Answer | undefined {
  const lastTry = tries.at(-1);
  if (!lastTry) return undefined;
  const storedStatus = lastTry.isCorrect ? 'correct' : 'incorrect';
  return gradeAnswer(question, lastTry.answer).status === storedStatus
    ? parseAnswer(question, lastTry.answer)
    : undefined;
}

/** False for a complete number that is ambiguous or not in the required format. */
export function isAnswerUnfinished(reason: InvalidReason): boolean {
  return reason === 'empty' || reason === 'unparsable' || reason === 'incomplete';
}

/** Describes the last of `tries` if it is incorrect. */
export function describeCorrection(question: Question, tries: readonly StepAnswer[]): Correction | undefined {
  const lastTry = tries.at(-1);
  if (!lastTry || tries.some(({ isCorrect }) => isCorrect)) return undefined;
  const grade = gradeAnswer(question, lastTry.answer);
  const stage = tries.length >= TRY_COUNT_FOR_SOLUTION ? 'solution' : 'hint';
  return {
    // A resumed try can grade differently after an edit of the question; it then marks nothing.
    ...(grade.status === 'incorrect' ? grade : { incorrectItemIds: [] }),
    stage,
    ...(stage === 'solution' && question.solution
      ? { guidance: question.solution, guidanceAudio: question.solutionAudio }
      : { guidance: question.hint, guidanceAudio: question.hintAudio }),
  };
}

/** Consecutive steps and tries get different wording. */
export function getPhraseVariant(stepIndex: number, tryCount: number) {
  return PHRASE_VARIANTS[(stepIndex + tryCount) % PHRASE_VARIANTS.length] ?? 0;
}
