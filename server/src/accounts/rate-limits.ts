import { MAX_RESET_MAIL_COUNT } from '@sunbula/core';
import type pg from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { rethrowDatabaseError } from '../database/pool';
import { ApiError } from '../http/api-error';
import { computeSha256, matchPassword, type PasswordMatch } from './credentials';

export const MAX_PASSWORD_FAILURE_COUNT = 10;
/** A whole school may sign up from one address. */
export const MAX_SIGN_UP_COUNT = 500;
export const RESET_CODE_LIFETIME_MINUTES = 30;

/** Counts in PostgreSQL, for all instances. Only the hash of a subject is stored. */
function createRateLimit(pool: pg.Pool, eventName: string, maxCount: number, windowMinutes: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: eventName,
    points: maxCount,
    duration: windowMinutes * 60,
  });
  const getKey = (subject: string) => computeSha256(subject).toString('hex');
  const createError = ({ msBeforeNext }: RateLimiterRes) =>
    new ApiError('rateLimited', `The limit is ${maxCount} ${eventName} in ${windowMinutes} minutes`, {
      retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
    });
  const readState = (subject: string) => limiter.get(getKey(subject)).catch(rethrowDatabaseError);
  const countEvent = (subject: string) => limiter.penalty(getKey(subject)).catch(rethrowDatabaseError);

  return {
    countEvent,
    hasEvents: async (subject: string) => (await readState(subject)) !== null,
    clearEvents: (subject: string) => limiter.delete(getKey(subject)).catch(rethrowDatabaseError),
    async assertBelowLimit(subject: string): Promise<void> {
      const state = await readState(subject);
      if (state?.remainingPoints === 0) throw createError(state);
    },
    /** Counts an event, and rejects if it is over the limit. */
    async admitEvent(subject: string): Promise<void> {
      const state = await countEvent(subject);
      if (state.consumedPoints > maxCount) throw createError(state);
    },
  };
}

export function createRateLimits(pool: pg.Pool) {
  return {
    signInFailures: createRateLimit(pool, 'failed sign-ins per email', MAX_PASSWORD_FAILURE_COUNT, 15),
    // Per session, so that a child who guesses on one device does not lock the parent out of the others.
    confirmationFailures: createRateLimit(
      pool,
      'incorrect passwords per session',
      MAX_PASSWORD_FAILURE_COUNT,
      15,
    ),
    signUps: createRateLimit(pool, 'sign-ups per address', MAX_SIGN_UP_COUNT, 60),
    resetMails: createRateLimit(pool, 'reset codes per email', MAX_RESET_MAIL_COUNT, 60),
    resetRequests: createRateLimit(pool, 'reset code per request id', 1, RESET_CODE_LIFETIME_MINUTES),
  };
}
export type RateLimits = ReturnType<typeof createRateLimits>;

/** Compares `password`, and counts a mismatch against `subject` in `failureLimit`. */
export async function verifyPassword(
  failureLimit: ReturnType<typeof createRateLimit>,
  subject: string,
  passwordHash: string | undefined,
  password: string,
): Promise<PasswordMatch> {
  await failureLimit.assertBelowLimit(subject);
  const match = await matchPassword(passwordHash, password);
  // Concurrent requests may have reached the limit while the hash was computed.
  await failureLimit.assertBelowLimit(subject);
  await (match ? failureLimit.clearEvents(subject) : failureLimit.countEvent(subject));
  return match;
}

export async function clearAccountLimits(
  { signInFailures, resetMails }: RateLimits,
  email: string,
): Promise<void> {
  await Promise.all([signInFailures.clearEvents(email), resetMails.clearEvents(email)]);
}
