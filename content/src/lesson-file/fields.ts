import { stripFormatCharacters, toWesternDigits } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { z } from 'zod';
import { isEmoji, splitGraphemes } from '../pictures/emoji';
import { parsePicture, type Picture } from '../pictures/parse-picture';
import { hasSpokenWords, parseRichText, type RichText } from './rich-text';

export interface Item {
  picture?: Picture;
  text: RichText;
  hasAudio: boolean;
}

const MAX_SCALAR_LENGTH = 2000;
const EMOJI_OPERATORS = '+−×÷=?→';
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

export function createParsedSchema<Value>(parse: (source: string) => Value) {
  return scalarSchema.transform((source, context) => {
    try {
      return parse(source);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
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
  throw new CommandError(`must be an integer from 1 to 9999, got "${source}"`);
});

function splitLeadingPicture(source: string): [pictureSource: string, text: string] {
  const bracketMatch = /^<([a-z\p{Extended_Pictographic}][^>]*)>(.*)$/su.exec(source);
  if (bracketMatch) return [bracketMatch[1] ?? '', bracketMatch[2] ?? ''];
  const graphemes = splitGraphemes(source);
  const textIndex = graphemes.findIndex(
    (grapheme) => !isEmoji(grapheme) && !EMOJI_OPERATORS.includes(grapheme) && grapheme.trim() !== '',
  );
  const length = graphemes.slice(0, textIndex === -1 ? undefined : textIndex).findLastIndex(isEmoji) + 1;
  return [graphemes.slice(0, length).join(''), graphemes.slice(length).join('')];
}

/** Splits off the trailing 🔊 that gives a text a clip. */
export function splitAudioMarker(source: string): [text: string, hasAudio: boolean] {
  return [source.replace(AUDIO_MARKER_PATTERN, '').trim(), AUDIO_MARKER_PATTERN.test(source)];
}

export function parseItem(source: string): Item {
  const [itemSource, hasAudio] = splitAudioMarker(source);
  const [pictureSource, textSource] = splitLeadingPicture(itemSource);
  // A citation would not fit on a card, and its verse number would reveal the order of verses.
  const text = parseRichText(textSource, { hasCitation: false });
  if (hasAudio && !hasSpokenWords(text)) throw new CommandError(`"${source}" has 🔊 but no spoken text`);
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
    if (!left || !right) throw new CommandError(`must have text on both sides of "=>", got "${source}"`);
    return [parseLeft(left), parseRight(right)];
  });
}

export const richTextSchema = createParsedSchema(parseRichText);
export const displayTextSchema = richTextSchema.transform(({ display }) => display);
export const pictureSchema = createParsedSchema(parsePicture);
export const itemSchema = createParsedSchema(parseItem);
export const illustrationShape = { image: pictureSchema.optional(), caption: displayTextSchema.optional() };
