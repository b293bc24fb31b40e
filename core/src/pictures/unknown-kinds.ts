import type { Picture } from '../steps/picture';
import { parsePictureSource, UnknownKindError } from './source';

const PICTURE_KEY_PATTERN = /^picture$|Picture$/;

function hasUnknownKind({ source }: Picture): boolean {
  try {
    parsePictureSource(source);
    return false;
  } catch (error) {
    return error instanceof UnknownKindError;
  }
}

/** Whether a picture at any depth of a step's `payload` has a kind that this release lacks. */
export function hasUnknownPictureKind(payload: object): boolean {
  return Object.entries(payload).some(([key, value]: [string, unknown]) => {
    if (typeof value !== 'object' || value === null) return false;
    return PICTURE_KEY_PATTERN.test(key) ? hasUnknownKind(value as Picture) : hasUnknownPictureKind(value);
  });
}
