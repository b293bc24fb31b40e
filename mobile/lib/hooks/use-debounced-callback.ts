import { useEffect, useRef } from 'react';
import { useStableCallback } from './use-stable-callback';

/** Returns a function that calls `callback` `delayMs` after its last call, unless the component unmounts. */
export function useDebouncedCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
  delayMs: number,
) {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return useStableCallback((...parameters: Parameters) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => callback(...parameters), delayMs);
  });
}
