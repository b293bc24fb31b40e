import { createSerialExecutor } from '../scheduling';
import { CACHE_KEY_PREFIX, readJson, writeJson, type KeyValueStorage } from '../storage/key-value-storage';
import type { QueueItem } from './queue';

export const DROP_LOG_KEY = `${CACHE_KEY_PREFIX}dropped-items`;
export const MAX_DROP_LOG_LENGTH = 100;

interface DropLogEntry extends Pick<QueueItem, 'childId' | 'event'> {
  reason: string;
  droppedAt: string;
}

/** The most recent queue items that the server refused. */
export function createDropLog(storage: KeyValueStorage) {
  const runSerially = createSerialExecutor();

  function updateEntries(update: (entries: DropLogEntry[]) => DropLogEntry[]): Promise<unknown> {
    return runSerially(async () => {
      const entries = update((await readJson<DropLogEntry[]>(storage, DROP_LOG_KEY)) ?? []);
      return writeJson(storage, DROP_LOG_KEY, entries.slice(-MAX_DROP_LOG_LENGTH));
    });
  }

  return {
    async logItems(items: readonly QueueItem[], reason: string): Promise<void> {
      if (items.length === 0) return;
      console.warn(`Dropped ${items.length} queue item(s): ${reason}`);
      const droppedAt = new Date().toISOString();
      const newEntries = items.map(({ childId, event }) => ({ childId, event, reason, droppedAt }));
      await updateEntries((entries) => [...entries, ...newEntries]);
    },
    removeChild: (childId: string) =>
      updateEntries((entries) => entries.filter((entry) => entry.childId !== childId)),
  };
}
