import { stripFormatCharacters } from '../text/arabic';
import { storableTextSchema } from './fields';

/** A letter carries at most a shadda, a vowel and a dagger alef. */
const MAX_MARK_COUNT = 3;
const STACKED_MARKS_PATTERN = new RegExp(`\\p{M}{${MAX_MARK_COUNT + 1}}`, 'u');
/** Control characters, the Hangul fillers and the blank Braille cell. */
const BLANK_PATTERN = /[\s\p{Cc}\u115F\u1160\u3164\uFFA0\u2800]+/gu;

/** Vowel marks and skin tones take no room of their own. */
function countVisibleCharacters(text: string): number {
  return [...text.replace(/[\p{M}\u{1F3FB}-\u{1F3FF}]/gu, '')].length;
}

const stripTatweel = (text: string) => text.replace(/\u0640/g, '');

export function containsLetter(name: string): boolean {
  return /\p{L}/u.test(stripTatweel(name));
}

/** A name of `minLength` to `maxLength` visible characters. */
export function createNameSchema(minLength: number, maxLength: number) {
  return storableTextSchema
    .overwrite((name) => stripFormatCharacters(name).replace(BLANK_PATTERN, ' ').trim())
    .max(maxLength * (MAX_MARK_COUNT + 1), { abort: true })
    .refine(
      (name) =>
        countVisibleCharacters(stripTatweel(name)) >= minLength && countVisibleCharacters(name) <= maxLength,
      `must have ${minLength} to ${maxLength} visible characters`,
    )
    .refine(
      (name) => !STACKED_MARKS_PATTERN.test(name),
      `must have at most ${MAX_MARK_COUNT} marks on a letter`,
    )
    .describe(`${minLength} to ${maxLength} visible characters, with at least one letter`);
}
