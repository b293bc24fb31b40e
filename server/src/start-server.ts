import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { CommandError } from '@sunbula/runtime';
import { createApp } from './app';
import { createCatalogCache } from './catalog/catalog-cache';
import type { Dependencies } from './context';
import { createChallengeScheduler } from './challenges/challenge-scheduler';
import { createPool } from './database/pool';
import { createClientQueues } from './http/client-queues';
import { createMediaMonitor } from './media/media-monitor';
import { createHttpServer } from './http/http-server';
import { assertDatabaseIsMigrated } from './database/migrations';
import { createRankCache } from './challenges/rank-cache';
import { createRateLimits } from './accounts/rate-limits';
import { getCatalogVersion } from './models/curriculum.model';
import { deleteExpiredRows } from './models/maintenance.model';
import { createLeaderboardServer } from './realtime/leaderboard-socket';

const MAINTENANCE_INTERVAL_MS = 60_000;
const DRAIN_TIMEOUT_MS = 5000;
const DRAIN_POLL_INTERVAL_MS = 50;

export interface ServerOptions extends Pick<
  Dependencies,
  'logger' | 'mailer' | 'getCurrentTime' | 'mediaDirectory' | 'webAppDirectory' | 'trustedProxies'
> {
  databaseUrl: string;
  poolSize: number;
  port: number;
  /** Defaults to all interfaces. */
  host?: string;
}

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes all connections. */
  close(): Promise<void>;
}

async function runMaintenance({
  pool,
  catalogCache,
  challengeScheduler,
  checkMedia,
  getCurrentTime,
}: Dependencies) {
  await checkMedia();
  await catalogCache.getCatalog(await getCatalogVersion(pool));
  await challengeScheduler.synchronize(getCurrentTime());
  await deleteExpiredRows(pool, getCurrentTime());
}

export async function startServer({
  databaseUrl,
  poolSize,
  port,
  host,
  ...adapters
}: ServerOptions): Promise<RunningServer> {
  const { logger } = adapters;
  await assertDatabaseIsMigrated(databaseUrl);
  const pool = createPool(databaseUrl, poolSize, logger);
  const runForClient = createClientQueues();
  const leaderboardServer = await createLeaderboardServer(databaseUrl, { pool, logger, runForClient });
  const dependencies: Dependencies = {
    ...adapters,
    pool,
    catalogCache: createCatalogCache(pool, logger),
    challengeScheduler: createChallengeScheduler(pool),
    rankCache: createRankCache(pool),
    rateLimits: createRateLimits(pool),
    runForClient,
    checkMedia: createMediaMonitor(adapters.mediaDirectory, logger),
    notifyLeaderboardChange: leaderboardServer.notifyChange,
    disconnectSockets: leaderboardServer.disconnectSockets,
  };
  await runMaintenance(dependencies);
  const maintenanceTimer = setInterval(() => {
    runMaintenance(dependencies).catch((error: unknown) => logger.warn({ error }, 'Maintenance failed'));
  }, MAINTENANCE_INTERVAL_MS);

  const httpServer = createHttpServer(createApp(dependencies));
  leaderboardServer.attach(httpServer);

  async function close(): Promise<void> {
    clearInterval(maintenanceTimer);
    // A keep-alive connection stays open after its last response unless it is closed while idle.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await leaderboardServer.close();
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
    await pool.end();
  }

  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (cause) {
    await close();
    throw new CommandError(`Cannot listen on port ${port} (${String(cause)}). Set PORT to a free port.`);
  }
  return { port: (httpServer.address() as AddressInfo).port, close };
}
