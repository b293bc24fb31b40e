import {
  canContinueLesson,
  findAttemptActivity,
  listContinuableAttempts,
  type Activity,
  type Child,
  type Lesson,
  type ProgressSnapshot,
  type Subject,
} from '@sunbula/core';
import {
  queryOptions,
  useQueries,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { createId } from '../create-id';
import { loadActivity } from '../lesson/load-activity';
import { useServices } from '../services/context';
import type { Services } from '../services/create-services';
import { getLessonsOptions, LESSON_KEY, LESSON_LISTS_KEY } from './options';

/** The app's start and the Subject screen also refresh the lists. */
const GRADE_LISTS_STALE_MS = 3_600_000;

function listCachedLessons(queryClient: QueryClient): Lesson[] {
  return queryClient
    .getQueriesData<Lesson[]>({ queryKey: LESSON_LISTS_KEY })
    .flatMap(([, lessons]) => lessons ?? []);
}

export function useLessons(subjectId: string, grade: number) {
  return useQuery(getLessonsOptions(useServices().api, subjectId, grade));
}

function joinLessonLists(queries: UseQueryResult<Lesson[]>[]): Lesson[] | undefined {
  const isLoading = queries.some(({ data, isFetched }) => !data && !isFetched);
  return isLoading ? undefined : queries.flatMap(({ data }) => data ?? []);
}

/** Returns the lessons of all `subjects`, or undefined until each list is known or has failed. */
export function useGradeLessons(subjects: readonly Subject[], grade: number): Lesson[] | undefined {
  const { api } = useServices();
  return useQueries({
    queries: subjects.map(({ id }) => ({
      ...getLessonsOptions(api, id, grade),
      staleTime: GRADE_LISTS_STALE_MS,
    })),
    combine: joinLessonLists,
  });
}

/** Reads one lesson from any cached list or bundle, or else from the API. */
function getLessonOptions({ api, lessonCache, queryClient }: Services, lessonId: string) {
  const findListedLesson = () => listCachedLessons(queryClient).find(({ id }) => id === lessonId);
  return queryOptions({
    queryKey: [...LESSON_KEY, lessonId],
    queryFn: async (): Promise<Lesson> =>
      findListedLesson() ??
      (await lessonCache.readBundle(lessonId))?.lesson ??
      api.get<Lesson>(`/lessons/${lessonId}`),
    placeholderData: findListedLesson,
  });
}

export function useLesson(lessonId: string | undefined) {
  return useQuery({ ...getLessonOptions(useServices(), lessonId ?? ''), enabled: lessonId !== undefined });
}

/** Returns those of the lessons that are known so far. */
export function useLessonsById(lessonIds: readonly string[]): Lesson[] {
  const services = useServices();
  return useQueries({
    queries: lessonIds.map((lessonId) => getLessonOptions(services, lessonId)),
    combine: (queries) => queries.flatMap(({ data }) => data ?? []),
  });
}

/** Returns the unfinished activity that Continue offers to a child in `grade`, with its lesson. */
export function useContinuedActivity(progress: ProgressSnapshot, grade: number) {
  const services = useServices();
  const attempts = listContinuableAttempts(progress);
  const queries = useQueries({
    queries: attempts.map(({ lessonId }) => getLessonOptions(services, lessonId)),
  });
  const index = queries.findIndex(({ data, isPending }) =>
    data ? canContinueLesson(data, grade, progress) : isPending,
  );
  const attempt = attempts[index];
  const lesson = queries[index]?.data;
  const activity = attempt && findAttemptActivity(attempt, listCachedLessons(services.queryClient));
  return activity && lesson && { activity, lesson };
}

/** Opens an activity for the player. The data does not change while the player is open. */
export function useLoadedActivity(child: Child, activity: Activity) {
  const services = useServices();
  return useQuery({
    // One query per screen: "Practise again" mounts its screen before the previous query is removed.
    queryKey: ['activity', useId()],
    queryFn: () => loadActivity({ services, child, newAttemptId: createId() }, activity),
    gcTime: 0,
    refetchOnMount: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    meta: { isPersisted: false },
  });
}
