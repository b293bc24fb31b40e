import type { Child, Lesson, Subject } from '@sunbula/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api';
import { applyAvatars, type AvatarIds } from '../sync/unsent-avatars';

export const LESSON_KEY = ['lesson'] as const;
export const LESSON_LISTS_KEY = ['lessons'] as const;

export function getChildrenOptions(api: ApiClient) {
  return queryOptions({ queryKey: ['children'], queryFn: () => api.get<Child[]>('/children') });
}

export async function updateChildList(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  update: (children: Child[]) => Child[],
): Promise<void> {
  const { queryKey } = getChildrenOptions(api);
  // A response that is still in flight predates the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (children = []) => update(children));
}

/** Keeps showing the avatars that have left the queue, until the server's list confirms or corrects them. */
export function storeSentAvatars(api: ApiClient, queryClient: QueryClient, avatarIds: AvatarIds): void {
  const { queryKey } = getChildrenOptions(api);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (children) => children && applyAvatars(children, avatarIds));
  void queryClient.invalidateQueries({ queryKey });
}

export function getSubjectsOptions(api: ApiClient, grade: number) {
  return queryOptions({
    queryKey: ['subjects', grade],
    queryFn: () => api.get<Subject[]>('/subjects', { grade }),
  });
}

export function getLessonsOptions(api: ApiClient, subjectId: string, grade: number) {
  return queryOptions({
    queryKey: [...LESSON_LISTS_KEY, subjectId, grade],
    queryFn: () => api.get<Lesson[]>('/lessons', { subject: subjectId, grade }),
  });
}

export function removeListedLesson(queryClient: QueryClient, lessonId: string): void {
  queryClient.setQueriesData<Lesson[]>({ queryKey: LESSON_LISTS_KEY }, (lessons) =>
    lessons?.filter(({ id }) => id !== lessonId),
  );
}
