import DataLoader from 'dataloader';
import type pg from 'pg';
import { writeProgress, type ProgressWrite } from '../models/progress-write.model';
import { findAnswerStates, type AnswerStateKey } from '../models/progress.model';

const LOADER_OPTIONS = { cache: false, maxBatchSize: 16, batchScheduleFn: setImmediate };

export type ProgressBatcher = ReturnType<typeof createProgressBatcher>;

/**
 * Merges the reads, and the writes, of the requests that arrive in one turn of the event loop. Most of
 * a statement's cost does not depend on its row count, and a lone request waits for nothing.
 */
export function createProgressBatcher(pool: pg.Pool) {
  return {
    reader: new DataLoader(
      (keys: readonly AnswerStateKey[]) => findAnswerStates(pool, keys, 'affected'),
      LOADER_OPTIONS,
    ),
    writer: new DataLoader((writes: readonly ProgressWrite[]) => writeProgress(pool, writes), LOADER_OPTIONS),
  };
}
