import { isNotFound, type ApiClient } from '../api';
import { logFailure } from '../services/storage';
import { fetchBundle, type LessonBundle } from './bundle';
import { createDownloads } from './downloads';
import type { FileCache } from './file-cache';
import { createLessonIndex, getBundleKey } from './lesson-index';
import { createMedia } from './media';

/** How long a cached lesson waits for its current version before it opens as it is. */
export const REVALIDATION_TIMEOUT_MS = 1500;

interface LessonCacheOptions {
  api: ApiClient;
  apiUrl: string;
  fileCache: FileCache;
  isOnline(): boolean;
}

export function createLessonCache({ api, apiUrl, fileCache, isOnline }: LessonCacheOptions) {
  const index = createLessonIndex(fileCache);
  const media = createMedia(apiUrl, fileCache, index);
  const downloads = createDownloads({ api, fileCache, index, media });

  async function readBundle(lessonId: string): Promise<LessonBundle | undefined> {
    if (!index.findEntry(lessonId)) return undefined;
    return fileCache
      .readText(getBundleKey(lessonId))
      .then((text) => (text ? (JSON.parse(text) as LessonBundle) : undefined))
      .catch(logFailure(`read lesson ${lessonId}`));
  }

  /** Falls back to `cachedBundle` unless the server says that the lesson no longer exists. */
  async function revalidateBundle(
    lessonId: string,
    cachedBundle: LessonBundle | undefined,
  ): Promise<LessonBundle> {
    try {
      const bundle = await fetchBundle(api, lessonId);
      void downloads.cacheOpenedLesson(bundle);
      return bundle;
    } catch (error) {
      if (isNotFound(error)) void downloads.removeLessons((entry) => entry.lessonId === lessonId);
      else if (cachedBundle) return cachedBundle;
      throw error;
    }
  }

  async function openLesson(lessonId: string): Promise<LessonBundle> {
    const cachedBundle = await readBundle(lessonId);
    const revalidation = revalidateBundle(lessonId, cachedBundle);
    if (!cachedBundle) return revalidation;

    index.touchEntry(lessonId);
    index.saveEntries().catch(logFailure('save the lesson index'));
    const timeoutMs = isOnline() ? REVALIDATION_TIMEOUT_MS : 0;
    return Promise.race([
      revalidation,
      new Promise<LessonBundle>((resolve) => setTimeout(() => resolve(cachedBundle), timeoutMs)),
    ]);
  }

  return { index, media, downloads, readBundle, openLesson };
}
