import { createStore } from 'zustand/vanilla';
import { computeRetryDelay } from '../scheduling';

/** Starts the back-off at 2 to 4 seconds, after the queue worker's first retries. */
const INITIAL_FAILURE_COUNT = 3;

/** Tracks whether the API answers, and calls `probeServer` with back-off while it does not. */
export function createReachability(probeServer: () => Promise<unknown>) {
  const store = createStore(() => ({ isOnline: true }));
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleProbe(failureCount: number): void {
    probeTimer = setTimeout(() => {
      scheduleProbe(failureCount + 1);
      void probeServer();
    }, computeRetryDelay(failureCount));
  }

  function setOnline(isOnline: boolean): void {
    if (isOnline === store.getState().isOnline) return;
    clearTimeout(probeTimer);
    if (!isOnline) scheduleProbe(INITIAL_FAILURE_COUNT);
    store.setState({ isOnline });
  }

  return { store, setOnline };
}
