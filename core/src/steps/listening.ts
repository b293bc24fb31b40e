import { z } from 'zod';
import { splitWords } from '../text/arabic';
import { commonPayloadShape, contentTextSchema, mediaUrlSchema, pictureShape } from './fields';

const millisecondsSchema = z.number().min(0);

const timeRangeSchema = z.object({ startMs: millisecondsSchema, endMs: millisecondsSchema });
export type TimeRange = z.infer<typeof timeRangeSchema>;

function isOrderedRange({ startMs = 0, endMs = Infinity }: Partial<TimeRange>): boolean {
  return startMs <= endMs;
}
const RANGE_ERROR = { path: ['endMs'], message: 'must not be less than startMs' };

const sentenceSchema = timeRangeSchema
  .partial()
  .extend({
    text: contentTextSchema,
    translation: contentTextSchema.optional(),
    speaker: contentTextSchema.optional(),
    words: z.array(timeRangeSchema.refine(isOrderedRange, RANGE_ERROR)).optional(),
  })
  .refine(isOrderedRange, RANGE_ERROR)
  .refine(({ text, words }) => !words || words.length === splitWords(text).length, {
    path: ['words'],
    message: 'must have one entry per whitespace-separated token of text',
  });
export type ListeningSentence = z.infer<typeof sentenceSchema>;

const glossaryEntrySchema = z.object({
  word: contentTextSchema,
  meaning: contentTextSchema,
  ...pictureShape,
  audio: mediaUrlSchema.optional(),
});
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;

export const listeningPayloadSchema = z.object({
  ...commonPayloadShape,
  title: contentTextSchema.optional(),
  listenFirst: z.boolean().optional(),
  sentences: z.array(sentenceSchema).min(1),
  glossary: z.array(glossaryEntrySchema).optional(),
});
export type ListeningPayload = z.infer<typeof listeningPayloadSchema>;
