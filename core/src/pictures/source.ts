import { PictureArguments, splitWordList, tokenizeSource, type PictureKind } from './arguments';
import { PictureError } from './drawing';
import { PICTURE_KINDS } from './registry';

/** Options of every kind. Their values are region ids. */
const COMMON_OPTIONS = ['highlight', 'focus'];
const MAX_PART_COUNT = 12;

export class UnknownKindError extends PictureError {}

/** One kind with its arguments. */
export interface PicturePart {
  kindName: string;
  kind: PictureKind;
  input: PictureArguments;
}

function parsePart(tokens: string[]): PicturePart {
  const [firstToken] = tokens;
  if (!firstToken) throw new PictureError('a picture is missing before or after "&", ";" or "~"');
  const hasName = /^[a-z]/i.test(firstToken);
  const kindName = hasName ? firstToken : 'emoji';
  const kind = PICTURE_KINDS.get(kindName);
  if (!kind)
    throw new UnknownKindError(
      `unknown picture "${kindName}"; expected ${[...PICTURE_KINDS.keys()].join(', ')}`,
    );
  const optionNames = [...COMMON_OPTIONS, ...(kind.options ?? [])];
  return { kindName, kind, input: new PictureArguments(tokens.slice(hasName ? 1 : 0), optionNames) };
}

/** Parses a source into frames (separated by `~`) of rows (`;`) of parts (`&`). */
export function parsePictureSource(source: string): PicturePart[][][] {
  const frames = splitWordList(tokenizeSource(source), '~').map((frame) =>
    splitWordList(frame, ';').map((row) => splitWordList(row, '&').map(parsePart)),
  );
  if (frames.flat(2).length <= MAX_PART_COUNT) return frames;
  throw new PictureError(`a picture has at most ${MAX_PART_COUNT} parts`);
}
