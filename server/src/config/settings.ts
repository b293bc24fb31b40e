import { existsSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';
import { CommandError } from '../lib/command';
import { DEFAULT_MEDIA_DIRECTORY, PROJECT_DIRECTORY } from './paths';

export const INVALID_URL_MESSAGE =
  'invalid URL; check the port, and percent-encode special characters in the password (# is %23, / is %2F, ? is %3F)';

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://user:password@localhost:5432/sunbula')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).default(10),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  SMTP_URL: z
    .string('must be set, for example to smtps://user:password@mail.example.org')
    .regex(/^smtps?:\/\//, { error: 'must start with smtp:// or smtps://', abort: true })
    .refine((url) => URL.canParse(url), INVALID_URL_MESSAGE),
  MAIL_FROM: z
    .string('must be set, for example to "Sunbula <no-reply@example.org>"')
    .includes('@', 'must contain an email address'),
  MEDIA_DIRECTORY: z
    .string()
    .transform((directory) => path.resolve(PROJECT_DIRECTORY, directory))
    .refine(existsSync, 'must be an existing directory')
    .default(DEFAULT_MEDIA_DIRECTORY),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Parses the environment and `.env`, in that order of precedence. An empty value counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  dotenv.config({ path: path.join(PROJECT_DIRECTORY, '.env'), quiet: true });
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new CommandError(['Invalid settings. Set them in the environment or in .env:', ...lines].join('\n'));
}
