import type { LessonDetail } from '../api/curriculum';
import type { Step } from './step';

const MEDIA_KEY_PATTERN = /^(image|audio|imageUrl|mediaUrl)$|(Audio|Image)$/;
const GENERATED_MEDIA_PATTERN =
  /\/(audio|images|pages|videos)\/[0-9a-f]{12}\.\w+$|\/[0-9a-f]{12}(-[0-9a-f]{6}){2}\.mp3$|\/textbooks\/.+\/[0-9a-f]{16}\//;

export const MEDIA_PATH = '/media';

export function isServerMedia(url: string): boolean {
  return url.startsWith(`${MEDIA_PATH}/`);
}

/** The content tools name a file by a hash. An editor's file can be replaced under the same name. */
export function isImmutableMedia(path: string): boolean {
  return GENERATED_MEDIA_PATTERN.test(path);
}

export interface MediaReference {
  /** The dotted path of the field, such as `payload.options.0.image`. */
  field: string;
  url: string;
}

/** Lists the media fields of a lesson, a step or a payload, at any depth. */
export function listMediaReferences(value: unknown, parentPath = ''): MediaReference[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]: [string, unknown]) => {
    const field = parentPath + key;
    if (typeof child !== 'string') return listMediaReferences(child, `${field}.`);
    return MEDIA_KEY_PATTERN.test(key) ? [{ field, url: child }] : [];
  });
}

/** Lists every file that a lesson needs offline, in the order in which its steps use them. */
export function listLessonMediaUrls(lesson: LessonDetail, steps: readonly Step[]): string[] {
  return [...new Set(listMediaReferences([steps, lesson]).map(({ url }) => url))];
}
