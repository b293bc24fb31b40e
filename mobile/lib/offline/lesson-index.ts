import { DAY_MS } from '@sunbula/core';
import { createStore } from 'zustand/vanilla';
import { createSerialExecutor } from '../scheduling';
import { logFailure } from '../storage/key-value-storage';
import type { FileCache } from './file-cache';

const INDEX_KEY = 'index.json';
/** The limits for lessons that were only opened. Downloads do not count towards them. */
export const MAX_OPENED_LESSON_COUNT = 40;
export const MAX_OPENED_BYTE_COUNT = 100_000_000;
/** Longer than a week, so that one child's download never releases a sibling's current week. */
const WEEK_PIN_DURATION_MS = 14 * DAY_MS;

export interface LessonEntry {
  lessonId: string;
  /** The size in bytes of each stored media file, by its URL as the lesson gives it. */
  fileSizes: Record<string, number>;
  /** True once the lesson's media files are all stored. */
  isComplete: boolean;
  /** True if the user asked for the lesson, which exempts it from eviction. */
  isPinned: boolean;
  /** When the lesson was last in a week's download. Undefined if its pin does not expire. */
  weekPinnedAtMs?: number;
  /** Identifies the stored version. Entries of version 1 have none. */
  fingerprint?: string;
  /** True if the last transfer ended because the server lacked most of the files. */
  isMediaMissing?: boolean;
}

export function getBundleKey(lessonId: string): string {
  return `lessons/${lessonId}.json`;
}

/** Turns an old week's lesson into one that was only opened. A clock correction can make its age negative. */
export function releaseExpiredPin(entry: LessonEntry): LessonEntry {
  const { weekPinnedAtMs = Date.now(), ...fields } = entry;
  return Math.abs(Date.now() - weekPinnedAtMs) > WEEK_PIN_DURATION_MS
    ? { ...fields, isPinned: false }
    : entry;
}

/** Drops the least recently used unpinned entries beyond the limits. The most recent one always stays. */
export function evictEntries(entries: readonly LessonEntry[]): LessonEntry[] {
  let lessonCount = 0;
  let byteCount = 0;
  return entries.filter(({ isPinned, fileSizes }) => {
    if (isPinned) return true;
    lessonCount++;
    byteCount += Object.values(fileSizes).reduce((sum, size) => sum + size, 0);
    return (
      lessonCount === 1 || (lessonCount <= MAX_OPENED_LESSON_COUNT && byteCount <= MAX_OPENED_BYTE_COUNT)
    );
  });
}

/** The lessons in `fileCache`, most recently used first. Lessons may share media files. */
export function createLessonIndex(fileCache: FileCache) {
  const store = createStore<{ entries: LessonEntry[] }>(() => ({ entries: [] }));
  const knownLessonIds = new Set<string>();
  const retainedFileSizes = new Map<string, LessonEntry['fileSizes']>();
  /** The stored files that belong to no lesson. */
  let sharedFileSizes: LessonEntry['fileSizes'] = {};
  const runSerially = createSerialExecutor();

  function findEntry(lessonId: string): LessonEntry | undefined {
    return store.getState().entries.find((entry) => entry.lessonId === lessonId);
  }

  function updateEntries(update: (entries: LessonEntry[]) => LessonEntry[]): void {
    const entries = update(store.getState().entries);
    for (const { lessonId } of entries) knownLessonIds.add(lessonId);
    store.setState({ entries });
  }

  function listFileSizes(): LessonEntry['fileSizes'][] {
    const currentSizes = store.getState().entries.map(({ fileSizes }) => fileSizes);
    const retainedSizes = [...retainedFileSizes].flatMap(([lessonId, sizes]) =>
      findEntry(lessonId) ? [sizes] : [],
    );
    return [...currentSizes, ...retainedSizes, sharedFileSizes];
  }

  /** Adds the stored entries that this instance has never held: all at start, later those of another tab. */
  async function loadEntries(): Promise<void> {
    try {
      const storedEntries = JSON.parse((await fileCache.readText(INDEX_KEY)) ?? '[]') as LessonEntry[];
      const newEntries = storedEntries.filter(({ lessonId }) => !knownLessonIds.has(lessonId));
      if (newEntries.length > 0) updateEntries((entries) => [...entries, ...newEntries]);
    } catch (error) {
      logFailure(`read ${INDEX_KEY}`)(error);
    }
  }

  return {
    store,
    findEntry,
    updateEntries,
    loadEntries,

    /** Creates the lesson's entry if it is missing and makes it the most recently used. */
    touchEntry(lessonId: string): void {
      const entry = findEntry(lessonId) ?? { lessonId, fileSizes: {}, isComplete: false, isPinned: false };
      updateEntries((entries) => [entry, ...entries.filter((other) => other !== entry)]);
    },

    updateEntry(lessonId: string, changes: Partial<LessonEntry>): void {
      updateEntries((entries) =>
        entries.map((entry) => (entry.lessonId === lessonId ? { ...entry, ...changes } : entry)),
      );
    },

    /** Keeps the stored version's files until the app restarts, also if a newer version replaces it. */
    retainFiles(lessonId: string): void {
      retainedFileSizes.set(lessonId, findEntry(lessonId)?.fileSizes ?? {});
    },

    setSharedFiles(fileSizes: LessonEntry['fileSizes']): void {
      sharedFileSizes = fileSizes;
    },

    findFileSize(url: string): number | undefined {
      return listFileSizes().find((fileSizes) => url in fileSizes)?.[url];
    },

    saveEntries: () =>
      runSerially(async () => {
        await loadEntries();
        await fileCache.writeText(INDEX_KEY, JSON.stringify(store.getState().entries));
      }),

    deleteUnreferencedFiles(): Promise<void> {
      const bundleKeys = store.getState().entries.map(({ lessonId }) => getBundleKey(lessonId));
      return fileCache.deleteFilesExcept([INDEX_KEY, ...bundleKeys, ...listFileSizes().flatMap(Object.keys)]);
    },
  };
}

export type LessonIndex = ReturnType<typeof createLessonIndex>;
