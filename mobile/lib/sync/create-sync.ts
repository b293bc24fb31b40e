import {
  EMPTY_PROGRESS,
  upgradeProgress,
  type AnswerEvent,
  type AttemptEvent,
  type GameResult,
  type HomeTaskEntry,
  type ProgressSnapshot,
  type StepReportRequest,
} from '@sunbula/core';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api';
import { waitForPaint } from '../scheduling';
import type { KeyValueStorage } from '../storage/key-value-storage';
import { createDropLog } from './drop-log';
import { createProjection } from './projection';
import { createQueue, type QueueEvent } from './queue';
import { reduceGameResults, reduceHomeTasks, reduceSnapshot } from './reducers';
import { createUnsentAvatars } from './unsent-avatars';
import { createWorker } from './worker';

export interface QueueStatus {
  /** True from a failed send until the queue is empty, so a promptly sent answer does not change it. */
  hasUnsentItems: boolean;
  /** True while an item whose storage write failed exists only in memory. */
  hasUnsavedItems: boolean;
}

/** Each `record` method updates local state before it returns, makes one storage write and never throws. */
export interface Recorder {
  getProgress(childId: string): ProgressSnapshot;
  recordAttempt(childId: string, event: AttemptEvent): void;
  recordAnswer(childId: string, event: AnswerEvent): void;
  /** A null `lessonId` clears the position. */
  recordClassPosition(childId: string, subjectId: string, lessonId: string | null): void;
  recordAvatar(childId: string, avatarId: string): void;
  recordGameResult(result: GameResult): void;
  recordReport(report: StepReportRequest): void;
  /** The server identifies an entry by `childId` and `stepId`. A null `note` keeps the stored one. */
  recordHomeTask(entry: HomeTaskEntry): void;
}

interface SyncOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  getFamilyId(): string | undefined;
}

