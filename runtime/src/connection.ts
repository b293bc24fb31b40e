import pg from 'pg';
import { CommandError } from './command';
import { INVALID_URL_MESSAGE } from './settings';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_TABLE = '42P01';

function describeConnectionError(error: unknown): string {
  if (error instanceof AggregateError) return describeConnectionError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return 'code' in error && error.code === 'ERR_INVALID_URL' ? INVALID_URL_MESSAGE : error.message;
}

async function openConnection(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (cause) {
    throw new CommandError(
      `Cannot connect to PostgreSQL: ${describeConnectionError(cause)}.\n` +
        'Check that PostgreSQL is running, and set DATABASE_URL in the environment or in .env:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE',
      { cause },
    );
  }
}

/**
 * Runs `action` on a new connection. Closing it rolls back a transaction that `action` left open.
 * A connection failure becomes a CommandError with that `cause`.
 */
export async function runWithConnection<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await openConnection(databaseUrl);
  try {
    return await action(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE)) throw error;
    throw new CommandError(`The database is not migrated: ${error.message}. Run npm run migrate.`);
  } finally {
    await client.end();
  }
}

/** A backup and the deletion of media files exclude each other, so that a backup has every file of its rows. */
export async function runWithMediaLock<Result>(
  client: pg.ClientBase,
  action: () => Promise<Result>,
): Promise<Result> {
  await client.query(`SELECT pg_advisory_lock(hashtext('media'))`);
  return action().finally(() => client.query(`SELECT pg_advisory_unlock(hashtext('media'))`));
}
