import { stripFormatCharacters, toWesternDigits } from '@sunbula/core';
import { z } from 'zod';
import { ContentError } from '../finding';
import { isEmoji, splitGraphemes } from '../pictures/emoji';
import { isOperator, parsePicture, type Picture } from '../pictures/parse-picture';
import { hasSpokenWords, parseRichText, type RichText } from './rich-text';

export interface Item {
  picture?: Picture;
  text: RichText;
  hasAudio: boolean;
}

const MAX_SCALAR_LENGTH = 2000;
const AUDIO_MARKER_PATTERN = /(?<=.)🔊\uFE0F?\p{Cf}*$/u;

/** The reader uses YAML's failsafe schema, so every scalar is a string, exactly as typed. */
export const scalarSchema = z
  .string({
    error: ({ input }) =>
      input === undefined
        ? 'is required'
        : 'must be text; quote a value that contains ": " or starts with [ or {',
  })
  .trim()
  .min(1, 'must not be empty')
  .max(MAX_SCALAR_LENGTH)
  .regex(/^[^\0\p{Cs}]*$/u, 'must not contain NUL or an unpaired surrogate')
  .normalize('NFC');

function createParsedSchema<Value>(parse: (source: string) => Value) {
  return scalarSchema.transform((source, context) => {
    try {
      return parse(source);
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      context.addIssue({ code: 'custom', message: error.message });
      return z.NEVER;
    }
  });
}

export function normalizeNumberText(source: string): string {
  return toWesternDigits(stripFormatCharacters(source)).trim();
}

export const positiveIntegerSchema = createParsedSchema((source) => {
  const digits = normalizeNumberText(source);
  if (/^0*[1-9]\d{0,3}$/.test(digits)) return Number(digits);
  throw new ContentError(`must be an integer from 1 to 9999, got "${source}"`);
});

function splitLeadingPicture(source: string): [pictureSource: string, text: string] {
  const bracketMatch = /^<([a-z][^>]*)>(.*)$/s.exec(source);
  if (bracketMatch) return [bracketMatch[1] ?? '', bracketMatch[2] ?? ''];
  const graphemes = splitGraphemes(source);
  const textIndex = graphemes.findIndex(
    (grapheme) => !isEmoji(grapheme) && !isOperator(grapheme) && grapheme.trim() !== '',
  );
  const length = graphemes.slice(0, textIndex === -1 ? undefined : textIndex).findLastIndex(isEmoji) + 1;
  return [graphemes.slice(0, length).join(''), graphemes.slice(length).join('')];
}

export function parseItem(source: string): Item {
  const hasAudio = AUDIO_MARKER_PATTERN.test(source);
  const [pictureSource, textSource] = splitLeadingPicture(source.replace(AUDIO_MARKER_PATTERN, ''));
  // A citation would not fit on a card, and its verse number would reveal the order of verses.
  const text = parseRichText(textSource, { hasCitation: false });
  if (hasAudio && !hasSpokenWords(text)) throw new ContentError(`"${source}" has 🔊 but no spoken text`);
  return { picture: pictureSource ? parsePicture(pictureSource) : undefined, text, hasAudio };
}

export function splitPair(source: string): [left: string, right: string | undefined] {
  const separatorIndex = source.indexOf('=>');
  if (separatorIndex === -1) return [source, undefined];
  return [source.slice(0, separatorIndex).trim(), source.slice(separatorIndex + 2).trim()];
}

export function createPairSchema<Left, Right>(
  parseLeft: (source: string) => Left,
  parseRight: (source: string) => Right,
) {
  return createParsedSchema((source): [Left, Right] => {
    const [left, right] = splitPair(source);
    if (!left || !right) throw new ContentError(`must have text on both sides of "=>", got "${source}"`);
    return [parseLeft(left), parseRight(right)];
  });
}

export const richTextSchema = createParsedSchema(parseRichText);
export const displayTextSchema = richTextSchema.transform(({ display }) => display);
export const pictureSchema = createParsedSchema(parsePicture);
export const itemSchema = createParsedSchema(parseItem);
