import { CommandError, readSettings, runWithConnection } from '@sunbula/runtime';
import pg from 'pg';
import { settingsSchema } from '../server/src/config/settings';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sunbula_dev';
const INVALID_CATALOG_NAME = '3D000';

export function readDevelopmentSettings() {
  return readSettings(
    settingsSchema
      .partial({ SMTP_URL: true, MAIL_FROM: true })
      .extend({ DATABASE_URL: settingsSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL) }),
  );
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(`DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`),
  );
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = quoteDatabaseName(databaseUrl);
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client
      .query(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`)
      .catch((error: Error) => {
        throw new CommandError(
          `Cannot create the database ${databaseName}: ${error.message}.\n` +
            'Set DATABASE_URL to a login that has the CREATEDB privilege.',
        );
      }),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithConnection(databaseUrl, async () => {});
  } catch (error) {
    const cause = error instanceof CommandError ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError && cause.code === INVALID_CATALOG_NAME)) throw error;
    await createDatabase(databaseUrl);
  }
}
