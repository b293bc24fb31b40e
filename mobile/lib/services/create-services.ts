import type { Session, SessionEndReason } from '@sunbula/core';
import type { AxiosAdapter } from 'axios';
import { checkHealth, createApiClient, type ApiClient } from '../api';
import type { FileCache } from '../offline/file-cache';
import { createLessonCache } from '../offline/lesson-cache';
import { removeListedLesson, storeSentAvatars, updateChildList } from '../queries/options';
import { createPinLock } from '../pin/pin-lock';
import { createSessionStore } from '../store/session-store';
import { createSync } from '../sync/create-sync';
import { createEndedSessions } from './ended-sessions';
import { createPrefetcher } from './prefetch';
import { createQueryClient, startQueryPersistence } from './query-cache';
import { createReachability } from './reachability';
import { createSerialExecutor } from '../scheduling';
import { CACHE_KEY_PREFIX, removeMatchingKeys, type KeyValueStorage } from '../storage/key-value-storage';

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
    onUnauthenticated: handleRejectedToken,
    onNotFound: () => void prefetcher.detectDeletedChildren(),
  });
  const getFamilyId = () => session.getState().family?.id;
  const sync = createSync({ api, storage, getFamilyId });
  sync.unsentAvatars.subscribe((_avatarIds, previousIds) => storeSentAvatars(api, queryClient, previousIds));
  const lessonCache = createLessonCache({
    api,
    apiUrl,
    fileCache,
    isOnline: () => reachability.store.getState().isOnline,
    onUnpublished: (lessonId) => removeListedLesson(queryClient, lessonId),
  });
  const prefetcher = createPrefetcher({ api, queryClient, session, sync, removeChildData });
  const endedSessions = createEndedSessions({
    api,
    storage,
    hasOrphanedItems: (familyId) => familyId !== getFamilyId() && sync.hasFamilyItems(familyId),
    onAccountDeleted: removeFamilyData,
  });
  // A sign-in waits for the cleanup of the previous session, which would otherwise remove its data.
  const runSessionChange = createSerialExecutor();

  function resumeTransfers(): void {
    sync.resumeSending();
    if (session.getState().token) lessonCache.downloads.resumeTransfers();
  }

  function resumeRequests(): void {
    resumeTransfers();
    void endedSessions.revokeSessions();
    void prefetcher.prefetchFamilyData();
  }

  function clearMemory(): void {
    prefetcher.resetTasks();
    sync.clearProjections();
    queryClient.removeQueries();
  }

  async function clearCachedData(): Promise<void> {
    clearMemory();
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

  /** Works offline. Keeps unsent items and downloaded lessons. */
  async function endSession(reason: SessionEndReason | null = null): Promise<void> {
    const { token, family } = session.getState();
    await Promise.all([
      token &&
        family &&
        reason !== 'accountDeleted' &&
        endedSessions.addSession({ token, familyId: family.id }),
      session.clearSession(reason),
      runSessionChange(clearCachedData),
    ]);
    void endedSessions.revokeSessions();
  }

  /** Removes the family's session, its queue, every storage key that contains `familyId`, and the downloads. */
  async function removeFamilyData(familyId: string): Promise<void> {
    await Promise.all([
      familyId === getFamilyId() && endSession('accountDeleted'),
      sync.removeFamily(familyId),
    ]);
    await removeMatchingKeys(storage, (key) => key.includes(familyId));
    // Another family that has since signed in keeps the downloads.
    if (!getFamilyId()) await lessonCache.downloads.removeLessons(() => true);
  }

  /** Adopts a session that another browser tab has stored, or else ends this one. */
  async function handleRejectedToken(
    token: string,
    reason: SessionEndReason = 'signedOut',
  ): Promise<boolean> {
    const familyId = getFamilyId();
    if (!familyId || token !== session.getState().token) return false;
    const storedSession = await session.readStoredSession();
    if (token !== session.getState().token) return familyId === getFamilyId();

    if (storedSession && storedSession.token !== token) {
      if (storedSession.family.id !== familyId) clearMemory();
      session.setState(storedSession);
      resumeRequests();
    } else void (reason === 'accountDeleted' ? removeFamilyData(familyId) : endSession(reason));
    return familyId === getFamilyId();
  }

  const hydration = runSessionChange(async () => {
    await Promise.all([
      session.restoreSession(),
      lessonCache.index.loadEntries(),
      lessonCache.phraseRecordings.loadRecordings(),
    ]);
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
    handleForeground: resumeTransfers,
    endSession,
    removeChildData,
    removeFamilyData,
    detectDeletedChildren: prefetcher.detectDeletedChildren,

    startSession: (newSession: Session) =>
      runSessionChange(async () => {
        await session.saveSession(newSession);
        fileCache.requestPersistence?.();
        sync.resetBackoff();
        resumeRequests();
      }),

    /** Reports the device's network state. The outcome of the next request overrides it. */
    setConnected(isConnected: boolean): void {
      if (isConnected) sync.resetBackoff();
      reachability.setOnline(isConnected);
    },
  };
}

export type Services = ReturnType<typeof createServices>;
