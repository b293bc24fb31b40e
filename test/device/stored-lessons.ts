import { computeDownloadState } from '@/lib/offline/download-state';
import { flushTasks } from './device';

export async function openLesson(device, { lesson }) {
  const [bundle] = await Promise.all([
    device.services.lessonCache.openLesson(lesson.id).catch((error) => error),
    flushTasks(),
  ]);
  return bundle;
}

const listIds = (lessons) => lessons.map(({ lesson }) => lesson.id);
export const isAvailableOffline = (device, { lesson }) =>
  device.services.lessonCache.index.findEntry(lesson.id)?.isComplete ?? false;
export const downloadLessons = (device, lessons) =>
  device.services.lessonCache.downloads.downloadLessons(listIds(lessons));

export function getDownloadState(device, lessons) {
  const { index, downloads } = device.services.lessonCache;
  return computeDownloadState(
    listIds(lessons),
    index.store.getState().entries,
    downloads.progress.getState(),
  );
}
