import { isServerMedia, type MediaFile } from '@sunbula/core';
import { logFailure } from '../storage/key-value-storage';
import type { FileCache, TransferOptions } from './file-cache';
import type { LessonIndex } from './lesson-index';

const STALL_TIMEOUT_MS = 20_000;

export function createMedia(apiUrl: string, fileCache: FileCache, index: LessonIndex) {
  /** Other paths stay on the app's origin: in a browser, a bundled clip is such a path. */
  function toAbsoluteUrl(url: string): string {
    return isServerMedia(url) ? apiUrl.replace(/\/+$/, '') + url : url;
  }

  function isCached(url: string): boolean {
    return index.findFileSize(url) !== undefined;
  }

  return {
    toAbsoluteUrl,
    isCached,

    /** Resolves with the local URI of a cached file, and with the absolute URL of any other. */
    async resolveUri(url: string): Promise<string> {
      const localUri = isCached(url)
        ? await fileCache.getFileUri(url).catch(logFailure(`open the cached file of ${url}`))
        : undefined;
      return localUri ?? toAbsoluteUrl(url);
    },

    /** Downloads the file unless it is stored with the expected size. Resolves with its size in bytes. */
    async cacheFile({ url, byteSize }: MediaFile, { signal, onProgress }: TransferOptions): Promise<number> {
      const storedSize = index.findFileSize(url);
      if (
        storedSize !== undefined &&
        storedSize === (byteSize ?? storedSize) &&
        (await fileCache.getFileUri(url))
      ) {
        return storedSize;
      }
      if (byteSize === null && isServerMedia(url))
        throw new Error(`${url} is not in the server's media directory`);

      const source = { url: toAbsoluteUrl(url), byteSize };
      const controller = new AbortController();
      const abortTransfer = () => controller.abort();
      if (signal.aborted) abortTransfer();
      signal.addEventListener('abort', abortTransfer);
      let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
      try {
        return await fileCache.downloadFile(url, source, {
          signal: controller.signal,
          onProgress(byteCount) {
            clearTimeout(stallTimer);
            stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
            onProgress(byteCount);
          },
        });
      } finally {
        clearTimeout(stallTimer);
        signal.removeEventListener('abort', abortTransfer);
      }
    },
  };
}

export type Media = ReturnType<typeof createMedia>;
