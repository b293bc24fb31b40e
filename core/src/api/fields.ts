import { z } from 'zod';

/** Any 8-4-4-4-12 hexadecimal id, as PostgreSQL's uuid type accepts. */
export const uuidSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

export const gradeSchema = z.int().min(1).max(6);

export const languageSchema = z.enum(['ar', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** PostgreSQL stores neither NUL nor, in jsonb, an unpaired surrogate. */
export const storableTextSchema = z
  .string()
  .refine((text) => !/[\0\p{Cs}]/u.test(text), 'must not contain NUL or an unpaired surrogate');

/** The device's clock at send time; the server corrects the request's other timestamps by it. */
export const queuedRequestShape = { sentAt: timestampSchema.optional() };
