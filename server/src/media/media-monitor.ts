import { readdir } from 'node:fs/promises';
import type { Logger } from 'pino';

export const MEDIA_STATUSES = ['ok', 'empty', 'unreadable'] as const;
export type MediaStatus = (typeof MEDIA_STATUSES)[number];

/** Returns a function that checks the directory and logs each change. An unmounted volume is `empty`. */
export function createMediaMonitor(mediaDirectory: string, logger: Logger): () => Promise<MediaStatus> {
  let loggedStatus: MediaStatus = 'ok';
  return async () => {
    const status = await readdir(mediaDirectory).then<MediaStatus, MediaStatus>(
      (names) => (names.length > 0 ? 'ok' : 'empty'),
      () => 'unreadable',
    );
    if (status === loggedStatus) return status;
    if (status === 'ok') logger.warn({ mediaDirectory }, 'The media directory is available again');
    else logger.error({ mediaDirectory, status }, 'The media directory is unavailable');
    return (loggedStatus = status);
  };
}
