import { TIME_ZONE } from '@sunbula/core';

/**
 * Limits the wait for further locks until the transaction ends. An editor's open DELETE blocks every foreign
 * key to its rows; a write that waited for it would hold a connection that other requests need.
 */
export const LIMIT_LOCK_WAIT_SQL = "set_config('lock_timeout', '100ms', true)";

/** Returns the SQL of a JSON array with one object for each row of `query`, in order. */
export function toJsonRowsSql(query: string): string {
  return `(SELECT coalesce(json_agg(row), '[]') FROM (${query}) row)`;
}

/** Returns the SQL of the only row of `query` as a JSON object, or of NULL if it has none. */
export function toJsonRowSql(query: string): string {
  return `(SELECT to_json(row) FROM (${query}) row)`;
}

/** Returns the SQL that gives the date of a timestamptz expression, as `toDateKey` does. */
export function formatDateSql(expression: string): string {
  return `(${expression} AT TIME ZONE '${TIME_ZONE}')::date`;
}
