import type { Family } from '@sunbula/core';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api';
import { getChildrenOptions, getLessonsOptions, getSubjectsOptions } from '../queries/options';
import type { SessionStore } from '../store/session-store';
import type { Sync } from '../sync/create-sync';

interface PrefetcherOptions {
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionStore;
  sync: Sync;
}

/** Fetches what every child of the family needs offline, each part once per session and app start. */
export function createPrefetcher({ api, queryClient, session, sync }: PrefetcherOptions) {
  const startedTaskIds = new Set<string>();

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

  async function prefetchGrade(grade: number): Promise<void> {
    const subjects = await queryClient.query(getSubjectsOptions(api, grade));
    await Promise.all(subjects.map(({ id }) => queryClient.query(getLessonsOptions(api, id, grade))));
  }

  return {
    async prefetchFamilyData(): Promise<void> {
      if (!session.getState().token) return;
      const children = await queryClient.query(getChildrenOptions(api)).catch(() => []);
      await Promise.all([
        runOnce('family', refreshFamily),
        ...children.map(({ id }) => runOnce(`child/${id}`, () => sync.refreshChild(id))),
        ...children.map(({ grade }) => runOnce(`grade/${grade}`, () => prefetchGrade(grade))),
      ]);
    },
    resetTasks: () => startedTaskIds.clear(),
  };
}
