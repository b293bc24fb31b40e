import type { Child, Family, Lesson } from '@sunbula/core';
import type { QueryClient } from '@tanstack/react-query';
import { isNotFound, type ApiClient } from '../api';
import { getChildrenOptions, getLessonsOptions, getSubjectsOptions, LESSON_KEY } from '../queries/options';
import type { SessionStore } from '../store/session-store';
import type { Sync } from '../sync/create-sync';

interface PrefetcherOptions {
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionStore;
  sync: Sync;
  removeChildData(childId: string): Promise<void>;
}

/** Fetches what every child of the family needs offline, each part once per session and app start. */
export function createPrefetcher({ api, queryClient, session, sync, removeChildData }: PrefetcherOptions) {
  const startedTaskIds = new Set<string>();
  let isDetecting = false;

  /** A failed task runs again at the next prefetch. */
  async function runOnce(taskId: string, task: () => Promise<unknown>): Promise<void> {
    if (startedTaskIds.has(taskId) || !session.getState().token) return;
    startedTaskIds.add(taskId);
    await task().catch(() => startedTaskIds.delete(taskId));
  }

  async function refreshFamily(): Promise<void> {
    const { family: previousFamily, setFamily } = session.getState();
    const family = await api.get<Family>('/family');
    if (session.getState().family === previousFamily) setFamily(family);
  }

  /** Also removes the data of the children that were deleted on another device. */
  async function refreshChildren(): Promise<Child[]> {
    const children = await queryClient.query(getChildrenOptions(api));
    const deletedIds = sync.listChildIds().filter((childId) => !children.some(({ id }) => id === childId));
    await Promise.all(deletedIds.map(confirmDeletion));
    return children;
  }

  /** A cancelled query resolves with an older list, so unsent results are removed only after a 404. */
  async function confirmDeletion(childId: string): Promise<void> {
    await sync.progress.refreshState(childId).catch(async (error: unknown) => {
      if (!isNotFound(error)) return;
      await removeChildData(childId);
      session.setState({ notice: 'childDeleted' });
    });
  }

  async function prefetchGrade(grade: number): Promise<void> {
    const subjects = await queryClient.query(getSubjectsOptions(api, grade));
    await Promise.all(subjects.map(({ id }) => queryClient.query(getLessonsOptions(api, id, grade))));
    // Each played lesson leaves a stored copy of its list entry.
    queryClient.removeQueries({
      queryKey: LESSON_KEY,
      type: 'inactive',
      predicate: ({ state }) => (state.data as Lesson | undefined)?.grade === grade,
    });
  }

  return {
    async prefetchFamilyData(): Promise<void> {
      if (!session.getState().token) return;
      const children = await refreshChildren().catch(() => []);
      await Promise.all([
        runOnce('family', refreshFamily),
        ...children.map(({ id }) => runOnce(`child/${id}`, () => sync.refreshChild(id))),
        ...children.map(({ grade }) => runOnce(`grade/${grade}`, () => prefetchGrade(grade))),
      ]);
    },
    /** Finds out whether a 404 means that another device deleted a child. */
    async detectDeletedChildren(): Promise<void> {
      // The confirmation is a 404 too.
      if (isDetecting) return;
      isDetecting = true;
      await refreshChildren().catch(() => []);
      isDetecting = false;
    },
    refreshFamily,
    resetTasks: () => startedTaskIds.clear(),
  };
}
