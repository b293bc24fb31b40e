import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { CommandError, runWithConnection } from '@sunbula/runtime';
import { runner } from 'node-pg-migrate';
import { MIGRATION_DIRECTORY } from '../config/paths';
import { recheckStoredNicknames } from '../nicknames/stored-nicknames';

const MIGRATION_TABLE = 'schema_migrations';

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
    await recheckStoredNicknames(dbClient);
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
