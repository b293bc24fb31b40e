import type { TemporaryDatabase } from '../support/database';

/** Returns the rows of every table as text, by table name. */
export async function dumpTables(database: TemporaryDatabase): Promise<Record<string, string[]>> {
  const tables = await database.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const columns = tables.map(
    ({ tablename }) => `ARRAY(SELECT table_row::text FROM ${tablename} table_row ORDER BY 1) AS ${tablename}`,
  );
  return (await database.query(`SELECT ${columns}`))[0];
}
