import type { Child } from '@sunbula/core';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Queue } from './queue';

/** By child id. */
export type AvatarIds = Record<string, string | undefined>;

export function applyAvatars(children: Child[], avatarIds: AvatarIds): Child[] {
  return children.map((child) => ({ ...child, avatarId: avatarIds[child.id] ?? child.avatarId }));
}

/** Each child's latest choice of avatar that is still in the queue. */
export function createUnsentAvatars(queue: Queue) {
  const store = createStore<AvatarIds>(() => ({}));
  return {
    store,
    readQueue(): void {
      const avatarIds: AvatarIds = {};
      for (const { childId, event } of queue.items)
        if (event.type === 'avatar') avatarIds[childId] = event.avatarId;
      if (!shallow(avatarIds, store.getState())) store.setState(avatarIds, true);
    },
  };
}
