import { z } from 'zod';
import { storableTextSchema, uuidSchema } from '../api/fields';
import type { NumberError } from '../numbers/parse-number';
import { commonPayloadShape, contentTextSchema, mediaUrlSchema } from '../steps/fields';
import { toWesternDigits } from '../text/digits';

export const MAX_ITEM_COUNT = 30;

export const itemIdSchema = storableTextSchema.min(1).max(100);

export const feedbackShape = {
  feedback: contentTextSchema.optional(),
  feedbackAudio: mediaUrlSchema.optional(),
};

export const questionItemSchema = z.object({
  id: itemIdSchema,
  text: contentTextSchema.optional(),
  image: mediaUrlSchema.optional(),
  audio: mediaUrlSchema.optional(),
  /** What a screen reader says for an item that has no text. */
  label: contentTextSchema.optional(),
});
export type QuestionItem = z.infer<typeof questionItemSchema>;

export function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size !== values.length;
}

export function createItemListSchema<Item extends QuestionItem>(itemSchema: z.ZodType<Item>, minCount = 2) {
  return z
    .array(
      itemSchema.refine(({ text, image, audio }) => text || image || audio, 'needs text, image or audio'),
    )
    .min(minCount)
    .max(MAX_ITEM_COUNT)
    .refine((items) => !hasDuplicates(items.map(({ id }) => id)), 'item ids must be unique');
}

export const questionShape = {
  ...commonPayloadShape,
  prompt: contentTextSchema,
  caption: contentTextSchema.optional(),
  hint: contentTextSchema,
  hintAudio: mediaUrlSchema.optional(),
  solution: contentTextSchema.optional(),
  solutionAudio: mediaUrlSchema.optional(),
  sourceSentence: z.object({ stepId: uuidSchema, sentenceIndex: z.int().min(0) }).optional(),
};

export type RequiredFormat = 'integer' | 'decimal' | 'reducedFraction';

/** `malformed` is an answer that the app cannot produce for the question; the others prompt the pupil. */
export type InvalidReason = NumberError | RequiredFormat | 'incomplete' | 'malformed';

export interface IncorrectGrade {
  status: 'incorrect';
  /** The chosen option, the misplaced cards, or the sources of the incorrect links. */
  incorrectItemIds: string[];
  feedback?: string;
  feedbackAudio?: string;
}

/** An invalid answer is not a try: it is never stored and costs nothing. */
export type GradeResult =
  { status: 'correct' } | IncorrectGrade | { status: 'invalid'; reason: InvalidReason };

/** Items that look and sound the same are interchangeable, whatever their ids. */
export function getItemValue({ text, image, audio }: QuestionItem): string {
  return JSON.stringify([toWesternDigits(text?.normalize('NFC') ?? ''), image, text || image ? null : audio]);
}

export function mapItemValues(items: readonly QuestionItem[]): Map<string, string> {
  return new Map(items.map((item) => [item.id, getItemValue(item)]));
}

export function gradeByIncorrectItems(incorrectItemIds: string[]): GradeResult {
  return incorrectItemIds.length === 0 ? { status: 'correct' } : { status: 'incorrect', incorrectItemIds };
}
