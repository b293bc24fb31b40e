import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import pg from 'pg';
import { ContentError } from '../finding';
import { STARTER_MEDIA_DIRECTORY } from '../paths';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_TABLE = '42P01';

/** Reads the environment and `.env`, in that order of precedence. An empty value counts as unset. */
function readSetting(name: string): string | undefined {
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

/** Runs `action` with a connection to DATABASE_URL. */
export async function runWithDatabase<Result>(
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const connectionString = readSetting('DATABASE_URL');
  if (!connectionString) throw new ContentError('DATABASE_URL must be set in the environment or in .env.');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ContentError(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    return await action(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE)) throw error;
    throw new ContentError(`The database is not migrated: ${error.message}. Run npm run migrate.`);
  } finally {
    await client.end();
  }
}
