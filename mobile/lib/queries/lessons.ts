import { canContinueLesson, type Lesson, type ProgressSnapshot } from '@sunbula/core';
import { queryOptions, useQueries, useQuery, type QueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../services/context';
import type { Services } from '../services/create-services';
import { getLessonsOptions, LESSON_LISTS_KEY } from './options';

export type { LessonBundle } from '../offline/bundle';

function findListedLesson(queryClient: QueryClient, lessonId: string): Lesson | undefined {
  return queryClient
    .getQueriesData<Lesson[]>({ queryKey: LESSON_LISTS_KEY })
    .flatMap(([, lessons]) => lessons ?? [])
    .find(({ id }) => id === lessonId);
}

export function useLessons(subjectId: string, grade: number) {
  return useQuery(getLessonsOptions(useServices().api, subjectId, grade));
}

/** Reads one lesson from any cached list or bundle, or else from the API. */
function getLessonOptions({ api, lessonCache, queryClient }: Services, lessonId: string) {
  return queryOptions({
    queryKey: ['lesson', lessonId],
    queryFn: async (): Promise<Lesson> =>
      findListedLesson(queryClient, lessonId) ??
      (await lessonCache.readBundle(lessonId))?.lesson ??
      api.get<Lesson>(`/lessons/${lessonId}`),
    placeholderData: () => findListedLesson(queryClient, lessonId),
  });
}

export function useLesson(lessonId: string) {
  return useQuery(getLessonOptions(useServices(), lessonId));
}

/** Returns the most recent unfinished lesson that a child in `grade` can continue. */
export function useContinueLesson(progress: ProgressSnapshot, grade: number): Lesson | undefined {
  const services = useServices();
  const queries = progress.unfinishedAttempts.map(({ lessonId }) => getLessonOptions(services, lessonId));
  return useQueries({ queries }).find(({ data, isPending }) =>
    data ? canContinueLesson(data, grade, progress) : isPending,
  )?.data;
}

/** Opens a lesson and caches it with its media. The data does not change while the lesson is open. */
export function useLessonBundle(lessonId: string) {
  const { lessonCache } = useServices();
  return useQuery({
    // One query per screen: "Practise again" mounts its screen before the previous query is removed.
    queryKey: ['lesson-bundle', lessonId, useId()],
    queryFn: () => lessonCache.openLesson(lessonId),
    gcTime: 0,
    refetchOnMount: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    meta: { isPersisted: false },
  });
}
