import { parseMathText } from '../text/math-text';

/** Advance widths in em of Noto Naskh Arabic and, for Latin text, Cairo. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\s.,:،اأإآلil'|°]/, 0.25],
  [/[بتثنيئ()]/, 0.34],
  [/[سشصضطظmwMW]/, 0.78],
  [/[٠-٩]/, 0.5],
  [/[\u0600-\u06FF]/, 0.48],
  [/[☐□]/, 0.9],
];
const DEFAULT_CHARACTER_WIDTH = 0.57;
/** These letters have a wide bowl at the end of a word. */
const WIDE_FINAL_PATTERN = /[بتثسشصضفقكلنيىئ]\p{Mn}*(?![\p{L}\p{Mn}])/gu;
const WIDE_FINAL_EXTRA_WIDTH = 0.36;

/** A line breaks neither between the digits of a number nor inside parentheses. */
const UNBREAKABLE_RUN_PATTERN = /(?:\([^()]*\)|\p{Nd}\s(?=\p{Nd}{3}|\p{Nd}+\/)|\S)+/gu;

function estimateRunWidth(text: string): number {
  let width = (text.match(WIDE_FINAL_PATTERN)?.length ?? 0) * WIDE_FINAL_EXTRA_WIDTH;
  for (const character of text)
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  return width;
}

/** A drawing is laid out without a font, so it reserves this estimate for a label. */
export function estimateTextWidth(text: string, size: number): number {
  let width = estimateRunWidth(text);
  for (const segment of parseMathText(text)) {
    if (segment.type === 'fraction')
      width -= Math.min(estimateRunWidth(segment.numerator), estimateRunWidth(segment.denominator));
  }
  return width * size;
}

export function estimateTextHeight(text: string, size: number): number {
  return size * (/\S\/\S/.test(text) ? 2.4 : /\p{Mn}/u.test(text) ? 1.6 : 1.35);
}

export function wrapText(text: string, size: number, maxWidth: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(UNBREAKABLE_RUN_PATTERN) ?? []) {
    const line = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateTextWidth(line, size) <= maxWidth) lines[lines.length - 1] = line;
    else lines.push(word);
  }
  return lines;
}

/** Returns the largest size up to `maxSize` at which each of `texts` fits `maxWidth` on one line. */
export function fitTextSize(texts: string[], maxWidth: number, maxSize: number): number {
  return Math.min(maxSize, ...texts.map((text) => maxWidth / estimateTextWidth(text, 1)));
}
