import type { LessonEntry } from './lesson-index';

export type DownloadStatus = 'absent' | 'downloading' | 'failed' | 'downloaded';

export interface DownloadState {
  status: DownloadStatus;
  /** A whole number, so that a transfer causes at most 100 renders. */
  percent: number;
  /** True if any of the lessons is downloaded or requested. */
  isRemovable: boolean;
  /** True if a lesson is incomplete because the server lacks its files. */
  isMediaMissing: boolean;
}

/** Summarizes the download of one lesson or a unit. Lessons cached only by opening do not count. */
export function computeDownloadState(
  lessonIds: readonly string[],
  entries: readonly LessonEntry[],
  progress: Record<string, number | undefined>,
): DownloadState {
  const pinnedEntries = entries.filter(({ lessonId, isPinned }) => isPinned && lessonIds.includes(lessonId));
  const storedShare = pinnedEntries.reduce(
    (sum, { lessonId, isComplete }) => sum + (isComplete ? 1 : (progress[lessonId] ?? 0)),
    0,
  );

  function getStatus(): DownloadStatus {
    if (pinnedEntries.some(({ lessonId }) => progress[lessonId] !== undefined)) return 'downloading';
    if (pinnedEntries.some(({ isComplete }) => !isComplete)) return 'failed';
    return pinnedEntries.length === lessonIds.length ? 'downloaded' : 'absent';
  }
  return {
    status: getStatus(),
    percent: Math.floor((100 * storedShare) / lessonIds.length),
    isRemovable: pinnedEntries.length > 0,
    isMediaMissing: pinnedEntries.some(({ isComplete, isMediaMissing }) => !isComplete && isMediaMissing),
  };
}
