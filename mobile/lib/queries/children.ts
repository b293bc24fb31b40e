import type { Child, ChildRequest } from '@sunbula/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { isNotFound, isRefusal } from '../api';
import { createId } from '../create-id';
import { useServices } from '../services/context';
import type { Services } from '../services/create-services';
import { applyAvatars } from '../sync/unsent-avatars';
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
  const { api, sync } = useServices();
  const avatarIds = useStore(sync.unsentAvatars);
  return useQuery({ ...getChildrenOptions(api), select: (children) => applyAvatars(children, avatarIds) });
}

function selectChanges(profile: ChildRequest, baseline: Partial<ChildRequest>): Partial<ChildRequest> {
  return Object.fromEntries(
    Object.entries(profile).filter(([name, value]) => value !== baseline[name as keyof ChildRequest]),
  );
}

/** Adds one child however often the form is saved. */
export function useCreateChild() {
  const services = useServices();
  const [id] = useState(createId);
  return useMutation({
    async mutationFn(profile: ChildRequest) {
      const child = await services.api.post<Child>('/children', { ...profile, id });
      // The parent may have edited the form after a request whose response was lost.
      const changes = selectChanges(profile, child);
      return Object.keys(changes).length > 0 ? services.api.patch<Child>(`/children/${id}`, changes) : child;
    },
    onSuccess: (child) => Promise.all([services.sync.initializeChild(child.id), storeChild(services, child)]),
  });
}

/** Sends only the fields that changed since the first render, so that another device's edit stays. */
export function useUpdateChild(child: Child) {
  const services = useServices();
  const baseline = useRef<Partial<ChildRequest>>({ ...child });
  return useMutation({
    mutationFn: (profile: ChildRequest) =>
      services.api.patch<Child>(`/children/${child.id}`, selectChanges(profile, baseline.current)),
    onSuccess: (updatedChild) => storeChild(services, updatedChild),
    onError(error, profile) {
      if (isRefusal(error)) return;
      // The server may have stored these fields, so changing one back is a change too.
      for (const name of Object.keys(selectChanges(profile, baseline.current)))
        delete baseline.current[name as keyof ChildRequest];
    },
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
