import { z } from 'zod';
import { containsPhoneNumber } from '../names/nickname';
import { AVATAR_IDS } from '../rewards/avatars';
import { gradeSchema, timestampSchema, uuidSchema } from './fields';
import { containsLetter, createNameSchema } from './name-field';

const LETTER_MESSAGE = 'must contain a letter';

export const childRequestSchema = z.object({
  firstName: createNameSchema(1, 30).refine(containsLetter, LETTER_MESSAGE),
  grade: gradeSchema,
  // A bare phone number is left to the nickname rules, whose error names the cause.
  nickname: createNameSchema(3, 16).refine(
    (nickname) => containsLetter(nickname) || containsPhoneNumber(nickname),
    LETTER_MESSAGE,
  ),
  avatarId: z.enum(AVATAR_IDS),
});
export type ChildRequest = z.infer<typeof childRequestSchema>;

/** With `id`, the request is safe to repeat. */
export const newChildRequestSchema = childRequestSchema.extend({ id: uuidSchema.optional() });
export type NewChildRequest = z.infer<typeof newChildRequestSchema>;

export const childSchema = childRequestSchema.extend({
  id: uuidSchema,
  familyId: uuidSchema,
  firstName: z.string(),
  nickname: z.string(),
  /** What leaderboards show in place of a stored nickname that today's rules reject. */
  nicknameAlias: z.string().nullish(),
  points: z.int(),
  createdAt: timestampSchema,
});
export type Child = z.infer<typeof childSchema>;
