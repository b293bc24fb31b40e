import type { Language } from '@sunbula/core';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Catalog } from './catalog/catalog';
import type { CatalogCache } from './catalog/catalog-cache';
import type { ChallengeScheduler } from './lib/challenge-scheduler';
import type { Mailer } from './lib/mailer';
import type { RankCache } from './lib/rank-cache';
import type { RateLimits } from './lib/rate-limits';
import type { ProgressBatcher } from './progress/progress-batcher';

export interface Dependencies {
  pool: pg.Pool;
  logger: Logger;
  mailer: Mailer;
  getCurrentTime(): Date;
  catalogCache: CatalogCache;
  challengeScheduler: ChallengeScheduler;
  progressBatcher: ProgressBatcher;
  rankCache: RankCache;
  rateLimits: RateLimits;
  notifyLeaderboardChange(challengeIds: readonly string[]): void;
  /** Ends the subscriptions of one session or, without `tokenHash`, of all the family's sessions. */
  disconnectSockets(familyId: string, tokenHash?: Buffer): void;
  mediaDirectory: string;
  webAppDirectory: string;
}

export interface PublicContext {
  dependencies: Dependencies;
  pool: pg.Pool;
  /** The time at which the request arrived. */
  now: Date;
}

/** The request has a bearer token, which the controller must still look up. */
export interface TokenContext extends PublicContext {
  tokenHash: Buffer;
}

export interface FamilyContext extends TokenContext {
  familyId: string;
  language: Language;
  catalog: Catalog;
}
