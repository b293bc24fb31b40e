import type { QueueItem } from './queue';

/** The items of one request: several answers of one attempt, or a single other item. */
export type Batch = [QueueItem, ...QueueItem[]];

/** Items of one group are always sent in order; a failing group may move behind the others. */
export function getGroupId({ childId, event }: QueueItem): string {
  switch (event.type) {
    case 'attempt':
    case 'answer':
      return event.attemptId;
    case 'gameResult':
      return event.result.id;
    case 'homeTask':
      return `${childId}/${event.entry.stepId}`;
  }
}

/**
 * Returns the attempt updates that a later update makes redundant. An attempt's first update
 * creates it on the server, so it stays unless the attempt is in `createdAttemptIds`.
 */
export function findSupersededUpdates(
  items: readonly QueueItem[],
  createdAttemptIds: ReadonlySet<string>,
): QueueItem[] {
  const supersededItems: QueueItem[] = [];
  const replaceableUpdates = new Map<string, QueueItem | null>();
  for (const item of items) {
    if (item.event.type !== 'attempt') continue;
    const { attemptId, attempt } = item.event;
    const previousUpdate = replaceableUpdates.get(attemptId);
    if (previousUpdate) supersededItems.push(previousUpdate);
    const isCreated = replaceableUpdates.has(attemptId) || createdAttemptIds.has(attemptId);
    replaceableUpdates.set(attemptId, isCreated && attempt.status === 'inProgress' ? item : null);
  }
  return supersededItems;
}

/**
 * Selects the oldest item outside `deferredGroupIds`, or else the oldest item of the group that
 * was deferred first. An answer takes along the answers of its attempt that directly follow it.
 */
export function selectBatch(
  items: readonly QueueItem[],
  deferredGroupIds: ReadonlySet<string>,
  maxSize: number,
): Batch | undefined {
  const firstItem =
    items.find((item) => !deferredGroupIds.has(getGroupId(item))) ??
    [...deferredGroupIds].map((groupId) => items.find((item) => getGroupId(item) === groupId)).find(Boolean);
  if (!firstItem) return undefined;

  const batch: Batch = [firstItem];
  if (firstItem.event.type !== 'answer') return batch;
  const startIndex = items.indexOf(firstItem);
  for (const item of items.slice(startIndex + 1, startIndex + maxSize)) {
    if (item.event.type !== 'answer' || getGroupId(item) !== getGroupId(firstItem)) break;
    batch.push(item);
  }
  return batch;
}
