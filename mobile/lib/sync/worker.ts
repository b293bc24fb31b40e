import { MAX_ANSWER_BATCH_SIZE } from '@sunbula/core';
import { checkHealth, isRefusal, type ApiClient } from '../api';
import { computeRetryDelay } from '../scheduling';
import { findSupersededUpdates, getGroupId, selectBatch, type Batch } from './batching';
import type { Queue, QueueItem } from './queue';
import { sendBatch } from './send-batch';

/** A group moves behind the others after this many consecutive failures while /health is 200. */
const DEFERRAL_FAILURE_COUNT = 3;

interface WorkerOptions {
  api: ApiClient;
  queue: Queue;
  getFamilyId(): string | undefined;
  /** Awaited before `items` leave the queue because the server refused them. */
  onItemsRefused(items: QueueItem[], reason: string): Promise<void>;
  /** Awaited before a sent batch leaves the queue. */
  onBeforeRemoval(childId: string): Promise<void>;
  onAfterRemoval(): void;
  onSendFailure(): void;
}

/** The only sender of queue items: one request at a time, oldest first, for the signed-in family. */
export function createWorker({ api, queue, getFamilyId, ...listeners }: WorkerOptions) {
  const createdAttemptIds = new Set<string>();
  const deferredGroupIds = new Set<string>();
  let maxBatchSize = MAX_ANSWER_BATCH_SIZE;
  let failureCount = 0;
  let healthyFailureCount = 0;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function selectNextBatch(): Batch | undefined {
    return selectBatch(queue.items, { familyId: getFamilyId(), deferredGroupIds, maxSize: maxBatchSize });
  }

  /** Runs offline too, so that a long backlog holds two updates per attempt and not one per step. */
  function compactQueue(): Promise<void> {
    const savedItems = queue.listFamilyItems(getFamilyId()).filter(queue.isSaved);
    return queue.removeItems(findSupersededUpdates(savedItems, createdAttemptIds));
  }

  /** Rejects if the batch must be retried after a delay. */
  async function deliverBatch(batch: Batch): Promise<void> {
    const [{ childId, event }] = batch;
    try {
      const rejectedItems = await sendBatch(api, batch);
      if (event.type === 'attempt') {
        // From here on, a compaction may remove the item.
        await listeners.onBeforeRemoval(childId);
        createdAttemptIds.add(event.attemptId);
      }
      await listeners.onItemsRefused(rejectedItems, 'status rejected');
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // A 400 or 413 may be caused by one answer or by the batch size: halve until it is isolated.
      if (batch.length > 1 && [400, 413].includes(error.status)) {
        maxBatchSize = Math.floor(batch.length / 2);
        return;
      }
      await listeners.onItemsRefused(batch, `${error.status} ${error.code}: ${error.message}`);
    }
    maxBatchSize = MAX_ANSWER_BATCH_SIZE;
    await listeners.onBeforeRemoval(childId);
    await queue.removeItems(batch);
    listeners.onAfterRemoval();
  }

  /** Resolves with whether other items can be sent without a delay. */
  async function handleFailure([item]: Batch): Promise<boolean> {
    failureCount++;
    listeners.onSendFailure();
    // A single failure is common on a poor connection and is not worth a second request.
    healthyFailureCount = failureCount > 1 && (await checkHealth(api)) ? healthyFailureCount + 1 : 0;
    if (healthyFailureCount < DEFERRAL_FAILURE_COUNT) return false;
    healthyFailureCount = 0;
    const wasDeferred = deferredGroupIds.delete(getGroupId(item));
    deferredGroupIds.add(getGroupId(item));
    return !wasDeferred;
  }

  async function drainQueue(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    retryTimer = undefined;
    for (let batch = selectNextBatch(); batch; batch = selectNextBatch()) {
      try {
        await deliverBatch(batch);
        failureCount = healthyFailureCount = 0;
      } catch {
        if (batch[0].familyId !== getFamilyId() || (await handleFailure(batch))) continue;
        retryTimer = setTimeout(drainQueue, computeRetryDelay(failureCount));
        break;
      }
    }
    if (retryTimer === undefined) deferredGroupIds.clear();
    isSending = false;
  }

  return {
    /** Sends new items, unless the worker is backing off from a failure that also applies to them. */
    async sendNewItems(): Promise<void> {
      await compactQueue();
      const nextItem = selectNextBatch()?.[0];
      const isAheadOfFailure =
        nextItem && deferredGroupIds.size > 0 && !deferredGroupIds.has(getGroupId(nextItem));
      if (retryTimer === undefined || isAheadOfFailure) await drainQueue();
    },
    /** Sends without waiting for the back-off delay. */
    async sendImmediately(): Promise<void> {
      await compactQueue();
      await drainQueue();
    },
    resetBackoff(): void {
      failureCount = 0;
    },
  };
}
