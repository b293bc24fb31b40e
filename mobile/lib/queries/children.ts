import type { Child, ChildRequest } from '@sunbula/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { isNotFound } from '../api';
import { useServices } from '../services/context';
import type { Services } from '../services/create-services';
import { getChildrenOptions, updateChildList } from './options';

async function storeChild(services: Services, child: Child): Promise<void> {
  await updateChildList(services, (children) =>
    children.some(({ id }) => id === child.id)
      ? children.map((other) => (other.id === child.id ? child : other))
      : [...children, child],
  );
  void services.prefetchFamilyData();
}

export function useChildren() {
  return useQuery(getChildrenOptions(useServices().api));
}

export function useCreateChild() {
  const services = useServices();
  return useMutation({
    mutationFn: (request: ChildRequest) => services.api.post<Child>('/children', request),
    onSuccess: (child) => Promise.all([services.sync.initializeChild(child.id), storeChild(services, child)]),
  });
}

export function useUpdateChild() {
  const services = useServices();
  return useMutation({
    mutationFn: ({ id, ...changes }: Partial<ChildRequest> & { id: string }) =>
      services.api.patch<Child>(`/children/${id}`, changes),
    onSuccess: (child) => storeChild(services, child),
  });
}

export function useDeleteChild() {
  const { api, removeChildData } = useServices();
  return useMutation({
    async mutationFn(childId: string) {
      await api.delete(`/children/${childId}`).catch((error: unknown) => {
        // The child is already deleted, for example by a request whose response was lost.
        if (!isNotFound(error)) throw error;
      });
      await removeChildData(childId);
    },
  });
}
