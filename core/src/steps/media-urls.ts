import type { LessonDetail } from '../api/curriculum';
import type { Step } from './step';

const MEDIA_KEY_PATTERN = /^(image|audio|imageUrl|mediaUrl)$|(Audio|Image)$/;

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
