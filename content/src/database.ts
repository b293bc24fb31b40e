import pg from 'pg';
import { ContentError } from './finding';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_TABLE = '42P01';

/** Runs `action` on a new connection. Closing it rolls back a transaction that `action` left open. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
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
