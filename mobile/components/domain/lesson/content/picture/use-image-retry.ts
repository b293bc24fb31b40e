import { useEffect, useState } from 'react';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { computeRetryDelay } from '@/lib/scheduling';
import { useSyncStatus } from '@/lib/sync/hooks';

export interface ImageRetry {
  hasFailed: boolean;
  /** A changed key remounts a failed image, which requests it again. */
  getKey(url: string): number;
  getHandlers(url: string): { onError(): void; onLoad(): void };
  retryFailedImages(): void;
}

/** Tracks which of a picture's image files failed to load. */
export function useImageRetry(): ImageRetry {
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const [retryCounts, setRetryCounts] = useState<Partial<Record<string, number>>>({});
  return {
    hasFailed: failedUrls.length > 0,
    getKey: (url) => retryCounts[url] ?? 0,
    getHandlers: (url) => ({
      onError: () => setFailedUrls((urls) => (urls.includes(url) ? urls : [...urls, url])),
      onLoad: () =>
        setFailedUrls((urls) => (urls.includes(url) ? urls.filter((other) => other !== url) : urls)),
    }),
    retryFailedImages: () =>
      setRetryCounts((counts) => ({
        ...counts,
        ...Object.fromEntries(failedUrls.map((url) => [url, (counts[url] ?? 0) + 1])),
      })),
  };
}

/** Calls `retry` with exponential backoff while the device is online. Reconnecting resets the delay. */
export function useRetrySchedule(retry: () => void): void {
  const { isOnline } = useSyncStatus();
  const retryLatest = useStableCallback(retry);
  useEffect(() => {
    if (!isOnline) return;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRetry(failureCount: number) {
      timer = setTimeout(() => {
        retryLatest();
        scheduleRetry(failureCount + 1);
      }, computeRetryDelay(failureCount));
    }
    scheduleRetry(1);
    return () => clearTimeout(timer);
  }, [isOnline, retryLatest]);
}
