import { toDateKey } from '@sunbula/core';
import type { QueueItem } from './queue';

/** The items of one request: several answers of one attempt, or a single other item. */
export type Batch = [QueueItem, ...QueueItem[]];

/** Items of one group are always sent in order; a failing group may move behind the others. */
export function getGroupId({ childId, event }: QueueItem): string {
  switch (event.type) {
    case 'attempt':
    case 'answer':
      return event.attemptId;
    case 'classPosition':
      return `${childId}/${event.subjectId}`;
    case 'report':
      return `${childId}/${event.report.stepId}/report`;
    case 'avatar':
      return `${childId}/avatar`;
    case 'gameResult':
      return event.result.id;
    case 'homeTask':
      return `${childId}/${event.entry.stepId}`;
  }
}

/**
 * Returns the attempt updates that a later update makes redundant. An attempt's first update
 * creates it on the server, so it stays unless the attempt is in `createdAttemptIds`. Its last update of
 * each day stays too, because it carries that day's minutes.
 */
export function findSupersededUpdates(
  items: readonly QueueItem[],
  createdAttemptIds: ReadonlySet<string>,
): QueueItem[] {
  const supersededItems: QueueItem[] = [];
  const replaceableUpdates = new Map<string, { item: QueueItem; time: string } | null>();
  for (const item of items) {
    if (item.event.type !== 'attempt') continue;
    const { attemptId, attempt } = item.event;
    const previousUpdate = replaceableUpdates.get(attemptId);
    const time = attempt.updatedAt ?? attempt.startedAt;
    if (previousUpdate && toDateKey(previousUpdate.time) === toDateKey(time))
      supersededItems.push(previousUpdate.item);
    const isCreated = replaceableUpdates.has(attemptId) || createdAttemptIds.has(attemptId);
    replaceableUpdates.set(attemptId, isCreated && attempt.status === 'inProgress' ? { item, time } : null);
  }
  return supersededItems;
}

/** An answer takes along the answers of its attempt that directly follow it. */
function findFirstBatch(
  items: Iterable<QueueItem>,
  isMatch: (item: QueueItem) => boolean,
  maxSize: number,
): Batch | undefined {
  let batch: Batch | undefined;
  for (const item of items) {
    if (batch) {
      const areAnswers = batch[0].event.type === 'answer' && item.event.type === 'answer';
      if (!areAnswers || getGroupId(item) !== getGroupId(batch[0]) || batch.length === maxSize) break;
      batch.push(item);
    } else if (isMatch(item)) {
      batch = [item];
    }
  }
  return batch;
}

interface BatchCriteria {
  familyId: string | undefined;
  deferredGroupIds: ReadonlySet<string>;
  maxSize: number;
}

/** Starts at the family's oldest item that is not deferred, or else in the group that was deferred first. */
export function selectBatch(
  items: Iterable<QueueItem>,
  { familyId, deferredGroupIds, maxSize }: BatchCriteria,
): Batch | undefined {
  const findInGroups = (isMatch: (groupId: string) => boolean) =>
    findFirstBatch(items, (item) => item.familyId === familyId && isMatch(getGroupId(item)), maxSize);
  let batch = findInGroups((groupId) => !deferredGroupIds.has(groupId));
  for (const deferredId of deferredGroupIds) batch ??= findInGroups((groupId) => groupId === deferredId);
  return batch;
}
