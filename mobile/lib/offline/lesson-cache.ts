import { isNotFound, type ApiClient } from '../api';
import { logFailure } from '../storage/key-value-storage';
import { fetchBundle, type LessonBundle } from './bundle';
import { createDownloads } from './downloads';
import type { FileCache } from './file-cache';
import { createLessonIndex, getBundleKey } from './lesson-index';
import { createMedia } from './media';
import { createPhraseRecordings } from './phrase-recordings';

/** How long a cached lesson waits for its current version before it opens as it is. */
export const REVALIDATION_TIMEOUT_MS = 1500;

interface LessonCacheOptions {
  api: ApiClient;
  apiUrl: string;
  fileCache: FileCache;
  isOnline(): boolean;
  onUnpublished(lessonId: string): void;
}

export function createLessonCache({ api, apiUrl, fileCache, isOnline, onUnpublished }: LessonCacheOptions) {
  const index = createLessonIndex(fileCache);
  const media = createMedia(apiUrl, fileCache, index);
  const downloads = createDownloads({ api, fileCache, index, media }, onUnpublished);
  const phraseRecordings = createPhraseRecordings({ api, fileCache, index, media, isOnline });

  /** A lesson that version 1 stored has no `questions`. */
  async function readBundle(lessonId: string): Promise<LessonBundle | undefined> {
    if (!index.findEntry(lessonId)) return undefined;
    return fileCache
      .readText(getBundleKey(lessonId))
      .then((text) => (text ? ({ questions: [], ...JSON.parse(text) } as LessonBundle) : undefined))
      .catch(logFailure(`read lesson ${lessonId}`));
  }

  async function fetchPublishedBundle(lessonId: string): Promise<LessonBundle> {
    try {
      return await fetchBundle(api, lessonId);
    } catch (error) {
      if (isNotFound(error)) void downloads.removeUnpublishedLesson(lessonId);
      throw error;
    }
  }

  async function fetchAndCacheBundle(lessonId: string): Promise<LessonBundle> {
    const bundle = await fetchPublishedBundle(lessonId);
    void downloads.cacheOpenedLesson(bundle);
    return bundle;
  }

  /** Falls back to a completely stored version, unless the server says that the lesson no longer exists. */
  async function openLesson(lessonId: string): Promise<LessonBundle> {
    const cachedBundle = isStored(lessonId) ? await readBundle(lessonId) : undefined;
    const revalidation = fetchAndCacheBundle(lessonId);
    if (!cachedBundle) return revalidation;

    index.touchEntry(lessonId);
    index.saveEntries().catch(logFailure('save the lesson index'));
    const timeoutMs = isOnline() ? REVALIDATION_TIMEOUT_MS : 0;
    const bundle = await Promise.race([
      revalidation.catch((error: unknown) => {
        if (isNotFound(error)) throw error;
        return cachedBundle;
      }),
      new Promise<LessonBundle>((resolve) => setTimeout(() => resolve(cachedBundle), timeoutMs)),
    ]);
    if (bundle === cachedBundle) index.retainFiles(lessonId);
    return bundle;
  }

  function isStored(lessonId: string): boolean {
    return index.findEntry(lessonId)?.isComplete ?? false;
  }

  return {
    index,
    media,
    downloads,
    phraseRecordings,
    readBundle,
    openLesson,
    isStored,
    isPlayable: (lessonId: string) => isOnline() || isStored(lessonId),
    /** Unlike `openLesson`, it stores no new lesson: a test uses only a few files of each. */
    loadLesson: (lessonId: string) =>
      isStored(lessonId) ? openLesson(lessonId) : fetchPublishedBundle(lessonId),
  };
}
