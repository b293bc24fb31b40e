import { existsSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { ContentError } from '../finding';
import { PROJECT_DIRECTORY, STARTER_MEDIA_DIRECTORY } from '../paths';

/** Reads the environment and `.env`, in that order of precedence. An empty value counts as unset. */
export function readSetting(name: string): string | undefined {
  dotenv.config({ path: path.join(PROJECT_DIRECTORY, '.env'), quiet: true });
  return process.env[name] || undefined;
}

export function readMediaDirectory(): string {
  const directory = path.resolve(
    PROJECT_DIRECTORY,
    readSetting('MEDIA_DIRECTORY') ?? STARTER_MEDIA_DIRECTORY,
  );
  if (!existsSync(directory))
    throw new ContentError(`MEDIA_DIRECTORY is ${directory}, which does not exist.`);
  return directory;
}

export function readDatabaseUrl(): string {
  const databaseUrl = readSetting('DATABASE_URL');
  if (!databaseUrl) throw new ContentError('DATABASE_URL must be set in the environment or in .env.');
  return databaseUrl;
}
