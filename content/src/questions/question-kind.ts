import type { Question, QuestionItem } from '@sunbula/core';
import { z } from 'zod';
import type { StepContext } from '../compile/step-context';
import {
  illustrationShape,
  normalizeNumberText,
  pictureSchema,
  positiveIntegerSchema,
  richTextSchema,
  scalarSchema,
  type Item,
} from '../lesson-file/fields';
import type { RichText } from '../lesson-file/rich-text';

/** `field` is the value's path in the lesson file, such as `incorrect.2`. */
export interface QuestionContext extends StepContext {
  compileItem(item: Item, field: string): QuestionItem;
  compileFeedback(text: RichText, field: string): { feedback: string; feedbackAudio: string | undefined };
}

type OmitCommonFields<Payload> = Payload extends unknown ? Omit<Payload, 'prompt' | 'hint'> : never;

/** How one kind of question is written in a lesson file. */
export interface QuestionKind<Schema extends z.ZodType> {
  schema: Schema;
  /** Returns what grading depends on. The step's id is derived from it, so its form must never change. */
  getIdentity(step: z.output<Schema>): unknown;
  /** Whether two cards are equal or a mistake equals the answer. A template drops such a variant. */
  isAmbiguous?(step: z.output<Schema>): boolean;
  compileAnswerFields(step: z.output<Schema>, context: QuestionContext): OmitCommonFields<Question>;
}

export function defineQuestionKind<Schema extends z.ZodType>(kind: QuestionKind<Schema>) {
  return kind;
}

export function createQuestionSchema<Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) {
  return z.strictObject({
    kind: z.literal(kind),
    ...illustrationShape,
    text: richTextSchema,
    hint: richTextSchema,
    solution: richTextSchema,
    solutionImage: pictureSchema.optional(),
    skill: scalarSchema.transform(normalizeNumberText).optional(),
    sentence: positiveIntegerSchema.optional(),
    exercise: positiveIntegerSchema.default(1),
    ...shape,
  });
}
