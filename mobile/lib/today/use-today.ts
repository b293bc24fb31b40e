import { planToday, type Child, type Lesson, type ProgressSnapshot, type TodayPlan } from '@sunbula/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDateKey } from '../hooks/use-date-key';
import { useIsPlayable } from '../offline/hooks';
import { useServices } from '../services/context';

/** The child's plan for today, which the query cache stores so that it holds for the whole day. */
export function useToday(child: Child, lessons: Lesson[], progress: ProgressSnapshot) {
  const { queryClient } = useServices();
  const today = useDateKey();
  const isPlayable = useIsPlayable();
  const storedPlan = useQuery<TodayPlan>({ queryKey: ['today', child.id], queryFn: skipToken }).data;

  const state = useMemo(() => {
    const context = { lessons, progress, today, isPlayable };
    return { context, plan: planToday(context, storedPlan) };
  }, [lessons, progress, today, isPlayable, storedPlan]);

  useEffect(() => {
    queryClient.setQueryData(['today', child.id], state.plan);
  }, [queryClient, child.id, state]);
  return state;
}
