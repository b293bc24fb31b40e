import { drawPicture, PictureError, tokenizeSource } from '@sunbula/core/pictures';
import { CommandError } from '@sunbula/runtime';
import { computeHash } from '../hash';
import { memoizeByKey } from './image-file';
import { resolvePicture } from './resolve-picture';

/** A lesson file's picture that is known to draw. */
export interface Picture {
  /** Normalized: Western digits and single spaces. */
  source: string;
  /** Changes with the illustrations, files and maps that `source` names. */
  hash: string;
  stageCount: number;
  regionIds: string[];
}

export const parsePicture = memoizeByKey((text): Picture => {
  try {
    const source = tokenizeSource(text).join(' ');
    const picture = resolvePicture(source, 'ar');
    const { stageCount, regions } = drawPicture(picture);
    return {
      source,
      hash: computeHash(JSON.stringify(picture)),
      stageCount,
      regionIds: regions.map(({ id }) => id),
    };
  } catch (error) {
    throw error instanceof PictureError ? new CommandError(error.message) : error;
  }
});
