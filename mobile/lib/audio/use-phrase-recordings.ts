import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/lib/services';

/** Fetches the recorded phrases when the app starts and when it reconnects. */
export function usePhraseRecordings(): void {
  const { lessonCache, reachability } = useServices();
  const isOnline = useStore(reachability, (state) => state.isOnline);
  useEffect(() => {
    if (isOnline) void lessonCache.phraseRecordings.refreshRecordings();
  }, [isOnline, lessonCache]);
}
