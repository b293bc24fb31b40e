import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';

/**
 * Creates an uncached DataLoader whose next batch collects keys until the running batch has settled or has
 * run for `maxWaitMs`. With no batch running, it dispatches at the end of the event loop's turn.
 */
export function createSerialLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
  { maxBatchSize, maxWaitMs }: { maxBatchSize: number; maxWaitMs: number },
): DataLoader<Key, Value> {
  let lastBatch = Promise.resolve<Value[]>([]);
  let queueTail = Promise.resolve();

  function scheduleBatch(dispatchBatch: () => void): void {
    queueTail = queueTail.then(async () => {
      await setImmediate();
      dispatchBatch();
      await Promise.race([Promise.allSettled([lastBatch]), setTimeout(maxWaitMs, null, { ref: false })]);
    });
  }

  return new DataLoader((keys) => (lastBatch = loadBatch(keys)), {
    cache: false,
    maxBatchSize,
    batchScheduleFn: scheduleBatch,
  });
}
