import { ATTEMPT_PAGE_SIZE, type Attempt, type Dashboard, type Recommendation } from '@sunbula/core';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiClient } from '../api';
import { useServices } from '../services/context';

export const DASHBOARD_KEY = ['dashboard'] as const;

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
        if (!hasUnsentItems) void queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY });
      }),
    [queryClient, sync],
  );
  return useQuery(getSummaryOptions(api, childId));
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
