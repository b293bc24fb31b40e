import { createStore } from 'zustand/vanilla';
import { ApiError, checkHealth, isNotFound } from '../api';
import { createSerialExecutor } from '../scheduling';
import { logFailure } from '../storage/key-value-storage';
import { fetchBundle, fetchFingerprints, type LessonBundle } from './bundle';
import { evictEntries, releaseExpiredPin, type LessonEntry } from './lesson-index';
import { storeLesson, type LessonStorage } from './store-lesson';

/** Starts, resumes and cancels the transfers of lessons, and deletes the files that no lesson needs. */
export function createDownloads(lessonStorage: LessonStorage, onUnpublished: (lessonId: string) => void) {
  const { api, fileCache, index } = lessonStorage;
  /** The stored share, from 0 to 1, of each lesson whose transfer is waiting or running. */
  const progress = createStore<Record<string, number | undefined>>(() => ({}));
  const controllers = new Map<string, AbortController>();
  const runDownload = createSerialExecutor();
  /** A queue of its own, so that a download never waits for background work. */
  const runRefresh = createSerialExecutor();
  let resumeCount = 0;
  let cleanup: Promise<void> = Promise.resolve();

  /** Files are deleted only between transfers, because a file is stored before the index lists it. */
  function cleanUpFiles(): Promise<void> {
    cleanup = cleanup.then(async () => {
      index.updateEntries(evictEntries);
      await index.saveEntries().catch(logFailure('save the lesson index'));
      if (controllers.size === 0)
        await index.deleteUnreferencedFiles().catch(logFailure('delete unused files'));
    });
    return cleanup;
  }

  function endTransfer(lessonId: string): void {
    controllers.get(lessonId)?.abort();
    controllers.delete(lessonId);
    progress.setState({ [lessonId]: undefined });
  }

  /** Replaces the lesson's transfer. An open lesson passes its `bundle` and does not wait for the others. */
  function startTransfer(lessonId: string, bundle?: LessonBundle): Promise<void> {
    controllers.get(lessonId)?.abort();
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(lessonId, controller);
    // The refresh of a complete lesson is not shown as a download.
    const isRefresh = index.findEntry(lessonId)?.isComplete;
    function reportProgress(fraction: number): void {
      if (!isRefresh && !signal.aborted) progress.setState({ [lessonId]: fraction });
    }
    reportProgress(0);

    async function runTransfer(): Promise<void> {
      await cleanup;
      if (signal.aborted) return;
      const initialResumeCount = resumeCount;
      try {
        await storeLesson(lessonStorage, bundle ?? (await fetchBundle(api, lessonId)), {
          signal,
          onProgress: reportProgress,
        });
      } catch (error) {
        logFailure(`store lesson ${lessonId}`)(error);
        if (isNotFound(error)) return removeUnpublishedLesson(lessonId);
        if (!(error instanceof ApiError)) {
          // A suspended or disconnected file transfer may fail only after the event that would resume it.
          if (resumeCount !== initialResumeCount) return runTransfer();
          // If a file failed for lack of a connection, this detects it, and the reconnect resumes the transfer.
          void checkHealth(api);
        }
      }
      if (!signal.aborted) endTransfer(lessonId);
      await cleanUpFiles();
    }
    if (bundle) return runTransfer();
    return isRefresh ? runRefresh(runTransfer) : runDownload(runTransfer);
  }

  async function removeLessons(isMatch: (entry: LessonEntry) => boolean): Promise<void> {
    const removedEntries = index.store.getState().entries.filter(isMatch);
    if (removedEntries.length === 0) return;
    index.updateEntries((entries) => entries.filter((entry) => !removedEntries.includes(entry)));
    for (const { lessonId } of removedEntries) endTransfer(lessonId);
    await cleanUpFiles();
  }

  function removeUnpublishedLesson(lessonId: string): Promise<void> {
    onUnpublished(lessonId);
    return removeLessons((entry) => entry.lessonId === lessonId);
  }

  /** Finds the outdated lessons with one request, and transfers them, the most recently used first. */
  async function refreshCompleteLessons(): Promise<void> {
    const lessonIds = index.store
      .getState()
      .entries.flatMap((entry) => (entry.isComplete ? entry.lessonId : []));
    if (lessonIds.length === 0) return;
    const fingerprints = await fetchFingerprints(api, lessonIds);
    for (const lessonId of lessonIds) {
      const entry = index.findEntry(lessonId);
      const isCurrent = lessonId in fingerprints && entry?.fingerprint === fingerprints[lessonId];
      if (entry && !isCurrent && !controllers.has(lessonId)) void startTransfer(lessonId);
    }
  }

  function pinLesson(lessonId: string, weekPinnedAtMs: number | undefined): void {
    index.touchEntry(lessonId);
    index.updateEntry(lessonId, { isPinned: true, weekPinnedAtMs });
  }

  /** A failure leaves a lesson pinned and incomplete. */
  async function transferMissingLessons(lessonIds: readonly string[]): Promise<void> {
    fileCache.requestPersistence?.();
    const missingIds = lessonIds.filter((id) => !index.findEntry(id)?.isComplete && !controllers.has(id));
    await Promise.all([cleanUpFiles(), ...missingIds.map((lessonId) => startTransfer(lessonId))]);
  }

  return {
    isAvailable: fileCache.isAvailable,
    progress,
    removeLessons,
    removeUnpublishedLesson,

    /** Stores the lessons until they are removed. */
    downloadLessons(lessonIds: readonly string[]): Promise<void> {
      for (const lessonId of lessonIds) pinLesson(lessonId, undefined);
      return transferMissingLessons(lessonIds);
    },

    /** Stores the lessons with expiring pins. Only this releases such pins, so none ends during an outage. */
    downloadWeek(lessonIds: readonly string[]): Promise<void> {
      for (const lessonId of lessonIds) {
        const entry = index.findEntry(lessonId);
        const hasPermanentPin = entry?.isPinned && entry.weekPinnedAtMs === undefined;
        pinLesson(lessonId, hasPermanentPin ? undefined : Date.now());
      }
      index.updateEntries((entries) => entries.map(releaseExpiredPin));
      return transferMissingLessons(lessonIds);
    },

    async cacheOpenedLesson(bundle: LessonBundle): Promise<void> {
      if (!fileCache.isAvailable) return;
      index.touchEntry(bundle.lesson.id);
      await startTransfer(bundle.lesson.id, bundle);
    },

    /** Restarts the incomplete downloads and the caching of the last opened lesson, and refreshes the rest. */
    resumeTransfers(): void {
      resumeCount++;
      refreshCompleteLessons().catch(logFailure('refresh the stored lessons'));
      const { entries } = index.store.getState();
      const incompleteEntries = entries.filter(
        (entry) => !entry.isComplete && (entry.isPinned || entry === entries[0]),
      );
      for (const { lessonId } of incompleteEntries.reverse()) {
        if (!controllers.has(lessonId)) void startTransfer(lessonId);
      }
    },
  };
}
