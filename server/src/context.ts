import type { Language } from '@sunbula/core';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Catalog } from './catalog/catalog';
import type { CatalogCache } from './catalog/catalog-cache';
import type { ChallengeScheduler } from './challenges/challenge-scheduler';
import type { RunForClient } from './http/client-queues';
import type { Mailer } from './mail/mailer';
import type { MediaStatus } from './media/media-monitor';
import type { RankCache } from './challenges/rank-cache';
import type { RateLimits } from './accounts/rate-limits';

export interface Dependencies {
  pool: pg.Pool;
  logger: Logger;
  mailer: Mailer;
  getCurrentTime(): Date;
  catalogCache: CatalogCache;
  challengeScheduler: ChallengeScheduler;
  rankCache: RankCache;
  rateLimits: RateLimits;
  runForClient: RunForClient;
  checkMedia(): Promise<MediaStatus>;
  notifyLeaderboardChange(challengeIds: readonly string[]): void;
  /** Ends the subscriptions of one session or, without `tokenHash`, of all the family's sessions. */
  disconnectSockets(familyId: string, tokenHash?: Buffer): void;
  mediaDirectory: string;
  webAppDirectory: string;
  /** Express's `trust proxy` list. Without it, X-Forwarded-For is ignored. */
  trustedProxies?: string[];
}

interface BaseContext {
  dependencies: Dependencies;
  pool: pg.Pool;
  /** The time at which the request arrived. */
  now: Date;
}

export interface PublicContext extends BaseContext {
  clientAddress: string;
}

/** The request has a bearer token, which the controller must still look up. */
export interface TokenContext extends BaseContext {
  tokenHash: Buffer;
}

export interface FamilyContext extends TokenContext {
  familyId: string;
  language: Language;
  catalog: Catalog;
}
