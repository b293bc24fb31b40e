import { normalizeText } from './arabic';

/** Extends `normalizeText` to accents and to the letters that typists interchange, such as ة and ه. */
export function normalizeSpelling(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك');
}

/** Splits at digits, punctuation and camel case boundaries, and normalizes each word's spelling. */
export function splitNameWords(name: string): string[] {
  return normalizeSpelling(name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/\p{L}+/gu) ?? [];
}

/** Reports whether `nickname` would reveal `firstName` on a leaderboard, however either is spaced. */
export function containsFirstName(nickname: string, firstName: string): boolean {
  const joinedName = splitNameWords(firstName).join('');
  // An initial identifies nobody, and would match any lone letter between digits.
  if (joinedName.length < 2) return false;
  const words = splitNameWords(nickname);
  return words.some((_, startIndex) =>
    words.some(
      (_, endIndex) =>
        startIndex <= endIndex && words.slice(startIndex, endIndex + 1).join('') === joinedName,
    ),
  );
}
