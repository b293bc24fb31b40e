import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../services/context';
import { fetchMediaFiles, sumByteSizes } from './bundle';
import { computeDownloadState, type DownloadState } from './download-state';

/** Returns undefined where the platform cannot store files. */
export function useDownloadState(lessonIds: readonly string[]): DownloadState | undefined {
  const { index, downloads } = useServices().lessonCache;
  const selectState = useShallow(() =>
    computeDownloadState(lessonIds, index.store.getState().entries, downloads.progress.getState()),
  );
  useStore(index.store, selectState);
  const state = useStore(downloads.progress, selectState);
  return downloads.isAvailable ? state : undefined;
}

/** The size in bytes of the lessons' media. */
export function useDownloadSize(lessonIds: readonly string[]) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['download-size', ...lessonIds],
    queryFn: async () =>
      sumByteSizes((await Promise.all(lessonIds.map((id) => fetchMediaFiles(api, id)))).flat()),
    // Each week has another key.
    meta: { isPersisted: false },
  });
}

export function useDownloadActions(lessonIds: readonly string[]) {
  const { downloadLessons, removeLessons } = useServices().lessonCache.downloads;
  return {
    startDownload: () => void downloadLessons(lessonIds),
    /** Keeps the lessons that are already complete. */
    cancelDownload: () =>
      void removeLessons(({ lessonId, isComplete }) => !isComplete && lessonIds.includes(lessonId)),
    removeDownload: () => void removeLessons(({ lessonId }) => lessonIds.includes(lessonId)),
  };
}

/** The size in bytes of the media of every lesson on the device, or undefined if it holds no lesson. */
export function useStoredByteSize(): number | undefined {
  return useStore(useServices().lessonCache.index.store, ({ entries }) => {
    const files = entries.flatMap(({ fileSizes }) =>
      Object.entries(fileSizes).map(([url, byteSize]) => ({ url, byteSize })),
    );
    return entries.length > 0 ? sumByteSizes(files) : undefined;
  });
}
