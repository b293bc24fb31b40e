import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { isNotFound } from '../api';
import {
  CACHE_KEY_PREFIX,
  readJsonEntries,
  removeKeys,
  writeJson,
  type KeyValueStorage,
} from '../storage/key-value-storage';
import type { Queue, QueueEvent, QueueItem } from './queue';

/** `state` includes the effect of every queue item numbered up to `sequence`. */
interface Checkpoint<State> {
  state: State;
  sequence: number;
}

interface ProjectionOptions<State> {
  name: string;
  storage: KeyValueStorage;
  queue: Queue;
  /** The state of a child without results. */
  emptyState: State;
  /** If true, a failed first fetch falls back to `emptyState`, unless the child was deleted. */
  hasEmptyFallback?: boolean;
  /** Converts a state that an earlier version stored. */
  upgradeState?(storedState: State): State;
  fetchState(childId: string): Promise<State>;
  /** Returns `state` itself for an event that does not concern it. */
  reduceState(state: State, event: QueueEvent): State;
}

/** One kind of server data per child, with the child's later results applied. */
export function createProjection<State>({
  name,
  storage,
  queue,
  emptyState,
  hasEmptyFallback,
  upgradeState = (storedState) => storedState,
  fetchState,
  reduceState,
}: ProjectionOptions<State>) {
  const keyPrefix = `${CACHE_KEY_PREFIX}${name}/`;
  const store = createStore<Record<string, Checkpoint<State> | undefined>>(() => ({}));
  const writtenCheckpoints = new WeakSet<Checkpoint<State>>();
  const openRequests = new Set<{ childId: string; overlapsQueue: boolean }>();
  /** The children whose state is fetched again as soon as their queue is empty. */
  const staleChildIds = new Set<string>();
  const refreshListeners = new Set<() => void>();

  function applyItem({ childId, event, sequence }: QueueItem): void {
    for (const request of openRequests) if (request.childId === childId) request.overlapsQueue = true;
    const checkpoint = store.getState()[childId];
    if (!checkpoint || sequence <= checkpoint.sequence) return;
    const state = reduceState(checkpoint.state, event);
    if (state !== checkpoint.state) store.setState({ [childId]: { state, sequence } });
  }

  async function saveCheckpoint(childId: string): Promise<void> {
    const checkpoint = store.getState()[childId];
    if (!checkpoint || writtenCheckpoints.has(checkpoint)) return;
    if (await writeJson(storage, keyPrefix + childId, checkpoint)) writtenCheckpoints.add(checkpoint);
  }

  /** Stores `baseState` with the child's queued results applied. */
  async function replaceState(childId: string, baseState: State): Promise<void> {
    const events = queue.listChildItems(childId).map(({ event }) => event);
    const state = replaceEqualDeep(
      store.getState()[childId]?.state,
      events.reduce<State>(reduceState, baseState),
    );
    store.setState({ [childId]: { state, sequence: queue.getLastSequence() } });
    for (const listener of refreshListeners) listener();
    await saveCheckpoint(childId);
  }

  /** Uses `emptyState` for a child without a local state, until a fetch replaces it. */
  async function initializeState(childId: string): Promise<void> {
    if (store.getState()[childId]) return;
    staleChildIds.add(childId);
    await replaceState(childId, emptyState);
  }

  /**
   * The response replaces the local state only if the child's queue was empty from request to
   * response. Otherwise it is unknown which of the queued results the response includes.
   */
  async function refreshState(childId: string): Promise<void> {
    const request = { childId, overlapsQueue: queue.hasChildItems(childId) };
    openRequests.add(request);
    try {
      const fetchedState = await fetchState(childId);
      if (!openRequests.has(request)) return;
      for (const earlierRequest of openRequests) {
        if (earlierRequest === request) break;
        if (earlierRequest.childId === childId) openRequests.delete(earlierRequest);
      }
      // Without a local state, the response with the queue applied is the best estimate until then.
      if (!request.overlapsQueue || !store.getState()[childId]) await replaceState(childId, fetchedState);
    } catch (error) {
      if (hasEmptyFallback && openRequests.has(request) && !isNotFound(error)) await initializeState(childId);
      throw error;
    } finally {
      if (openRequests.delete(request) && request.overlapsQueue) {
        staleChildIds.add(childId);
        refreshIfStale(childId);
      }
    }
  }

  function refreshIfStale(childId: string): void {
    if (!staleChildIds.has(childId) || queue.hasChildItems(childId)) return;
    staleChildIds.delete(childId);
    refreshState(childId).catch(() => {
      if (store.getState()[childId]) staleChildIds.add(childId);
    });
  }

  return {
    name,
    store,
    applyItem,
    saveCheckpoint,
    initializeState,
    refreshState,
    markStale: (childId: string) => void staleChildIds.add(childId),
    refreshStaleStates: () => [...staleChildIds].forEach(refreshIfStale),

    /** `listener` runs when a fetched state has replaced a local one. Returns the function that unsubscribes. */
    subscribeToRefresh(listener: () => void): () => void {
      refreshListeners.add(listener);
      return () => void refreshListeners.delete(listener);
    },

    /** Resolves with the highest sequence number that a stored checkpoint includes. */
    async restoreCheckpoints(): Promise<number> {
      const entries = await readJsonEntries<Checkpoint<State>>(storage, keyPrefix);
      for (const [key, { state, sequence }] of entries)
        store.setState({ [key.slice(keyPrefix.length)]: { state: upgradeState(state), sequence } });
      return Math.max(0, ...entries.map(([, { sequence }]) => sequence));
    },

    removeChild(childId: string): Promise<void> {
      for (const request of openRequests) if (request.childId === childId) openRequests.delete(request);
      staleChildIds.delete(childId);
      store.setState(({ [childId]: _removed, ...checkpoints }) => checkpoints, true);
      return removeKeys(storage, [keyPrefix + childId]);
    },

    clearStates(): void {
      openRequests.clear();
      staleChildIds.clear();
      store.setState({}, true);
    },
  };
}

export type Projection<State> = ReturnType<typeof createProjection<State>>;
