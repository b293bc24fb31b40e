import { stat } from 'node:fs/promises';
import path from 'node:path';
import { isServerMedia, MEDIA_PATH, type MediaFile } from '@sunbula/core';

/** Returns null unless `url` names a file inside `mediaDirectory`. */
async function getMediaByteSize(mediaDirectory: string, url: string): Promise<number | null> {
  if (!isServerMedia(url)) return null;
  try {
    // Normalizing an absolute path removes the ".." segments that would leave the directory.
    const filePath = path.normalize(decodeURIComponent(url.slice(MEDIA_PATH.length).replace(/[?#].*/, '')));
    const stats = await stat(path.join(mediaDirectory, filePath));
    return stats.isFile() ? stats.size : null;
  } catch {
    return null;
  }
}

export function statMediaFiles(mediaDirectory: string, urls: readonly string[]): Promise<MediaFile[]> {
  return Promise.all(
    urls.map(async (url) => ({ url, byteSize: await getMediaByteSize(mediaDirectory, url) })),
  );
}
