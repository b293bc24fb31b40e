import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../database/pool';

/** One connection listens and one publishes. */
const CONNECTION_COUNT = 2;

/**
 * The PostgreSQL adapter replaces a lost listening connection without releasing it, which would exhaust
 * any pool. This pool releases such a connection itself.
 */
export function createAdapterPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = createPool(databaseUrl, CONNECTION_COUNT, logger);
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}
