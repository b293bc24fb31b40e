import { z } from 'zod';
import {
  columnArithmeticAnswerSchema,
  columnArithmeticSchema,
  gradeColumnArithmetic,
  solveColumns,
  type ColumnArithmeticAnswer,
} from './column-arithmetic';
import type { GradeResult } from './common';
import { dragOrderAnswerSchema, dragOrderSchema, gradeDragOrder, type DragOrderAnswer } from './drag-order';
import {
  fillBlanksAnswerSchema,
  fillBlanksSchema,
  gradeFillBlanks,
  type FillBlanksAnswer,
} from './fill-blanks';
import {
  gradeMultipleChoice,
  multipleChoiceAnswerSchema,
  multipleChoiceSchema,
  type MultipleChoiceAnswer,
} from './multiple-choice';
import {
  gradeNumericInput,
  numericInputAnswerSchema,
  numericInputSchema,
  type NumericInputAnswer,
} from './numeric-input';
import { gradeTapMatch, tapMatchAnswerSchema, tapMatchSchema, type TapMatchAnswer } from './tap-match';
import {
  gradeTapTargets,
  tapTargetsAnswerSchema,
  tapTargetsSchema,
  type TapTargetsAnswer,
} from './tap-targets';
import {
  gradeTracing,
  MAX_TRACE_COUNT,
  traceModel,
  tracingAnswerSchema,
  tracingSchema,
  type TracingAnswer,
} from './tracing';

export const questionSchema = z.discriminatedUnion('type', [
  multipleChoiceSchema,
  dragOrderSchema,
  numericInputSchema,
  tapMatchSchema,
  fillBlanksSchema,
  tapTargetsSchema,
  columnArithmeticSchema,
  tracingSchema,
]);
export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];
export type QuestionOf<Type extends QuestionType> = Extract<Question, { type: Type }>;

export interface AnswerByType {
  multipleChoice: MultipleChoiceAnswer;
  dragOrder: DragOrderAnswer;
  numericInput: NumericInputAnswer;
  tapMatch: TapMatchAnswer;
  fillBlanks: FillBlanksAnswer;
  tapTargets: TapTargetsAnswer;
  columnArithmetic: ColumnArithmeticAnswer;
  tracing: TracingAnswer;
}
export type Answer = AnswerByType[QuestionType];

interface QuestionRules<Type extends QuestionType> {
  answerSchema: z.ZodType<AnswerByType[Type]>;
  gradeAnswer(question: QuestionOf<Type>, answer: AnswerByType[Type]): GradeResult;
  getExpectedAnswer(question: QuestionOf<Type>): AnswerByType[Type];
  /** After this many incorrect tries the step completes as missed. */
  maxTryCount?: number;
}

const QUESTION_RULES: { [Type in QuestionType]: QuestionRules<Type> } = {
  multipleChoice: {
    answerSchema: multipleChoiceAnswerSchema,
    gradeAnswer: gradeMultipleChoice,
    getExpectedAnswer: ({ correctOptionId }) => ({ optionId: correctOptionId }),
  },
  dragOrder: {
    answerSchema: dragOrderAnswerSchema,
    gradeAnswer: gradeDragOrder,
    getExpectedAnswer: ({ correctOrder }) => ({ order: correctOrder }),
  },
  numericInput: {
    answerSchema: numericInputAnswerSchema,
    gradeAnswer: gradeNumericInput,
    getExpectedAnswer: ({ correctValue }) => ({ value: correctValue }),
  },
  tapMatch: {
    answerSchema: tapMatchAnswerSchema,
    gradeAnswer: gradeTapMatch,
    getExpectedAnswer: ({ correctPairs }) => ({ pairs: correctPairs }),
  },
  fillBlanks: {
    answerSchema: fillBlanksAnswerSchema,
    gradeAnswer: gradeFillBlanks,
    getExpectedAnswer: ({ correctTileIds }) => ({ tileIds: correctTileIds }),
  },
  tapTargets: {
    answerSchema: tapTargetsAnswerSchema,
    gradeAnswer: gradeTapTargets,
    getExpectedAnswer: ({ correctTargetIds }) => ({ targetIds: correctTargetIds }),
  },
  columnArithmetic: {
    answerSchema: columnArithmeticAnswerSchema,
    gradeAnswer: gradeColumnArithmetic,
    getExpectedAnswer: solveColumns,
  },
  tracing: {
    answerSchema: tracingAnswerSchema,
    gradeAnswer: gradeTracing,
    getExpectedAnswer: traceModel,
    maxTryCount: MAX_TRACE_COUNT,
  },
};

function getRules<Type extends QuestionType>(type: Type): QuestionRules<Type> {
  return QUESTION_RULES[type];
}

/** Returns `input` without unknown keys, or undefined if it is not an answer to this type of question. */
export function parseAnswer(question: Question, input: unknown): Answer | undefined {
  return getRules(question.type).answerSchema.safeParse(input).data;
}

/** `answer` must be the result of `parseAnswer` for `question`. */
export function gradeParsedAnswer(question: Question, answer: Answer | undefined): GradeResult {
  return answer
    ? getRules(question.type).gradeAnswer(question, answer)
    : { status: 'invalid', reason: 'malformed' };
}

export function gradeAnswer(question: Question, input: unknown): GradeResult {
  return gradeParsedAnswer(question, parseAnswer(question, input));
}

export function getExpectedAnswer(question: Question): Answer {
  return getRules(question.type).getExpectedAnswer(question);
}

export function isQuestionCompleted(question: Question, tries: readonly { isCorrect: boolean }[]): boolean {
  return (
    tries.some(({ isCorrect }) => isCorrect) ||
    tries.length >= (getRules(question.type).maxTryCount ?? Infinity)
  );
}
