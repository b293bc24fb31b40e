import { createSerialExecutor } from '../scheduling';
import { readJson, writeJson, type KeyValueStorage } from '../storage/key-value-storage';
import {
  applyClock,
  countAttempt,
  getRemainingLockMs,
  INITIAL_LOCK_STATE,
  MAX_PIN_ATTEMPTS,
  type LockState,
} from './lock-state';

export interface LockStatus {
  remainingAttemptCount: number;
  remainingLockMs: number;
}

/** Outside the `cache/` prefix, so that the lock survives sign-out. */
const getStorageKey = (familyId: string) => `pin-lock/${familyId}`;

/** The stored attempt counter and lock of each family's parent PIN. */
export function createPinLock(storage: KeyValueStorage, getTime = () => Date.now()) {
  const runSerially = createSerialExecutor();
  /** States whose write failed, so that a full disk does not allow unlimited attempts. */
  const unsavedStates = new Map<string, LockState>();

  async function saveState(familyId: string, state: LockState): Promise<void> {
    if (await writeJson(storage, getStorageKey(familyId), state)) unsavedStates.delete(familyId);
    else unsavedStates.set(familyId, state);
  }

  /** Reads storage on every call, because browser tabs share it. */
  async function loadState(familyId: string, now: number): Promise<LockState> {
    const storedState =
      unsavedStates.get(familyId) ??
      (await readJson<LockState>(storage, getStorageKey(familyId))) ??
      INITIAL_LOCK_STATE;
    const state = applyClock(storedState, now);
    if (state !== storedState) await saveState(familyId, state);
    return state;
  }

  return {
    readStatus: (familyId: string) =>
      runSerially(async (): Promise<LockStatus> => {
        const now = getTime();
        const state = await loadState(familyId, now);
        return {
          remainingAttemptCount: MAX_PIN_ATTEMPTS - state.attemptCount,
          remainingLockMs: getRemainingLockMs(state, now),
        };
      }),

    /**
     * Resolves with the result of `comparePin`, or with false while locked. The attempt is stored
     * first, so closing the app during the comparison does not undo it.
     */
    runAttempt: (familyId: string, comparePin: () => Promise<boolean>) =>
      runSerially(async () => {
        const now = getTime();
        const state = await loadState(familyId, now);
        if (getRemainingLockMs(state, now) > 0) return false;
        await saveState(familyId, countAttempt(state, now));
        const isCorrect = await comparePin();
        if (isCorrect) await saveState(familyId, INITIAL_LOCK_STATE);
        return isCorrect;
      }),

    resetAttempts: (familyId: string) => runSerially(() => saveState(familyId, INITIAL_LOCK_STATE)),
  };
}
