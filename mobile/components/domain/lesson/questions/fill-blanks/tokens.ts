import {
  addJoiningStrokes,
  areJoined,
  BLANK,
  separateSignBlanks,
  TATWEEL,
  type FillBlanksQuestion,
} from '@sunbula/core';

/** A run of fixed text, or the content of a blank. Two blanks share a segment where they form one glyph. */
export interface Segment {
  text: string;
  blankIndexes: number[];
}

/**
 * A unit that never breaks across lines. The segments of a `fraction` are its whole part, if any, its
 * numerator and its denominator. Those of a `number` run left to right.
 */
export interface Token {
  layout: 'word' | 'number' | 'fraction' | 'power' | 'lineBreak';
  segments: Segment[];
}

const OPERAND = String.raw`(?:\p{Nd}+|${BLANK})`;
const FRACTION = `(?:${OPERAND} )?${OPERAND}/${OPERAND}`;
const POWER = String.raw`${OPERAND}\^${OPERAND}`;
const LAYOUT_PATTERNS = [
  ['fraction', new RegExp(`^${FRACTION}$`, 'u')],
  ['power', new RegExp(`^${POWER}$`, 'u')],
  ['number', new RegExp(String.raw`^(?=.*[\p{Nd}:٫])[\p{Nd}\s${BLANK}.,٫:]*[\p{Nd}${BLANK}]$`, 'u')],
] as const;

/** A blank belongs to a grouped number only if the tiles are digits. In `297 ☐ 503` it is otherwise a sign. */
function createTokenPattern(areTilesDigits: boolean): RegExp {
  const digit = String.raw`[\p{Nd}${areTilesDigits ? BLANK : ''}]`;
  const groupedNumber = String.raw`${digit}{1,3}(?:[ \u00A0]${digit}{3}(?!${digit}))+`;
  return new RegExp(
    String.raw`${FRACTION}|${POWER}|${groupedNumber}|\n|(?:(?!${FRACTION}|${POWER})\S)+`,
    'gu',
  );
}

/** A vowel mark, or the alif of a lam-alif ligature, must share a `Text` with the letter before it. */
function findSharedLetter(before: string, after: string): string | undefined {
  if (/^ـ?\p{M}/u.test(after)) return /\P{M}\p{M}*$/u.exec(before)?.[0];
  return /^[اأإآ]/.test(after) ? /ل\p{M}*$/u.exec(before)?.[0] : undefined;
}

function mergeSharedGlyphs(segments: Segment[]): Segment[] {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    const letter = previous && findSharedLetter(previous.text, segment.text);
    if (!previous || !letter) {
      mergedSegments.push({ ...segment });
      continue;
    }
    const text = segment.text.replace(/^ـ/, '');
    if (previous.blankIndexes.length === 0) {
      previous.text = previous.text.slice(0, -letter.length);
      mergedSegments.push({ ...segment, text: letter + text });
      continue;
    }
    const remainingText = segment.blankIndexes.length > 0 ? '' : text.replace(/^.\p{M}*/u, '');
    previous.text += text.slice(0, text.length - remainingText.length);
    previous.blankIndexes = [...previous.blankIndexes, ...segment.blankIndexes];
    if (remainingText) mergedSegments.push({ text: remainingText, blankIndexes: [] });
  }
  return mergedSegments.filter(({ text, blankIndexes }) => text || blankIndexes.length > 0);
}

/** Each segment is its own `Text`, so its letters get their joined forms from a tatweel. */
function joinSegments(segments: Segment[], tileTexts: string[]): Segment[] {
  // The letters beside an empty blank join it if any tile would, so that their forms favour no tile.
  const prefix = tileTexts.some((text) => areJoined(TATWEEL, text)) ? TATWEEL : '';
  const suffix = tileTexts.some((text) => areJoined(text, TATWEEL)) ? TATWEEL : '';
  // Where the tiles are forms of a letter, joining would turn an incorrect form into the correct one.
  const areFormsFixed = tileTexts.some((text) => /ـ(?!\p{M})/u.test(text));
  const joinedTexts = addJoiningStrokes(segments.map(({ text }) => text || prefix + BLANK + suffix));
  return segments.map((segment, index) =>
    !segment.text || (areFormsFixed && segment.blankIndexes.length > 0)
      ? segment
      : { ...segment, text: joinedTexts[index] ?? '' },
  );
}

/** Lays out the text of `question` with the tiles `tileIds` in its blanks. */
export function listTokens({ text, tiles }: FillBlanksQuestion, tileIds: (string | null)[]): Token[] {
  const tileTexts = tiles.map((tile) => tile.text);
  const areTilesDigits = tileTexts.every((tileText) => /^\p{Nd}+$/u.test(tileText));
  let blankCount = 0;
  function createSegment(part: string): Segment {
    if (part !== BLANK) return { text: part, blankIndexes: [] };
    const blankIndex = blankCount++;
    return {
      text: tiles.find(({ id }) => id === tileIds[blankIndex])?.text ?? '',
      blankIndexes: [blankIndex],
    };
  }
  const tokenSources = separateSignBlanks(text).match(createTokenPattern(areTilesDigits)) ?? [];
  return tokenSources.map((source): Token => {
    if (source === '\n') return { layout: 'lineBreak', segments: [] };
    if (!source.includes(BLANK)) return { layout: 'word', segments: [createSegment(source)] };
    const isBlankNumber = areTilesDigits && source.replaceAll(BLANK, '').trim() === '';
    const layout =
      LAYOUT_PATTERNS.find(([, pattern]) => pattern.test(source))?.[0] ?? (isBlankNumber ? 'number' : 'word');
    const separator = layout === 'fraction' || layout === 'power' ? /[ /^]/ : new RegExp(`(${BLANK})`);
    const segments = source.split(separator).filter(Boolean).map(createSegment);
    return {
      layout,
      segments: layout === 'word' ? joinSegments(mergeSharedGlyphs(segments), tileTexts) : segments,
    };
  });
}
