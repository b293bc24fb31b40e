import { listLessonMediaUrls, type LessonDetail, type Step } from '@sunbula/core';
import { isRefusal, type ApiClient } from '../api';
import { logFailure } from '../services/storage';
import type { FileCache } from './file-cache';
import { createLessonIndex, evictEntries, getBundleKey } from './lesson-index';
import { createMedia } from './media';

/** How long a cached lesson waits for its current version before it opens as it is. */
const REVALIDATION_TIMEOUT_MS = 1500;

export interface LessonBundle {
  lesson: LessonDetail;
  steps: Step[];
}

interface LessonCacheOptions {
  api: ApiClient;
  apiUrl: string;
  fileCache: FileCache;
  isOnline(): boolean;
}

export function createLessonCache({ api, apiUrl, fileCache, isOnline }: LessonCacheOptions) {
  const index = createLessonIndex(fileCache);
  const media = createMedia(apiUrl, fileCache, index);

  async function readBundle(lessonId: string): Promise<LessonBundle | undefined> {
    if (!index.findEntry(lessonId)) return undefined;
    return fileCache
      .readText(getBundleKey(lessonId))
      .then((text) => (text ? (JSON.parse(text) as LessonBundle) : undefined))
      .catch(logFailure(`read lesson ${lessonId}`));
  }

  async function fetchBundle(lessonId: string): Promise<LessonBundle> {
    const [lesson, steps] = await Promise.all([
      api.get<LessonDetail>(`/lessons/${lessonId}`),
      api.get<Step[]>(`/lessons/${lessonId}/steps`),
    ]);
    return { lesson, steps };
  }

  async function storeBundle(bundle: LessonBundle): Promise<void> {
    if (!fileCache.isAvailable) return;
    const lessonId = bundle.lesson.id;
    await fileCache.writeText(getBundleKey(lessonId), JSON.stringify(bundle));
    index.touchEntry(lessonId);
    await index.saveEntries();
    const fileSizes: Record<string, number> = {};
    const { signal } = new AbortController();
    for (const url of listLessonMediaUrls(bundle.lesson, bundle.steps)) {
      fileSizes[url] = await media.cacheFile({ url, byteSize: null }, { signal, onProgress() {} });
    }
    index.updateEntry(lessonId, { fileSizes, isComplete: true });
    index.updateEntries(evictEntries);
    await index.saveEntries();
  }

  async function openLesson(lessonId: string): Promise<LessonBundle> {
    const request = fetchBundle(lessonId);
    request.then(storeBundle).catch(logFailure(`cache lesson ${lessonId}`));
    const cachedBundle = await readBundle(lessonId);
    if (!cachedBundle) return request;
    if (!isOnline()) return cachedBundle;
    return Promise.race([
      request.catch((error: unknown) => (isRefusal(error) ? Promise.reject(error) : cachedBundle)),
      new Promise<LessonBundle>((resolve) =>
        setTimeout(() => resolve(cachedBundle), REVALIDATION_TIMEOUT_MS),
      ),
    ]);
  }

  async function removeOpenedLessons(): Promise<void> {
    if (index.store.getState().entries.every(({ isPinned }) => isPinned)) return;
    index.updateEntries((entries) => entries.filter(({ isPinned }) => isPinned));
    await index
      .saveEntries()
      .then(index.deleteUnreferencedFiles)
      .catch(logFailure('remove the opened lessons'));
  }

  return { index, media, readBundle, openLesson, removeOpenedLessons };
}
