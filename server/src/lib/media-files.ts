import { stat } from 'node:fs/promises';
import path from 'node:path';

export const MEDIA_PATH = '/media';

/** Returns null unless `url` names a file inside `mediaDirectory`. */
export async function getMediaByteSize(mediaDirectory: string, url: string): Promise<number | null> {
  if (!url.startsWith(`${MEDIA_PATH}/`)) return null;
  try {
    // Normalizing an absolute path removes the ".." segments that would leave the directory.
    const filePath = path.normalize(decodeURIComponent(url.slice(MEDIA_PATH.length).replace(/[?#].*/, '')));
    const stats = await stat(path.join(mediaDirectory, filePath));
    return stats.isFile() ? stats.size : null;
  } catch {
    return null;
  }
}
