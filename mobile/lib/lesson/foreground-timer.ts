/** Measures time only while running, on a monotonic clock. It starts running. */
export function createForegroundTimer(getTimeMs = () => performance.now()) {
  let accumulatedMs = 0;
  let resumedAtMs: number | undefined = getTimeMs();
  const getElapsedMs = () => accumulatedMs + (resumedAtMs === undefined ? 0 : getTimeMs() - resumedAtMs);
  return {
    getElapsedMs,
    setIsRunning(isRunning: boolean): void {
      accumulatedMs = getElapsedMs();
      resumedAtMs = isRunning ? getTimeMs() : undefined;
    },
  };
}
