import { assertExpectedSize, type FileCache } from '@/lib/offline/file-cache';
import type { KeyValueStorage } from '../../mobile/lib/storage/key-value-storage';

/** What survives a restart. */
export function createDisk() {
  return {
    values: new Map<string, string>(),
    files: new Map<string, string>(),
    isFull: false,
    writeCount: 0,
  };
}
export type Disk = ReturnType<typeof createDisk>;

/** Runs one I/O operation of an app process. After a kill the operation never runs and never settles. */
export type RunOperation = <Result>(operation: () => Result | Promise<Result>) => Promise<Result>;

function writeEntry(disk: Disk, entries: Map<string, string>, key: string, value: string): void {
  if (disk.isFull) throw new Error('disk.isFull is true');
  disk.writeCount++;
  entries.set(key, value);
}

export function createMemoryStorage(disk: Disk, runOperation: RunOperation): KeyValueStorage {
  const { values } = disk;
  return {
    getItem: (key) => runOperation(() => values.get(key) ?? null),
    setItem: (key, value) => runOperation(() => writeEntry(disk, values, key, value)),
    removeItem: (key) => runOperation(() => void values.delete(key)),
    // Lexicographic, so that no caller can rely on insertion order.
    getAllKeys: () => runOperation(() => [...values.keys()].sort()),
    multiGet: (keys) => runOperation(() => keys.map((key) => [key, values.get(key) ?? null] as const)),
    multiRemove: (keys) => runOperation(() => keys.forEach((key) => values.delete(key))),
  };
}

export function createMemoryFileCache(
  disk: Disk,
  runOperation: RunOperation,
  fetchMedia: (path: string) => Promise<string>,
): FileCache {
  const { files } = disk;
  return {
    isAvailable: true,
    readText: (key) => runOperation(() => files.get(key)),
    writeText: (key, text) => runOperation(() => writeEntry(disk, files, key, text)),
    getFileUri: (key) => runOperation(() => (files.has(key) ? `file://${key}` : undefined)),
    async downloadFile(key, source, { signal, onProgress }) {
      const contents = await new Promise<string>((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        runOperation(() => fetchMedia(new URL(source.url).pathname)).then(resolve, reject);
      });
      onProgress(contents.length);
      assertExpectedSize(source, contents.length);
      await runOperation(() => writeEntry(disk, files, key, contents));
      return contents.length;
    },
    deleteFilesExcept: (keys) =>
      runOperation(() => {
        for (const key of files.keys()) if (!keys.includes(key)) files.delete(key);
      }),
  };
}
