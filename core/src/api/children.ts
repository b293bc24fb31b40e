import { z } from 'zod';
import { normalizeText, stripFormatCharacters } from '../text/arabic';
import { gradeSchema, storableTextSchema, timestampSchema, uuidSchema } from './fields';

export const AVATAR_IDS = Array.from({ length: 12 }, (_, index) => `avatar-${index + 1}`);
const MIN_NICKNAME_LENGTH = 3;

const nameSchema = storableTextSchema.overwrite((name) =>
  stripFormatCharacters(name).replace(/\s+/g, ' ').trim(),
);

export const childRequestSchema = z.object({
  firstName: nameSchema.min(1).max(30),
  grade: gradeSchema,
  nickname: nameSchema
    .min(MIN_NICKNAME_LENGTH)
    .max(16)
    .refine(
      (nickname) => normalizeText(nickname).length >= MIN_NICKNAME_LENGTH,
      `must have ${MIN_NICKNAME_LENGTH} characters beside tashkeel and tatweel`,
    ),
  avatarId: z.enum(AVATAR_IDS),
});
export type ChildRequest = z.infer<typeof childRequestSchema>;

export const childSchema = childRequestSchema.extend({
  id: uuidSchema,
  familyId: uuidSchema,
  points: z.int(),
  createdAt: timestampSchema,
});
export type Child = z.infer<typeof childSchema>;
