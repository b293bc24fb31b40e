import { CommandError } from '@sunbula/runtime';
import { parseRichText, type RichText } from '../lesson-file/rich-text';

export interface TextPart {
  text: string;
  isMarked: boolean;
}

export interface MarkedText {
  parts: TextPart[];
  /** The text without its marks. */
  wholeText: RichText;
}

/** Splits a text at the pairs of underscores that mark its blanks or correct targets. */
export function parseMarkedText(source: string): MarkedText {
  const { display } = parseRichText(source, { hasCitation: false });
  const parts = display.split('_').map((text, index) => ({ text, isMarked: index % 2 === 1 }));
  if (parts.length % 2 === 0 || parts.some(({ text, isMarked }) => isMarked && !text.trim()))
    throw new CommandError(
      `each "_" must be one of a pair around an answer, as in "a _red_ car"; got "${source}"`,
    );
  return { parts, wholeText: parseRichText(source.replaceAll('_', ''), { hasCitation: false }) };
}

/** Splits `word` into letters, each with its vowel marks. */
export function splitLetters(word: string): string[] {
  return word.replaceAll('ـ', '').match(/\P{M}\p{M}*/gu) ?? [];
}
