import {
  ATTEMPT_PAGE_SIZE,
  type Attempt,
  type AttemptDetail,
  type Dashboard,
  type Recommendation,
} from '@sunbula/core';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiClient } from '../api';
import { useServices } from '../services/context';

const DASHBOARD_KEY = ['dashboard'] as const;
/** The fields that a summary cached by version 1 lacks. */
const SUMMARY_DEFAULTS = {
  stuckLessons: [],
  tests: [],
  weekCompletions: { lesson: 0, practice: 0, test: 0 },
};

/** Invalidation alone would keep the outdated response of a first fetch that is in flight. */
export async function refetchDashboards(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: DASHBOARD_KEY });
  await queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY });
}

function getSummaryOptions(api: ApiClient, childId: string) {
  return queryOptions({
    queryKey: [...DASHBOARD_KEY, childId, 'summary'],
    async queryFn() {
      const [dashboard, recommendations] = await Promise.all([
        api.get<Dashboard>(`/children/${childId}/dashboard`),
        api.get<Recommendation[]>('/recommendations', { childId }),
      ]);
      return { ...dashboard, recommendations: recommendations.filter(({ dismissed }) => !dismissed) };
    },
  });
}

function getHistoryOptions(api: ApiClient, childId: string) {
  return infiniteQueryOptions({
    queryKey: [...DASHBOARD_KEY, childId, 'history'],
    queryFn: ({ pageParam }) =>
      api.get<Attempt[]>('/attempts', { childId, beforeAttemptId: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page.length < ATTEMPT_PAGE_SIZE ? null : page.at(-1)?.id),
  });
}

/** Skills, weekly minutes and recommendations. The dashboard reloads once delayed results are sent. */
export function useDashboardSummary(childId: string) {
  const { api, queryClient, sync } = useServices();
  useEffect(
    () =>
      sync.status.subscribe(({ hasUnsentItems }) => {
        if (!hasUnsentItems) void refetchDashboards(queryClient);
      }),
    [queryClient, sync],
  );
  return useQuery({
    ...getSummaryOptions(api, childId),
    select: (summary) => ({ ...SUMMARY_DEFAULTS, ...summary }),
  });
}

export function useAttemptDetail({ id, childId }: Attempt) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...DASHBOARD_KEY, childId, 'attempt', id],
    queryFn: () => api.get<AttemptDetail>(`/attempts/${id}`),
    meta: { isPersisted: false },
  });
}

/** Keeps only the first page after unmounting, because a refetch requests every cached page. */
export function useActivityHistory(childId: string) {
  const { api, queryClient } = useServices();
  useEffect(
    () => () => {
      queryClient.setQueryData(
        getHistoryOptions(api, childId).queryKey,
        (history) =>
          history && { pages: history.pages.slice(0, 1), pageParams: history.pageParams.slice(0, 1) },
      );
    },
    [api, queryClient, childId],
  );
  return useInfiniteQuery({ ...getHistoryOptions(api, childId), select: ({ pages }) => pages.flat() });
}

export function useDismissRecommendation({ id, childId }: Recommendation) {
  const { api, queryClient } = useServices();
  const { queryKey } = getSummaryOptions(api, childId);
  return useMutation({
    mutationFn: () => api.patch(`/recommendations/${id}`, { dismissed: true }),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (summary) =>
          summary && {
            ...summary,
            recommendations: summary.recommendations.filter((other) => other.id !== id),
          },
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
      );
    },
  });
}
