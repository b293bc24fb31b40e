import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from './api-error';
import { computeSha256, verifySecret } from './credentials';
import { rethrowDatabaseError } from './database';

export const MAX_PASSWORD_FAILURE_COUNT = 10;
const PASSWORD_WINDOW_SECONDS = 15 * 60;
export const MAX_RESET_MAIL_COUNT = 5;
const RESET_MAIL_WINDOW_SECONDS = 60 * 60;

export type RateLimits = ReturnType<typeof createRateLimits>;

/** Counts per account, because a school shares one IP address, and in PostgreSQL, for all instances. */
export function createRateLimits(pool: pg.Pool) {
  const createLimiter = (keyPrefix: string, points: number, duration: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });
  const passwordFailures = createLimiter('password', MAX_PASSWORD_FAILURE_COUNT, PASSWORD_WINDOW_SECONDS);
  const resetMails = createLimiter('reset', MAX_RESET_MAIL_COUNT, RESET_MAIL_WINDOW_SECONDS);
  const getKey = (email: string) => computeSha256(email).toString('hex');

  async function assertBelowFailureLimit(key: string): Promise<void> {
    const state = await passwordFailures.get(key).catch(rethrowDatabaseError);
    if (!state || state.remainingPoints > 0) return;
    const retryAfterSeconds = Math.ceil(state.msBeforeNext / 1000);
    throw new ApiError('rateLimited', `Too many incorrect passwords; retry in ${retryAfterSeconds} seconds`, {
      retryAfterSeconds,
    });
  }

  return {
    async verifyPassword(
      email: string,
      passwordHash: string | undefined,
      password: string,
    ): Promise<boolean> {
      const key = getKey(email);
      await assertBelowFailureLimit(key);
      const isCorrect = await verifySecret(passwordHash, password);
      // Concurrent requests may have reached the limit while the hash was computed.
      await assertBelowFailureLimit(key);
      await (isCorrect ? passwordFailures.delete(key) : passwordFailures.penalty(key)).catch(
        rethrowDatabaseError,
      );
      return isCorrect;
    },

    /** Counts a reset mail and reports whether it is within the limit. */
    async consumeResetMail(email: string): Promise<boolean> {
      const state = await resetMails.penalty(getKey(email)).catch(rethrowDatabaseError);
      return state.consumedPoints <= MAX_RESET_MAIL_COUNT;
    },

    async clearAccount(email: string): Promise<void> {
      const key = getKey(email);
      await Promise.all([passwordFailures.delete(key), resetMails.delete(key)]).catch(rethrowDatabaseError);
    },
  };
}
