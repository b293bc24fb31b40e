import { splitWords, stripTashkeel, toWesternDigits } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { parseMarkedText, splitLetters, type TextPart } from '../marked-text';

const PHRASE_SEPARATOR = ' / ';

/** Splits the text of `source` with `splitText`. A target is marked if any of it stands between underscores. */
function parseTargets(source: string, splitText: (text: string) => string[]): TextPart[] {
  const { parts } = parseMarkedText(source);
  const wholeText = parts.map(({ text }) => text).join('');
  const markFlags = parts.flatMap(({ text, isMarked }) => Array<boolean>(text.length).fill(isMarked));
  let offset = 0;
  return splitText(wholeText).map((text) => {
    const startOffset = wholeText.indexOf(text, offset);
    offset = startOffset + text.length;
    return { text, isMarked: markFlags.slice(startOffset, offset).includes(true) };
  });
}

export function parseWordTargets(source: string): TextPart[] {
  return parseTargets(source, (text) =>
    text.includes(PHRASE_SEPARATOR) ? text.split(PHRASE_SEPARATOR) : splitWords(text),
  );
}

export function parseLetterTargets(source: string): TextPart[] {
  const targets = parseTargets(source.replaceAll('ـ', ''), splitLetters);
  if (targets.some(({ text }) => !text.trim()))
    throw new CommandError(`must be one word or number, got "${source}"`);
  return targets;
}

function normalizeName(text: string): string {
  return toWesternDigits(text).replace(/^\p{P}+(?=\P{P})|(?<=\P{P})\p{P}+$/gu, '');
}

/** Whether `name` refers to `target`. Punctuation is ignored, and so is tashkeel if `name` has none. */
export function isNamedTarget({ text }: TextPart, name: string): boolean {
  return [text, stripTashkeel(text)].map(normalizeName).includes(normalizeName(name));
}
