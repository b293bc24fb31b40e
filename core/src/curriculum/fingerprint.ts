import type { MediaFile } from '../api/curriculum';
import { hashText } from '../numbers/random';
import type { LessonContent } from '../planner/pool';
import { isImmutableMedia, isServerMedia } from '../steps/media-urls';

export function hashLessonContent({ lesson, steps, questions }: LessonContent): number {
  return hashText(JSON.stringify([lesson, steps, questions]));
}

/**
 * Identifies a version of a lesson and its files. The server may omit the immutable files, so that it need not
 * read their sizes. One that a device found missing counts, so that the device keeps asking for it.
 */
export function computeLessonFingerprint(contentHash: number, files: readonly MediaFile[]): string {
  const byteSizes = files
    .filter(({ url, byteSize }) => isServerMedia(url) && (byteSize === null || !isImmutableMedia(url)))
    .map(({ byteSize }) => byteSize);
  return hashText(JSON.stringify([contentHash, byteSizes])).toString(36);
}