export function createSync({ api, storage, getFamilyId }: SyncOptions) {
  const status = createStore<QueueStatus>(() => ({ hasUnsentItems: false, hasUnsavedItems: false }));
  const queue = createQueue(storage, (hasUnsavedItems) => setStatus('hasUnsavedItems', hasUnsavedItems));
  const unsentAvatars = createUnsentAvatars(queue);
  const dropLog = createDropLog(storage);
  let lastFamilyId: string | undefined;
  let isSendScheduled = false;

  const progress = createProjection<ProgressSnapshot>({
    name: 'progress',
    storage,
    queue,
    emptyState: EMPTY_PROGRESS,
    upgradeState: upgradeProgress,
    fetchState: (childId) => api.get<ProgressSnapshot>(`/children/${childId}/progress`),
    reduceState: reduceSnapshot,
  });
  const gameResults = createProjection<GameResult[]>({
    name: 'game-results',
    storage,
    queue,
    emptyState: [],
    // The games are bundled, so they stay playable before any result has been fetched.
    hasEmptyFallback: true,
    fetchState: (childId) => api.get<GameResult[]>('/game-results', { childId }),
    reduceState: reduceGameResults,
  });
  const homeTasks = createProjection<HomeTaskEntry[]>({
    name: 'home-tasks',
    storage,
    queue,
    emptyState: [],
    fetchState: (childId) => api.get<HomeTaskEntry[]>('/home-tasks', { childId }),
    reduceState: reduceHomeTasks,
  });
  const projections = [progress, gameResults, homeTasks];

  const worker = createWorker({
    api,
    queue,
    getFamilyId,
    async onItemsRefused(items, reason) {
      // The child may have been deleted, or the family signed out, during the request.
      const currentItems = items.filter((item) => queue.items.has(item) && item.familyId === getFamilyId());
      for (const { childId } of currentItems) projections.forEach(({ markStale }) => markStale(childId));
      await dropLog.logItems(currentItems, reason);
    },
    // A restart replays only the items still in the queue, so their effect is stored before they leave.
    async onBeforeRemoval(childId) {
      await Promise.all(projections.map(({ saveCheckpoint }) => saveCheckpoint(childId)));
    },
    onAfterRemoval: handleRemoval,
    onSendFailure: updateUnsentStatus,
  });

  function setStatus(field: keyof QueueStatus, value: boolean): void {
    if (status.getState()[field] !== value) status.setState({ [field]: value });
  }

  function updateUnsentStatus(): void {
    setStatus('hasUnsentItems', queue.hasFamilyItems(getFamilyId()));
  }

  function handleRemoval(): void {
    if (status.getState().hasUnsentItems) updateUnsentStatus();
    unsentAvatars.readQueue();
    projections.forEach(({ refreshStaleStates }) => refreshStaleStates());
  }

  function recordEvent(childId: string, event: QueueEvent): void {
    // A screen can still record while it unmounts after the session has ended.
    const familyId = getFamilyId() ?? lastFamilyId;
    if (!familyId) return;
    const item = queue.appendItem(familyId, childId, event);
    projections.forEach(({ applyItem }) => applyItem(item));
    if (!isSendScheduled) void sendAfterPaint();
  }

  async function sendAfterPaint(): Promise<void> {
    isSendScheduled = true;
    await waitForPaint();
    isSendScheduled = false;
    await queue.flushWrites();
    await worker.sendNewItems();
  }

  const recorder: Recorder = {
    getProgress: (childId) => progress.store.getState()[childId]?.state ?? EMPTY_PROGRESS,
    recordAttempt: recordEvent,
    recordAnswer: recordEvent,
    recordClassPosition: (childId, subjectId, lessonId) =>
      recordEvent(childId, {
        type: 'classPosition',
        subjectId,
        lessonId,
        changedAt: new Date().toISOString(),
      }),
    recordAvatar(childId, avatarId) {
      recordEvent(childId, { type: 'avatar', avatarId });
      unsentAvatars.readQueue();
    },
    recordGameResult: (result) => recordEvent(result.childId, { type: 'gameResult', result }),
    recordReport: (report) => recordEvent(report.childId, { type: 'report', report }),
    recordHomeTask: (entry) => recordEvent(entry.childId, { type: 'homeTask', entry }),
  };

  return {
    status,
    recorder,
    progress,
    gameResults,
    homeTasks,
    unsentAvatars: unsentAvatars.store,
    resetBackoff: worker.resetBackoff,
    flushWrites: queue.flushWrites,
    hasFamilyItems: queue.hasFamilyItems,

    async restoreState(): Promise<void> {
      const sequences = await Promise.all(projections.map(({ restoreCheckpoints }) => restoreCheckpoints()));
      await queue.restoreItems(Math.max(...sequences));
      unsentAvatars.readQueue();
      for (const item of queue.listFamilyItems(getFamilyId()))
        projections.forEach(({ applyItem }) => applyItem(item));
    },

    /** Sends the signed-in family's items without waiting for the back-off delay. */
    resumeSending(): void {
      lastFamilyId = getFamilyId() ?? lastFamilyId;
      updateUnsentStatus();
      projections.forEach(({ refreshStaleStates }) => refreshStaleStates());
      void queue.flushWrites().then(worker.sendImmediately);
    },

    /** A child that has just been created has no results, so it can study offline before any fetch. */
    async initializeChild(childId: string): Promise<void> {
      await Promise.all(projections.map(({ initializeState }) => initializeState(childId)));
    },

    async refreshChild(childId: string): Promise<void> {
      await Promise.all(projections.map(({ refreshState }) => refreshState(childId)));
    },

    listChildIds: () => Object.keys(progress.store.getState()),

    async removeChild(childId: string): Promise<void> {
      await Promise.all([
        queue.removeItems(queue.listChildItems(childId)),
        dropLog.removeChild(childId),
        ...projections.map(({ removeChild }) => removeChild(childId)),
      ]);
      handleRemoval();
    },

    removeFamily(familyId: string): Promise<void> {
      if (lastFamilyId === familyId) lastFamilyId = undefined;
      return queue.removeItems(queue.listFamilyItems(familyId));
    },

    /** Clears the server data in memory and keeps the queue. */
    clearProjections(): void {
      projections.forEach(({ clearStates }) => clearStates());
      updateUnsentStatus();
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
