import { z } from 'zod';
import { questionItemSchema } from '../questions/common';
import { commonPayloadShape, contentTextSchema } from './fields';

export const MAX_KEY_WORD_COUNT = 6;

const keyWordSchema = questionItemSchema.omit({ id: true }).extend({
  text: contentTextSchema,
  /** When the narration says the word. */
  startMs: z.number().min(0).optional(),
});
export type KeyWord = z.infer<typeof keyWordSchema>;

export const narrationPayloadSchema = z.object({
  ...commonPayloadShape,
  heading: contentTextSchema.optional(),
  transcript: contentTextSchema,
  caption: contentTextSchema.optional(),
  keyWords: z.array(keyWordSchema).max(MAX_KEY_WORD_COUNT).optional(),
  /** The positions in the narration at which the picture's second and later stages appear. */
  cuesMs: z.array(z.number().min(0)).optional(),
});
