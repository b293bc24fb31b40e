import type { Child, ChildRequest } from '@sunbula/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/context';
import type { Services } from '../services/create-services';
import { getChildrenOptions } from './options';

async function updateChildList(
  { api, queryClient, prefetchFamilyData }: Services,
  update: (children: Child[]) => Child[],
): Promise<void> {
  const { queryKey } = getChildrenOptions(api);
  // A response that is still in flight predates the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (children = []) => update(children));
  void prefetchFamilyData();
}

export function useChildren() {
  return useQuery(getChildrenOptions(useServices().api));
}

export function useCreateChild() {
  const services = useServices();
  return useMutation({
    mutationFn: (request: ChildRequest) => services.api.post<Child>('/children', request),
    onSuccess: (child) =>
      updateChildList(services, (children) => [...children.filter(({ id }) => id !== child.id), child]),
  });
}

export function useUpdateChild() {
  const services = useServices();
  return useMutation({
    mutationFn: ({ id, ...changes }: Partial<ChildRequest> & { id: string }) =>
      services.api.patch<Child>(`/children/${id}`, changes),
    onSuccess: (child) =>
      updateChildList(services, (children) =>
        children.map((other) => (other.id === child.id ? child : other)),
      ),
  });
}

export function useDeleteChild() {
  const services = useServices();
  return useMutation({
    mutationFn: (childId: string) => services.api.delete(`/children/${childId}`),
    async onSuccess(_response, childId) {
      await updateChildList(services, (children) => children.filter(({ id }) => id !== childId));
      await services.removeChildData(childId);
    },
  });
}
