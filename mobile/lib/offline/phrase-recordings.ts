import type { MediaFile } from '@sunbula/core';
import type { ApiClient } from '../api';
import { createSerialExecutor } from '../scheduling';
import { logFailure } from '../storage/key-value-storage';
import type { FileCache } from './file-cache';
import type { LessonIndex } from './lesson-index';
import type { Media } from './media';

const LIST_KEY = 'phrase-recordings.json';

interface PhraseRecordingOptions {
  api: ApiClient;
  fileCache: FileCache;
  index: LessonIndex;
  media: Media;
  isOnline(): boolean;
}

/** The server's recordings of interface phrases and letters, which replace the bundled clips. */
export function createPhraseRecordings({ api, fileCache, index, media, isOnline }: PhraseRecordingOptions) {
  let recordings: Record<string, MediaFile & { isStored?: boolean }> = {};
  const runSerially = createSerialExecutor();

  function setRecordings(newRecordings: typeof recordings): void {
    recordings = newRecordings;
    const storedFiles = Object.values(recordings).filter(({ isStored }) => isStored);
    index.setSharedFiles({
      [LIST_KEY]: 0,
      ...Object.fromEntries(storedFiles.map(({ url, byteSize }) => [url, byteSize ?? 0])),
    });
  }

  async function downloadRecordings(): Promise<void> {
    const files = await api.get<Record<string, MediaFile>>('/recordings');
    setRecordings(
      Object.fromEntries(
        Object.entries(files).map(([key, file]) => [key, { ...file, isStored: media.isCached(file.url) }]),
      ),
    );
    if (!fileCache.isAvailable) return;
    try {
      for (const [key, file] of Object.entries(files)) {
        await media.cacheFile(file, { signal: new AbortController().signal, onProgress() {} });
        setRecordings({ ...recordings, [key]: { ...file, isStored: true } });
      }
    } finally {
      await fileCache.writeText(LIST_KEY, JSON.stringify(recordings));
    }
  }

  return {
    loadRecordings: () =>
      fileCache
        .readText(LIST_KEY)
        .then((text) => setRecordings(JSON.parse(text ?? '{}') as typeof recordings))
        .catch(logFailure(`read ${LIST_KEY}`)),

    /** After a failure the bundled clips play, and the next refresh continues the download. */
    refreshRecordings: () => runSerially(downloadRecordings).catch(() => undefined),

    /** Undefined if the phrase has no recording that can play now. */
    findUrl(phraseKey: string): string | undefined {
      const recording = recordings[phraseKey];
      return recording?.isStored || isOnline() ? recording?.url : undefined;
    },
  };
}
