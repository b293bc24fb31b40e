import { useEffect, useMemo, useState } from 'react';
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
  const { index } = useServices().lessonCache;
  return useStore(index.store, () => index.findEntry(lessonId)?.isComplete ?? false);
}
