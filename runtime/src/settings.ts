import { existsSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';
import { CommandError } from './command';
import { PROJECT_DIRECTORY, STARTER_MEDIA_DIRECTORY } from './paths';

export const INVALID_URL_MESSAGE =
  'invalid URL; check the port, and percent-encode special characters in the password (# is %23, / is %2F, ? is %3F)';

export const commonSettingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://user:password@localhost:5432/sunbula')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  MEDIA_DIRECTORY: z
    .string()
    .transform((directory) => path.resolve(PROJECT_DIRECTORY, directory))
    .refine(existsSync, 'must be an existing directory')
    .default(STARTER_MEDIA_DIRECTORY),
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

export function readDatabaseUrl(): string {
  return readSettings(commonSettingsSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
}

export function readMediaDirectory(): string {
  return readSettings(commonSettingsSchema.pick({ MEDIA_DIRECTORY: true })).MEDIA_DIRECTORY;
}
