import { toDateKey } from '@sunbula/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Today's date as YYYY-MM-DD. It also changes on a screen that stays open overnight. */
export function useDateKey(): string {
  return useSyncExternalStore(subscribeToClock, () => toDateKey(new Date()));
}
