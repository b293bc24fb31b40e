import {
  computeAttemptResult,
  gradeParsedAnswer,
  parseAnswer,
  type Answer,
  type GradeResult,
  type IncorrectGrade,
  type InvalidReason,
  type Question,
  type StepAnswer,
  type StepOf,
} from '@sunbula/core';

const TRY_COUNT_FOR_SOLUTION = 2;
const PHRASE_VARIANTS = [0, 1, 2, 3] as const;

export type Verdict = 'correct' | 'incorrect';

interface Guidance {
  /** The hint follows the first incorrect try, the worked solution every later one. */
  stage: 'hint' | 'solution';
  guidance: string;
  guidanceAudio: string | undefined;
}

/** What the player shows and speaks about a question's last try. */
export interface Feedback {
  step: StepOf<'question'>;
  verdict: Verdict;
  /** Consecutive steps and tries get different wording. */
  phraseVariant: (typeof PHRASE_VARIANTS)[number];
  points: number;
  /** Undefined if an edit of the question has changed the try's grade or its items. */
  answer: Answer | undefined;
  /** Undefined once any try is correct. */
  correction: (Omit<IncorrectGrade, 'status'> & Guidance) | undefined;
}

/** False for a complete number that is ambiguous or not in the required format. */
export function isAnswerUnfinished(reason: InvalidReason): boolean {
  return reason === 'empty' || reason === 'unparsable' || reason === 'incomplete';
}

function selectGuidance(question: Question, tryCount: number): Guidance {
  const stage = tryCount >= TRY_COUNT_FOR_SOLUTION ? 'solution' : 'hint';
  return stage === 'solution' && question.solution
    ? { stage, guidance: question.solution, guidanceAudio: question.solutionAudio }
    : { stage, guidance: question.hint, guidanceAudio: question.hintAudio };
}

export function getFeedbackTitleKey({ correction, phraseVariant }: Feedback) {
  if (correction?.stage === 'solution') return 'player.solutionTitle';
  return `player.${correction ? 'encouragement' : 'praise'}.variant${phraseVariant}` as const;
}

interface GradedInput {
  answer: Answer | undefined;
  grade: GradeResult;
}

export function gradeInput(question: Question, input: unknown): GradedInput {
  const answer = parseAnswer(question, input);
  return { answer, grade: gradeParsedAnswer(question, answer) };
}

/** `answer` and `grade` are those of the last of `tries`. */
export function createFeedback(
  step: StepOf<'question'>,
  stepIndex: number,
  tries: readonly StepAnswer[],
  { answer, grade }: GradedInput,
): Feedback {
  const isGradeUnchanged = grade.status === (tries.at(-1)?.isCorrect ? 'correct' : 'incorrect');
  // A resumed try can grade differently after an edit of the question; it then marks nothing.
  const mistakes = grade.status === 'incorrect' ? grade : { incorrectItemIds: [] };
  const isCorrect = tries.some((stepAnswer) => stepAnswer.isCorrect);
  return {
    step,
    verdict: isCorrect ? 'correct' : 'incorrect',
    phraseVariant: PHRASE_VARIANTS[(stepIndex + tries.length) % PHRASE_VARIANTS.length] ?? 0,
    points: computeAttemptResult([step.id], tries).points,
    answer: isGradeUnchanged ? answer : undefined,
    correction: isCorrect ? undefined : { ...mistakes, ...selectGuidance(step.payload, tries.length) },
  };
}

/** Grades the last of the stored `tries` against the question as it is now. Returns undefined without one. */
export function restoreFeedback(step: StepOf<'question'>, stepIndex: number, tries: readonly StepAnswer[]) {
  const lastTry = tries.at(-1);
  return lastTry && createFeedback(step, stepIndex, tries, gradeInput(step.payload, lastTry.answer));
}
