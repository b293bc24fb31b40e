import path from 'node:path';
import dotenv from 'dotenv';
import { ContentError } from '../finding';
import { PROJECT_DIRECTORY, STARTER_MEDIA_DIRECTORY } from '../paths';

/** Reads the server's settings from the environment and `.env`, in that order of precedence. */
export function readEnvironment(): { databaseUrl: string; mediaDirectory: string } {
  dotenv.config({ path: path.join(PROJECT_DIRECTORY, '.env'), quiet: true });
  const { DATABASE_URL, MEDIA_DIRECTORY } = process.env;
  if (!DATABASE_URL) {
    throw new ContentError(
      'Set DATABASE_URL in the environment or in .env, for example to postgres://user:password@localhost:5432/sunbula.',
    );
  }
  return {
    databaseUrl: DATABASE_URL,
    mediaDirectory: path.resolve(PROJECT_DIRECTORY, MEDIA_DIRECTORY || STARTER_MEDIA_DIRECTORY),
  };
}
