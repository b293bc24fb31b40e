import { z } from 'zod';
import { stripFormatCharacters } from '../text/arabic';
import { toWesternDigits } from '../text/digits';
import { languageSchema, storableTextSchema, timestampSchema, uuidSchema } from './fields';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const emailSchema = z
  .string()
  .overwrite((email) => toWesternDigits(stripFormatCharacters(email)).trim().toLowerCase())
  .max(254, { abort: true })
  .regex(z.regexes.email, 'must be an email address');

/** Makes a password equal across keyboards, which differ in digit set, direction marks and letter composition. */
export function normalizePassword(password: string): string {
  return toWesternDigits(stripFormatCharacters(password).normalize('NFKC'));
}

const newPasswordSchema = z
  .string()
  .overwrite(stripFormatCharacters)
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);
const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** A code of `digitCount` digits, typed in any digit style and with any spacing. */
export function createDigitCodeSchema(digitCount: number) {
  return z
    .string()
    .overwrite((code) => toWesternDigits(stripFormatCharacters(code)).replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${digitCount}}$`), `must be ${digitCount} digits`);
}

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: storableTextSchema.trim().min(1).max(60),
  language: languageSchema.optional(),
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const RESET_CODE_LENGTH = 6;
/** Per email and hour. */
export const MAX_RESET_MAIL_COUNT = 5;
/** A repeated `id` sends no second code. */
export const resetRequestSchema = z.object({ email: emailSchema, id: uuidSchema.optional() });
export const resetConfirmRequestSchema = z.object({
  email: emailSchema,
  code: createDigitCodeSchema(RESET_CODE_LENGTH),
  password: newPasswordSchema,
});

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
export const pinUpdateRequestSchema = passwordConfirmationSchema.extend({
  pinHash: z.string().regex(/^\$2[aby]\$\d\d\$[./A-Za-z0-9]{53}$/, 'must be a bcrypt hash'),
});
export const familyUpdateRequestSchema = z.object({ language: languageSchema });

export const familySchema = z.object({
  id: uuidSchema,
  parentUserId: uuidSchema,
  email: z.string(),
  displayName: z.string(),
  pinHash: z.string().nullable(),
  language: languageSchema,
  createdAt: timestampSchema,
});
export type Family = z.infer<typeof familySchema>;

export const sessionSchema = z.object({ token: z.string(), family: familySchema });
export type Session = z.infer<typeof sessionSchema>;
