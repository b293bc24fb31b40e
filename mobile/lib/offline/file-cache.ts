import type { MediaFile } from '@sunbula/core';

export interface TransferOptions {
  signal: AbortSignal;
  /** Receives the number of bytes transferred so far. */
  onProgress(byteCount: number): void;
}

/** Persistent files addressed by any string key. A file is either complete or absent. */
export interface FileCache {
  /** False where the platform offers no file storage; reads then find nothing and writes reject. */
  isAvailable: boolean;
  readText(key: string): Promise<string | undefined>;
  writeText(key: string, text: string): Promise<void>;
  /** Resolves with the stored file's size in bytes. Stores nothing if it differs from `source.byteSize`. */
  downloadFile(key: string, source: MediaFile, options: TransferOptions): Promise<number>;
  /** Returns a local URI that image, audio and video components can load and seek in. */
  getFileUri(key: string): Promise<string | undefined>;
  deleteFilesExcept(keys: readonly string[]): Promise<void>;
  /** Asks a platform that evicts storage under pressure to keep the app's files and its queue. */
  requestPersistence?(): void;
}

/** Rejects a truncated transfer, and the page with which a captive portal answers any request. */
export function assertExpectedSize({ url, byteSize }: MediaFile, actualSize: number): void {
  if (byteSize !== null && byteSize !== actualSize) {
    throw new Error(`${url} has ${actualSize} bytes, expected byteSize ${byteSize}`);
  }
}
