import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  createDatabase,
  dropDatabase,
  readDevelopmentSettings,
  replaceDatabaseName,
} from '../../dev/database';
import { migrateDatabase } from '../../server/src/database/migrations';

export type TemporaryDatabase = Awaited<ReturnType<typeof createEmptyDatabase>>;

/** Creates a database without tables on the PostgreSQL server of DATABASE_URL. */
export async function createEmptyDatabase(serverUrl = readDevelopmentSettings().DATABASE_URL) {
  const name = `sunbula_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  await createDatabase(url);
  const pool = new pg.Pool({ connectionString: url, max: 4 });
  // Dropping the database terminates the idle connections that are still closing.
  pool.on('error', () => {});

  return {
    url,
    pool,
    async query(sql: string, values?: unknown[]) {
      return (await pool.query(sql, values)).rows;
    },
    async drop() {
      await pool.end();
      await dropDatabase(url);
    },
  };
}

/** Creates a migrated database. The caller must call `drop`. */
export async function createTemporaryDatabase(serverUrl?: string): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase(serverUrl);
  await migrateDatabase(database.url);
  return database;
}
