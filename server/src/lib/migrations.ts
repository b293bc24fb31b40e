import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { MIGRATION_DIRECTORY } from '../config/paths';
import { INVALID_URL_MESSAGE } from '../config/settings';
import { CommandError } from './command';

const MIGRATION_TABLE = 'schema_migrations';

function describeConnectionError(error: unknown): string {
  if (error instanceof AggregateError) return describeConnectionError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return 'code' in error && error.code === 'ERR_INVALID_URL' ? INVALID_URL_MESSAGE : error.message;
}

/** Runs `action` on a new connection. A connection failure becomes a CommandError with that `cause`. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  let client: pg.Client;
  try {
    client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
    await client.connect();
  } catch (cause) {
    throw new CommandError(
      `Cannot connect to PostgreSQL: ${describeConnectionError(cause)}.\n` +
        'Check that PostgreSQL is running, and set DATABASE_URL in the environment or in .env:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE',
      { cause },
    );
  }
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations in one transaction and returns their names. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return runWithConnection(databaseUrl, async (dbClient) => {
    const migrations = await runner({
      dbClient,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATION_TABLE,
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: { info: () => {}, warn: console.warn, error: console.error },
    });
    return migrations.map(({ name }) => name);
  });
}

export function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (client) => {
    const table = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATION_TABLE]);
    const appliedMigrations = table.rowCount
      ? (await client.query<{ name: string }>(`SELECT name FROM ${MIGRATION_TABLE}`)).rows
      : [];
    const pendingNames = (await readdir(MIGRATION_DIRECTORY))
      .map((fileName) => path.parse(fileName).name)
      .filter((name) => !appliedMigrations.some((migration) => migration.name === name));
    if (pendingNames.length > 0)
      throw new CommandError(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`);
  });
}
