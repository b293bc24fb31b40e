import { runAfterPaint } from './run-after-paint';

const BASE_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;
/** A hidden page gets no animation frame. */
const PAINT_TIMEOUT_MS = 500;

/** Exponential back-off with jitter in the upper half of the interval. `failureCount` counts from 1. */
export function computeRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (maxDelay * (1 + Math.random())) / 2;
}

export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, PAINT_TIMEOUT_MS);
    runAfterPaint(() => {
      clearTimeout(timeout);
      resolve();
    });
  });
}

/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createSerialExecutor() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
