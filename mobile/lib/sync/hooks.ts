import type { ProgressSnapshot } from '@sunbula/core';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../services/context';
import type { QueueStatus, Recorder } from './create-sync';
import type { Projection } from './projection';

/** The query carries only the request's status; the data lives in the projection. */
function useProjectionRefresh<State>({ name, refreshState }: Projection<State>, childId: string) {
  return useQuery({
    queryKey: [name, childId],
    queryFn: () => refreshState(childId).then(() => null),
    meta: { isPersisted: false },
  });
}

function useProjectionQuery<State>(projection: Projection<State>, childId: string) {
  const data = useStore(projection.store, (checkpoints) => checkpoints[childId]?.state);
  const { error, refetch } = useProjectionRefresh(projection, childId);
  return { data, error, refetch };
}

/**
 * Returns the child's snapshot with local results applied, or undefined until it is first known.
 * `selector` must return a primitive or a part of the snapshot, never a new object.
 */
export function useProgress(childId: string): ProgressSnapshot | undefined;
export function useProgress<Selection>(
  childId: string,
  selector: (progress: ProgressSnapshot) => Selection,
): Selection | undefined;
export function useProgress(childId: string, selector?: (progress: ProgressSnapshot) => unknown): unknown {
  return useStore(useServices().sync.progress.store, (checkpoints) => {
    const progress = checkpoints[childId]?.state;
    return progress && selector ? selector(progress) : progress;
  });
}

export function useProgressRefresh(childId: string) {
  return useProjectionRefresh(useServices().sync.progress, childId);
}

export function useGameResults(childId: string) {
  return useProjectionQuery(useServices().sync.gameResults, childId);
}

export function useHomeTasks(childId: string) {
  return useProjectionQuery(useServices().sync.homeTasks, childId);
}

export function useSyncStatus(): QueueStatus & { isOnline: boolean } {
  const { reachability, sync } = useServices();
  return { ...useStore(reachability), ...useStore(sync.status) };
}

export function useRecorder(): Recorder {
  return useServices().sync.recorder;
}
