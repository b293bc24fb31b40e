import type { Session } from '@sunbula/core';
import type { AxiosAdapter } from 'axios';
import { checkHealth, createApiClient, type ApiClient } from '../api';
import type { FileCache } from '../offline/file-cache';
import { createLessonCache } from '../offline/lesson-cache';
import { updateChildList } from '../queries/options';
import { createPinLock } from '../pin/pin-lock';
import { createSessionStore } from '../store/session-store';
import { createSync } from '../sync/create-sync';
import { createPrefetcher } from './prefetch';
import { createQueryClient, startQueryPersistence } from './query-cache';
import { createReachability } from './reachability';
import { createSerialExecutor } from './scheduling';
import { CACHE_KEY_PREFIX, removeMatchingKeys, type KeyValueStorage } from './storage';

export interface ServiceDependencies {
  storage: KeyValueStorage;
  fileCache: FileCache;
  apiUrl: string;
  /** The HTTP transport. Defaults to axios's adapter for the platform. */
  httpAdapter?: AxiosAdapter;
}

/** Assembles the data layer and starts restoring its stored state. */
export function createServices({ storage, fileCache, apiUrl, httpAdapter }: ServiceDependencies) {
  const session = createSessionStore(storage);
  const queryClient = createQueryClient();
  const reachability = createReachability(() => checkHealth(api));
  const api: ApiClient = createApiClient({
    apiUrl,
    httpAdapter,
    getToken: () => session.getState().token,
    onReachabilityChange: reachability.setOnline,
    onUnauthenticated: () => void endSession(),
  });
  const sync = createSync({ api, storage, getFamilyId: () => session.getState().family?.id });
  const lessonCache = createLessonCache({
    api,
    apiUrl,
    fileCache,
    isOnline: () => reachability.store.getState().isOnline,
  });
  const prefetcher = createPrefetcher({ api, queryClient, session, sync, removeChildData });
  // A sign-in waits for the cleanup of the previous session, which would otherwise remove its data.
  const runSessionChange = createSerialExecutor();

  function resumeRequests(): void {
    sync.resumeSending();
    void prefetcher.prefetchFamilyData();
    if (session.getState().token) lessonCache.downloads.resumeTransfers();
  }

  async function clearCachedData(): Promise<void> {
    prefetcher.resetTasks();
    sync.clearProjections();
    queryClient.removeQueries();
    await removeMatchingKeys(storage, (key) => key.startsWith(CACHE_KEY_PREFIX));
    await lessonCache.downloads.removeLessons(({ isPinned }) => !isPinned);
    await sync.flushWrites();
  }

  /** Removes the child's queue items, local state and every query whose key contains `childId`. */
  async function removeChildData(childId: string): Promise<void> {
    if (session.getState().activeChildId === childId) session.getState().selectChild(null);
    await updateChildList({ api, queryClient }, (children) => children.filter(({ id }) => id !== childId));
    queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(childId) });
    await sync.removeChild(childId);
  }

  /** Keeps unsent items and downloaded lessons. */
  async function endSession(): Promise<void> {
    await Promise.all([session.clearSession(), runSessionChange(clearCachedData)]);
  }

  const hydration = runSessionChange(async () => {
    await Promise.all([session.restoreSession(), lessonCache.index.loadEntries()]);
    // Completes a sign-out that was interrupted.
    if (!session.getState().token) await clearCachedData();
    await Promise.all([sync.restoreState(), startQueryPersistence(queryClient, storage)]);
    reachability.store.subscribe(({ isOnline }) => {
      if (!isOnline) return;
      resumeRequests();
      void queryClient.refetchQueries(
        { type: 'active', predicate: ({ state }) => state.status === 'error' },
        { cancelRefetch: false },
      );
    });
    resumeRequests();
  });

  return {
    api,
    apiUrl,
    session,
    queryClient,
    sync,
    lessonCache,
    media: lessonCache.media,
    pinLock: createPinLock(storage),
    reachability: reachability.store,
    /** Resolves once the stored state is in memory. It never waits for the network. */
    hydration,
    prefetchFamilyData: prefetcher.prefetchFamilyData,
    refreshFamily: prefetcher.refreshFamily,
    endSession,
    removeChildData,

    startSession: (newSession: Session) =>
      runSessionChange(async () => {
        await session.saveSession(newSession);
        sync.resetBackoff();
        resumeRequests();
      }),

    /** Reports the device's network state. The outcome of the next request overrides it. */
    setConnected(isConnected: boolean): void {
      if (isConnected) sync.resetBackoff();
      reachability.setOnline(isConnected);
    },

    /** Signs out and removes the downloads, the family's queue and every storage key that contains `familyId`. */
    async removeFamilyData(familyId: string): Promise<void> {
      await Promise.all([endSession(), sync.removeFamily(familyId)]);
      await removeMatchingKeys(storage, (key) => key.includes(familyId));
      await lessonCache.downloads.removeLessons(() => true);
    },
  };
}

export type Services = ReturnType<typeof createServices>;
