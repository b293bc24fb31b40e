export const MAX_PIN_ATTEMPTS = 5;
export const LOCK_DURATION_MS = 5 * 60_000;

/** Times are readings of the device clock in epoch milliseconds. */
export interface LockState {
  /** Attempts since the last correct PIN or expired lock. */
  attemptCount: number;
  lockedAt?: number;
  /** The earliest reading before `lockedAt`, which only a clock set backward produces. */
  rewoundAt?: number;
}

export const INITIAL_LOCK_STATE: LockState = { attemptCount: 0 };

/**
 * While the clock is before `lockedAt`, the lock counts from `rewoundAt`. Setting the clock backward,
 * or correcting it afterwards, therefore neither ends the lock nor extends it by the clock's error.
 */
export function getRemainingLockMs({ lockedAt, rewoundAt = Infinity }: LockState, now: number): number {
  if (lockedAt === undefined) return 0;
  const startedAt = now >= lockedAt ? lockedAt : Math.min(rewoundAt, now);
  return Math.max(0, startedAt + LOCK_DURATION_MS - now);
}

/** Clears an expired lock and records a clock set backward. Returns `state` itself if neither applies. */
export function applyClock(state: LockState, now: number): LockState {
  if (state.lockedAt === undefined) return state;
  if (getRemainingLockMs(state, now) === 0) return INITIAL_LOCK_STATE;
  return now < (state.rewoundAt ?? state.lockedAt) ? { ...state, rewoundAt: now } : state;
}

/** Counts an attempt on an unlocked `state` as incorrect. A correct PIN then resets the state. */
export function countAttempt(state: LockState, now: number): LockState {
  const attemptCount = state.attemptCount + 1;
  return attemptCount < MAX_PIN_ATTEMPTS ? { attemptCount } : { attemptCount, lockedAt: now };
}
