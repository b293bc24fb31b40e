import { useEffect, useState } from 'react';
import { usePlaybackStatus } from '@/lib/audio/hooks';
import type { Playback } from '@/lib/audio/playback';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';

/** Each read of the position blocks on Android's main thread. */
const POLL_INTERVAL_MS = 150;

/** Counts the entries of `cuesMs` that `playback` has reached. After its end the count is Infinity. */
export function usePassedCueCount(playback: Playback, cuesMs: readonly number[]): number {
  const status = usePlaybackStatus(playback);
  const [count, setCount] = useState(0);
  const updateCount = useStableCallback(() => {
    const positionMs = playback.getPositionMs();
    setCount(cuesMs.filter((cueMs) => cueMs <= positionMs).length);
  });
  const hasCues = cuesMs.length > 0;
  useEffect(() => {
    if (!hasCues) return;
    updateCount();
    if (status !== 'playing') return;
    const timer = setInterval(updateCount, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasCues, status, updateCount]);
  return status === 'ended' ? Infinity : count;
}
