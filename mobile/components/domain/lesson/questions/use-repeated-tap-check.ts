import { useRef } from 'react';
import { DOUBLE_TAP_GUARD_MS } from '@/lib/touch/press-tracker';

/** For a control that toggles: returns a check for the second tap of a double tap, which would undo the first. */
export function useRepeatedTapCheck() {
  const lastTapRef = useRef<{ itemId: string; scope: unknown; timeMs: number }>(undefined);
  /** Taps with different values of `scope` are never a double tap. */
  return function isRepeatedTap(itemId: string, scope?: unknown): boolean {
    const lastTap = lastTapRef.current;
    const timeMs = performance.now();
    if (
      lastTap?.itemId === itemId &&
      lastTap.scope === scope &&
      timeMs - lastTap.timeMs < DOUBLE_TAP_GUARD_MS
    )
      return true;
    lastTapRef.current = { itemId, scope, timeMs };
    return false;
  };
}
