import { createStore } from 'zustand/vanilla';
import { ApiError, checkHealth, isNotFound } from '../api';
import { createSerialExecutor } from '../services/scheduling';
import { logFailure } from '../services/storage';
import { fetchBundle, type LessonBundle } from './bundle';
import { evictEntries, type LessonEntry } from './lesson-index';
import { storeLesson, type LessonStorage } from './store-lesson';

/** Starts, resumes and cancels the transfers of lessons, and deletes the files that no lesson needs. */
export function createDownloads(lessonStorage: LessonStorage) {
  const { api, fileCache, index } = lessonStorage;
  /** The stored share, from 0 to 1, of each lesson whose transfer is waiting or running. */
  const progress = createStore<Record<string, number | undefined>>(() => ({}));
  const controllers = new Map<string, AbortController>();
  const runSerially = createSerialExecutor();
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
    // The revalidation of a complete lesson is not shown as a download.
    const isReported = !index.findEntry(lessonId)?.isComplete;
    function reportProgress(fraction: number): void {
      if (isReported && !signal.aborted) progress.setState({ [lessonId]: fraction });
    }
    reportProgress(0);

    async function runTransfer(): Promise<void> {
      await cleanup;
      if (signal.aborted) return;
      try {
        await storeLesson(lessonStorage, bundle ?? (await fetchBundle(api, lessonId)), {
          signal,
          onProgress: reportProgress,
        });
      } catch (error) {
        logFailure(`store lesson ${lessonId}`)(error);
        if (isNotFound(error)) return removeLessons((entry) => entry.lessonId === lessonId);
        // If a file failed for lack of a connection, this detects it, and the reconnect resumes the transfer.
        if (!(error instanceof ApiError)) void checkHealth(api);
      }
      if (!signal.aborted) endTransfer(lessonId);
      await cleanUpFiles();
    }
    return bundle ? runTransfer() : runSerially(runTransfer);
  }

  async function removeLessons(isMatch: (entry: LessonEntry) => boolean): Promise<void> {
    const removedEntries = index.store.getState().entries.filter(isMatch);
    if (removedEntries.length === 0) return;
    index.updateEntries((entries) => entries.filter((entry) => !removedEntries.includes(entry)));
    for (const { lessonId } of removedEntries) endTransfer(lessonId);
    await cleanUpFiles();
  }

  return {
    isAvailable: fileCache.isAvailable,
    progress,
    removeLessons,

    /** Stores the lessons until they are removed. A failure leaves a lesson pinned and incomplete. */
    async downloadLessons(lessonIds: readonly string[]): Promise<void> {
      fileCache.requestPersistence?.();
      for (const lessonId of lessonIds) {
        index.touchEntry(lessonId);
        index.updateEntry(lessonId, { isPinned: true });
      }
      const missingIds = lessonIds.filter((id) => !index.findEntry(id)?.isComplete && !controllers.has(id));
      await Promise.all([cleanUpFiles(), ...missingIds.map((lessonId) => startTransfer(lessonId))]);
    },

    async cacheOpenedLesson(bundle: LessonBundle): Promise<void> {
      if (!fileCache.isAvailable) return;
      index.touchEntry(bundle.lesson.id);
      await startTransfer(bundle.lesson.id, bundle);
    },

    /** Restarts the incomplete downloads and the caching of the most recently opened lesson. */
    resumeTransfers(): void {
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
