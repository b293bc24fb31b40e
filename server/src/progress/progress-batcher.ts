import DataLoader from 'dataloader';
import type pg from 'pg';
import { createSerialLoader } from '../lib/serial-loader';
import { writeProgress, type ProgressWrite } from '../models/progress-write.model';
import { findAnswerStates, type AnswerStateKey } from '../models/progress.model';

/** A larger statement occupies one PostgreSQL process while this process and other cores are idle. */
const MAX_BATCH_SIZE = 8;
/** Bounds the delay that a read on a lost connection causes to other requests. */
const MAX_READ_WAIT_MS = 20;

export type ProgressBatcher = ReturnType<typeof createProgressBatcher>;

/**
 * Merges the reads, and the writes, of concurrent requests, which then share a statement's fixed cost. A lone
 * request waits for nothing. Writes run in parallel, because each waits for its commit and may wait for a lock.
 */
export function createProgressBatcher(pool: pg.Pool) {
  return {
    reader: createSerialLoader(
      (keys: readonly AnswerStateKey[]) => findAnswerStates(pool, keys, 'affected'),
      {
        maxBatchSize: MAX_BATCH_SIZE,
        maxWaitMs: MAX_READ_WAIT_MS,
      },
    ),
    writer: new DataLoader((writes: readonly ProgressWrite[]) => writeProgress(pool, writes), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    }),
  };
}
