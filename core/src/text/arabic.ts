import { toWesternDigits } from './digits';

export type TextDirection = 'rtl' | 'ltr';

/** Removes vowel marks, tanwin, shadda, sukun and the dagger alef. */
export function stripTashkeel(text: string): string {
  return text.replace(/[\u064B-\u0652\u0670]/g, '');
}

/** Removes the direction marks and zero-width characters that keyboards and pasted text carry. */
export function stripFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Returns a comparison key that ignores case, tashkeel, tatweel, alef forms and digit style. */
export function normalizeText(text: string): string {
  return toWesternDigits(stripTashkeel(stripFormatCharacters(text).normalize('NFKC')))
    .replace(/\u0640/g, '')
    .replace(/[آأإٱ]/g, 'ا')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/**
 * Returns the direction of `text`, or `fallback` if it has no letters. Mixed text is right to left
 * unless it starts with a Latin word and has more than twice as many Latin as Arabic words.
 */
export function detectTextDirection(text: string, fallback: TextDirection): TextDirection {
  const arabicWordCount = text.match(/(?=\p{L})\p{Script=Arabic}\S*/gu)?.length ?? 0;
  const latinWordCount = text.match(/[a-z]\S*/gi)?.length ?? 0;
  if (arabicWordCount === 0) return latinWordCount === 0 ? fallback : 'ltr';
  const startsWithLatin = /^\P{L}*[a-z]/iu.test(text);
  return startsWithLatin && latinWordCount > 2 * arabicWordCount ? 'ltr' : 'rtl';
}

/**
 * Wraps each punctuated English phrase of right-to-left `text` in a left-to-right isolate, so that
 * its punctuation stays at its end. A final `.` or `!` belongs to the Arabic sentence; `?` cannot.
 */
export function isolateLatinPhrases(text: string): string {
  return text.replace(/[a-z](?:[\w \u00A0,.!?'’-]*\w)?(?:\?|[.!](?=[»"]))/gi, '\u2066$&\u2069');
}
