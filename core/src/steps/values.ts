import { z } from 'zod';

/** An editor may write 10 where the format has "10". */
export function acceptJsonNumber(textSchema: z.ZodString) {
  return z.preprocess((value) => (typeof value === 'number' ? String(value) : value), textSchema);
}

export const contentTextSchema = acceptJsonNumber(z.string().trim().min(1));

export const mediaUrlSchema = z
  .string()
  .trim()
  .regex(/^(\/(?!\/)|https?:\/\/)/, 'must be a path such as /media/a.mp3, or an http(s) URL');
