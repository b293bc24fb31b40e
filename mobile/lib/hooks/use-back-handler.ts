import { useEffect } from 'react';
import { usePlatform } from '@/lib/platform/adapters';
import { useStableCallback } from './use-stable-callback';

/** Handles the Android or browser Back button while mounted. `handleBack` returns true to consume it. */
export function useBackHandler(handleBack: () => boolean): void {
  const { addBackHandler } = usePlatform();
  const stableHandler = useStableCallback(handleBack);
  useEffect(() => addBackHandler(stableHandler), [addBackHandler, stableHandler]);
}
