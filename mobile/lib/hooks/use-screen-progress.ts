import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useServices } from '@/lib/services';
import { useProgressRefresh } from '@/lib/sync/hooks';

/**
 * A child's progress for a screen that stays mounted under the player. It follows changes only while
 * focused, so an answer does not re-render hidden screens, and it refreshes on regaining focus.
 */
export function useScreenProgress(childId: string) {
  const { progress, recorder } = useServices().sync;
  const isFocused = useIsFocused();
  const { error, refetch } = useProgressRefresh(childId);
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? progress.store.subscribe(listener) : () => undefined),
    [progress, isFocused],
  );
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, refetch]);
  return { data: useSyncExternalStore(subscribe, () => recorder.getProgress(childId)), error, refetch };
}
