import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/context';

/**
 * Returns the URI to load `url` from: undefined while a cached file is being opened. The choice
 * between the device and the server is made once per `url`, so a playing source never changes.
 */
export function useMediaUri(url: string | null | undefined): string | undefined {
  const { media } = useServices();
  const remoteUri = useMemo(
    () => (url && !media.isCached(url) ? media.toAbsoluteUrl(url) : undefined),
    [media, url],
  );
  const [resolved, setResolved] = useState<{ url: string; uri: string }>();

  useEffect(() => {
    if (!url || remoteUri) return;
    let isCurrent = true;
    void media.resolveUri(url).then((uri) => isCurrent && setResolved({ url, uri }));
    return () => {
      isCurrent = false;
    };
  }, [media, url, remoteUri]);

  return remoteUri ?? (resolved?.url === url ? resolved?.uri : undefined);
}

export function useIsLessonAvailableOffline(lessonId: string): boolean {
  const { index, isStored } = useServices().lessonCache;
  return useStore(index.store, () => isStored(lessonId));
}

/** Returns a predicate for the lessons that can be opened now. It changes with the connection and the cache. */
export function useIsPlayable(): (lessonId: string) => boolean {
  const { reachability, lessonCache } = useServices();
  const isOnline = useStore(reachability, (state) => state.isOnline);
  const entries = useStore(lessonCache.index.store, (state) => (isOnline ? undefined : state.entries));
  return useCallback(
    (lessonId) => entries?.some((entry) => entry.lessonId === lessonId && entry.isComplete) ?? true,
    [entries],
  );
}
