import pg from 'pg';
import { ContentError } from './finding';

const UNDEFINED_TABLE_CODE = '42P01';

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (error) {
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new ContentError(`Cannot connect to PostgreSQL: ${reason}. Check DATABASE_URL.`, { cause });
  }
}

/** Runs `action` on a new connection; closing it after a failure rolls the transaction back. */
export async function runInTransaction<Result>(
  databaseUrl: string,
  action: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query('BEGIN');
    const result = await action(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_TABLE_CODE) throw error;
    throw new ContentError(`The database is not migrated (${error.message}). Run "npm run migrate".`);
  } finally {
    await client.end();
  }
}
