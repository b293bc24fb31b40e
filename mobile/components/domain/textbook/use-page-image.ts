import type { ViewerPage } from '@sunbula/core';
import type { ImageLoadEventData } from 'expo-image';
import { useCallback, useEffect, useState } from 'react';
import type { Size } from './zoom-geometry';

/** After this time the pupil gets a retry button; the request continues and may still succeed. */
const LOAD_TIMEOUT_MS = 15_000;

/** The load state of a page's image. `size` is undefined until an unregistered image has loaded. */
export function usePageImage({ width, height }: ViewerPage) {
  const [size, setSize] = useState<Size | undefined>(width && height ? { width, height } : undefined);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [retryCount, setRetryCount] = useState(0);

  const handleError = useCallback(() => setStatus('failed'), []);
  const handleLoad = useCallback(({ source }: ImageLoadEventData) => {
    if (!(source.width > 0 && source.height > 0)) return setStatus('failed');
    setSize((knownSize) =>
      knownSize?.width === source.width && knownSize.height === source.height
        ? knownSize
        : { width: source.width, height: source.height },
    );
    setStatus('loaded');
  }, []);
  const retryLoad = useCallback(() => {
    setStatus('loading');
    setRetryCount((count) => count + 1);
  }, []);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(handleError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, handleError]);

  return { size, status, retryCount, handleLoad, handleError, retryLoad };
}
