import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { leaderboardSubscriptionSchema, type LeaderboardEntry } from '@sunbula/core';
import type pg from 'pg';
import { Server, type Socket } from 'socket.io';
import { authenticateToken } from '../accounts/authentication';
import type { Dependencies } from '../context';
import { requireChild } from '../controllers/child.controller';
import { ApiError, requireFound } from '../http/api-error';
import { computeSha256 } from '../accounts/credentials';
import { reportError } from '../middleware/errors';
import { parseInput } from '../middleware/route-handler';
import { findChallenge } from '../models/challenge.model';
import { listTopEntries } from '../models/leaderboard.model';
import { createAdapterPool } from './adapter-pool';
import { createCoalescer } from './coalescer';
import { limitPacketRate } from './packet-limit';

const UPDATE_INTERVAL_MS = 1000;
const INSTANCE_NOTIFICATION_INTERVAL_MS = 250;
const MAX_PACKET_BYTES = 4096;
export const MAX_SESSION_SOCKET_COUNT = 50;

interface ClientEvents {
  'leaderboard:subscribe'(subscription: unknown, acknowledge: unknown): void;
}
interface ServerEvents {
  'leaderboard:update'(update: { challengeId: string; entries: LeaderboardEntry[] }): void;
}
interface InstanceEvents {
  'leaderboard:change'(challengeId: string): void;
}
type LeaderboardSocket = Socket<ClientEvents, ServerEvents, InstanceEvents>;

/** The room of one session or, without `tokenHash`, of all the family's sessions. */
function getSessionRoom(familyId: string, tokenHash?: Buffer): string {
  return `sessions/${familyId}/${tokenHash?.toString('hex') ?? 'all'}`;
}

function getToken({ handshake }: LeaderboardSocket): string {
  return typeof handshake.auth.token === 'string' ? handshake.auth.token : '';
}

async function authenticateSocket(pool: pg.Pool, socket: LeaderboardSocket) {
  const tokenHash = computeSha256(getToken(socket));
  return { tokenHash, ...(await authenticateToken(pool, tokenHash)) };
}

async function subscribeSocket(
  pool: pg.Pool,
  socket: LeaderboardSocket,
  subscription: unknown,
): Promise<void> {
  const { challengeId, childId } = parseInput(leaderboardSubscriptionSchema, subscription, 'subscription');
  const { familyId, tokenHash } = await authenticateSocket(pool, socket);
  await requireChild({ pool, familyId }, childId);
  requireFound(await findChallenge(pool, challengeId), 'Challenge');
  const sessionRoom = getSessionRoom(familyId, tokenHash);
  const socketIds = socket.nsp.adapter.rooms.get(sessionRoom) ?? new Set();
  if (socketIds.size >= MAX_SESSION_SOCKET_COUNT && !socketIds.has(socket.id))
    throw new ApiError(
      'rateLimited',
      `The limit is ${MAX_SESSION_SOCKET_COUNT} subscribed sockets per session`,
    );
  if (socket.connected) await socket.join([challengeId, getSessionRoom(familyId), sessionRoom]);
}

/**
 * Instances exchange only the id of a changed challenge. Each one reads and sends the entries for its own
 * sockets, so a socket receives at most one update a second however many instances store answers.
 */
export async function createLeaderboardServer(
  databaseUrl: string,
  { pool, logger, runForClient }: Pick<Dependencies, 'pool' | 'logger' | 'runForClient'>,
) {
  const adapterPool = createAdapterPool(databaseUrl, logger);
  const io = new Server<ClientEvents, ServerEvents, InstanceEvents>({
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ error }, 'Socket adapter failed'),
    }),
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_PACKET_BYTES,
    serveClient: false,
  });
  await once(adapterPool, 'acquire');

  const scheduleUpdate = createCoalescer(UPDATE_INTERVAL_MS, async (challengeId) => {
    if (!io.sockets.adapter.rooms.has(challengeId)) return;
    try {
      const entries = await listTopEntries(pool, challengeId);
      io.local.to(challengeId).emit('leaderboard:update', { challengeId, entries });
    } catch (error) {
      logger.warn({ error, challengeId }, 'Leaderboard update failed; retrying');
      scheduleUpdate(challengeId);
    }
  });
  const scheduleNotification = createCoalescer(INSTANCE_NOTIFICATION_INTERVAL_MS, (challengeId) => {
    if (!adapterPool.ending) io.serverSideEmit('leaderboard:change', challengeId);
  });

  io.on('leaderboard:change', scheduleUpdate);
  io.use((socket, next) => {
    runForClient(getToken(socket), () => authenticateSocket(pool, socket)).then(
      () => next(),
      (error: unknown) => next(new Error(reportError(error, logger).code)),
    );
  });
  io.on('connection', (socket) => {
    socket.on('leaderboard:subscribe', async (subscription, acknowledge) => {
      const result = await runForClient(getToken(socket), () =>
        subscribeSocket(pool, socket, subscription),
      ).then(
        () => ({ data: null }),
        (error: unknown) => reportError(error, logger).toFailure(),
      );
      if (typeof acknowledge === 'function') acknowledge(result);
    });
  });

  return {
    attach(httpServer: HttpServer): void {
      io.attach(httpServer).engine.on('connection', limitPacketRate);
    },
    notifyChange(challengeIds: readonly string[]): void {
      for (const challengeId of challengeIds) {
        scheduleUpdate(challengeId);
        scheduleNotification(challengeId);
      }
    },
    disconnectSockets(familyId: string, tokenHash?: Buffer): void {
      io.in(getSessionRoom(familyId, tokenHash)).disconnectSockets(true);
    },
    /** Also closes the attached HTTP server, after its requests in progress. */
    async close(): Promise<void> {
      await io.close();
      await adapterPool.end();
    },
  };
}
