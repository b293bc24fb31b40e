import type { GameResult, HomeTaskEntry, ProgressEvent, StepReportRequest } from '@sunbula/core';
import { readJsonEntries, removeKeys, writeJson, type KeyValueStorage } from '../storage/key-value-storage';

const QUEUE_KEY_PREFIX = 'queue/';

export type QueueEvent =
  | ProgressEvent
  | { type: 'avatar'; avatarId: string }
  | { type: 'gameResult'; result: GameResult }
  | { type: 'homeTask'; entry: HomeTaskEntry }
  | { type: 'report'; report: StepReportRequest };

interface StoredItem {
  childId: string;
  event: QueueEvent;
}

export interface QueueItem extends StoredItem {
  /** `queue/<familyId>/<sequence>/<writerId>` */
  key: string;
  familyId: string;
  sequence: number;
}

/** The unsent results of every family on this device, oldest first, with one storage key per item. */
export function createQueue(storage: KeyValueStorage, onUnsavedChange: (hasUnsavedItems: boolean) => void) {
  // Two browser tabs can allocate the same sequence number; the suffix keeps their keys distinct.
  const writerId = Math.random().toString(36).slice(2, 8);
  const items = new Set<QueueItem>();
  const writingItems = new Set<QueueItem>();
  const unsavedItems = new Set<QueueItem>();
  let lastSequence = 0;
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function writeItem(item: QueueItem): Promise<boolean> {
    writingItems.add(item);
    const isWritten = await writeJson(storage, item.key, { childId: item.childId, event: item.event });
    writingItems.delete(item);
    if (isWritten) unsavedItems.delete(item);
    else if (items.has(item)) unsavedItems.add(item);
    onUnsavedChange(unsavedItems.size > 0);
    return isWritten;
  }

  function hasMatchingItem(isMatch: (item: QueueItem) => boolean): boolean {
    for (const item of items) if (isMatch(item)) return true;
    return false;
  }

  return {
    items: items as ReadonlySet<QueueItem>,

    /** New items are numbered after both the stored items and `minSequence`. */
    async restoreItems(minSequence: number): Promise<void> {
      const entries = await readJsonEntries<StoredItem>(storage, QUEUE_KEY_PREFIX);
      const storedItems = entries
        .map(([key, storedItem]) => {
          const [, familyId = '', sequence] = key.split('/');
          return { ...storedItem, key, familyId, sequence: Number(sequence) };
        })
        .filter(({ event, sequence }) => event && sequence > 0)
        .sort((left, right) => left.sequence - right.sequence);
      for (const item of storedItems) items.add(item);
      lastSequence = Math.max(minSequence, storedItems.at(-1)?.sequence ?? 0);
    },

    /** The item is in memory on return, and stays there if its write fails. */
    appendItem(familyId: string, childId: string, event: QueueEvent): QueueItem {
      const sequence = ++lastSequence;
      const key = `${QUEUE_KEY_PREFIX}${familyId}/${sequence}/${writerId}`;
      const item = { key, familyId, sequence, childId, event };
      items.add(item);
      lastWrite = writeItem(item);
      return item;
    },

    /** Waits for the writes in progress, then repeats the failed ones in order. */
    async flushWrites(): Promise<void> {
      await lastWrite;
      for (const item of unsavedItems) if (!(await writeItem(item))) return;
    },

    removeItems(removedItems: readonly QueueItem[]): Promise<void> {
      for (const item of removedItems) {
        items.delete(item);
        unsavedItems.delete(item);
      }
      onUnsavedChange(unsavedItems.size > 0);
      return removeKeys(
        storage,
        removedItems.map(({ key }) => key),
      );
    },

    listFamilyItems: (familyId: string | undefined) =>
      [...items].filter((item) => item.familyId === familyId),
    listChildItems: (childId: string) => [...items].filter((item) => item.childId === childId),
    hasFamilyItems: (familyId: string | undefined) => hasMatchingItem((item) => item.familyId === familyId),
    hasChildItems: (childId: string) => hasMatchingItem((item) => item.childId === childId),
    isSaved: (item: QueueItem) => !writingItems.has(item) && !unsavedItems.has(item),
    getLastSequence: () => lastSequence,
  };
}

export type Queue = ReturnType<typeof createQueue>;
