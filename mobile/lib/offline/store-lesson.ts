import { computeLessonFingerprint, hashLessonContent, isServerMedia, type MediaFile } from '@sunbula/core';
import type { ApiClient } from '../api';
import { fetchMediaFiles, sumByteSizes, type LessonBundle } from './bundle';
import type { FileCache } from './file-cache';
import { getBundleKey, type LessonIndex } from './lesson-index';
import type { Media } from './media';

/** Leaves connections free for the clip that is playing and for the queue. */
const PARALLEL_TRANSFER_COUNT = 3;

export interface LessonStorage {
  api: ApiClient;
  fileCache: FileCache;
  index: LessonIndex;
  media: Media;
}

interface StoreOptions {
  signal: AbortSignal;
  /** Receives the stored share of the lesson's media, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Tells an empty or partly restored media directory from a broken link. */
function lacksMostFiles(files: readonly MediaFile[], fileSizes: Record<string, number>): boolean {
  const serverFiles = files.filter(({ url }) => isServerMedia(url));
  return serverFiles.filter(({ url }) => !(url in fileSizes)).length > serverFiles.length / 2;
}

/** Stores a lesson that has an index entry. A repeat after a failure transfers only the missing files. */
export async function storeLesson(
  { api, fileCache, index, media }: LessonStorage,
  bundle: LessonBundle,
  { signal, onProgress }: StoreOptions,
): Promise<void> {
  const lessonId = bundle.lesson.id;
  const writeBundle = () => fileCache.writeText(getBundleKey(lessonId), JSON.stringify(bundle));
  // A complete lesson keeps its stored version until the media of the new version are stored too.
  const wasComplete = index.findEntry(lessonId)?.isComplete;
  index.updateEntry(lessonId, { isMediaMissing: false });
  if (!wasComplete) await Promise.all([writeBundle(), index.saveEntries()]);

  const files = await fetchMediaFiles(api, lessonId);
  const totalByteCount = Math.max(1, sumByteSizes(files));
  const fileSizes: Record<string, number> = {};
  let storedByteCount = 0;

  async function storeFile(file: MediaFile): Promise<void> {
    let fileByteCount = 0;
    function reportByteCount(byteCount: number): void {
      storedByteCount += byteCount - fileByteCount;
      fileByteCount = byteCount;
      onProgress(Math.min(1, storedByteCount / totalByteCount));
    }
    const size = await media.cacheFile(file, { signal, onProgress: reportByteCount });
    fileSizes[file.url] = size;
    index.updateEntry(lessonId, { fileSizes: { ...index.findEntry(lessonId)?.fileSizes, ...fileSizes } });
    reportByteCount(size);
  }

  const pendingFiles = [...files];
  const errors: unknown[] = [];
  async function storePendingFiles(): Promise<void> {
    const file = pendingFiles.shift();
    if (!file || errors.length > 0 || signal.aborted) return;
    // A file that the server does not hold, such as a broken link, must not keep the lesson online-only.
    await storeFile(file).catch((error: unknown) => file.byteSize !== null && errors.push(error));
    await storePendingFiles();
  }
  await Promise.all(Array.from({ length: PARALLEL_TRANSFER_COUNT }, storePendingFiles));
  if (signal.aborted) return;
  if (errors.length > 0) throw errors[0];
  if (lacksMostFiles(files, fileSizes)) return index.updateEntry(lessonId, { isMediaMissing: true });

  if (wasComplete) await writeBundle();
  const fingerprint = computeLessonFingerprint(hashLessonContent(bundle), files);
  index.updateEntry(lessonId, { fileSizes, isComplete: true, fingerprint });
  await index.saveEntries();
}
