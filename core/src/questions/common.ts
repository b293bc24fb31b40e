import { z } from 'zod';
import { storableTextSchema, uuidSchema } from '../api/fields';
import type { ColumnMistake } from '../columns/grid';
import type { NumberError } from '../numbers/parse-number';
import { commonPayloadShape, contentTextSchema, mediaUrlSchema, pictureShape } from '../steps/fields';
import { pictureSchema } from '../steps/picture';
import { toWesternDigits } from '../text/digits';
import type { TracingMistake } from './tracing/grade-trace';

export const MAX_ITEM_COUNT = 30;

export const itemIdSchema = storableTextSchema.min(1).max(100);

export const feedbackShape = {
  feedback: contentTextSchema.optional(),
  feedbackAudio: mediaUrlSchema.optional(),
};

export const questionItemSchema = z.object({
  id: itemIdSchema,
  text: contentTextSchema.optional(),
  ...pictureShape,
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
      itemSchema.refine(
        ({ text, picture, image, audio }) => text || picture || image || audio,
        'needs text, picture, image or audio',
      ),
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
  solutionPicture: pictureSchema.optional(),
  sourceSentence: z.object({ stepId: uuidSchema, sentenceIndex: z.int().min(0) }).optional(),
};

export type RequiredFormat = 'integer' | 'decimal' | 'reducedFraction';

/** `malformed` is an answer that the app cannot produce for the question; the others prompt the pupil. */
export type InvalidReason = NumberError | RequiredFormat | 'incomplete' | 'missingSeparator' | 'malformed';

/** A mistake that the grader recognizes by itself. The app has a sentence for each. */
export type Mistake = ColumnMistake | TracingMistake | 'missingTargets';

export interface IncorrectGrade {
  status: 'incorrect';
  /** The incorrect options, cards, tiles or cell, or the sources of the incorrect links. */
  incorrectItemIds: string[];
  mistake?: Mistake;
  feedback?: string;
  feedbackAudio?: string;
}

/** An invalid answer is not a try: it is never stored and costs nothing. */
export type GradeResult =
  { status: 'correct' } | IncorrectGrade | { status: 'invalid'; reason: InvalidReason };

/** Items that look and sound the same are interchangeable, whatever their ids. */
export function getItemValue({ text, picture, image, audio }: QuestionItem): string {
  const appearance = picture ? toWesternDigits(picture.source) : image;
  return JSON.stringify([
    toWesternDigits(text?.normalize('NFC') ?? ''),
    appearance,
    text || appearance ? null : audio,
  ]);
}

export function mapItemValues(items: readonly QuestionItem[]): Map<string, string> {
  return new Map(items.map((item) => [item.id, getItemValue(item)]));
}

export function gradeByIncorrectItems(incorrectItemIds: string[]): GradeResult {
  return incorrectItemIds.length === 0 ? { status: 'correct' } : { status: 'incorrect', incorrectItemIds };
}

type ItemFeedback = Pick<IncorrectGrade, 'feedback' | 'feedbackAudio'>;

/** Returns the feedback of the first of `incorrectItemIds` that has any. */
export function selectFeedback(
  items: (QuestionItem & ItemFeedback)[],
  incorrectItemIds: string[],
): ItemFeedback {
  const incorrectItems = incorrectItemIds.map((itemId) => items.find(({ id }) => id === itemId));
  const { feedback, feedbackAudio } = incorrectItems.find((item) => item?.feedback) ?? {};
  return { feedback, feedbackAudio };
}
