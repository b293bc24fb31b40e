import type { Lesson } from '@sunbula/core';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useServices } from '../services/context';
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

/** Returns one lesson from any cached list or bundle, or else from the API. */
export function useLesson(lessonId: string) {
  const { api, lessonCache, queryClient } = useServices();
  return useQuery({
    queryKey: ['lesson', lessonId],
    queryFn: async (): Promise<Lesson> =>
      findListedLesson(queryClient, lessonId) ??
      (await lessonCache.readBundle(lessonId))?.lesson ??
      api.get<Lesson>(`/lessons/${lessonId}`),
    placeholderData: () => findListedLesson(queryClient, lessonId),
  });
}

/** Opens a lesson and caches it with its media. The data does not change while the lesson is open. */
export function useLessonBundle(lessonId: string) {
  const { lessonCache } = useServices();
  return useQuery({
    queryKey: ['lesson-bundle', lessonId],
    queryFn: () => lessonCache.openLesson(lessonId),
    gcTime: 0,
    refetchOnMount: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    meta: { isPersisted: false },
  });
}
