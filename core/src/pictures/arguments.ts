import { toWesternDigits } from '../text/digits';
import type { Canvas } from './canvas';
import { PictureError } from './drawing';

export interface PictureKind {
  /** Valid sources. The first is quoted in error messages. */
  examples: [string, ...string[]];
  /** The words that start an option. */
  options?: string[];
  /** The kind draws the next entry of the picture's `diagrams`. */
  needsDiagram?: boolean;
  /** Draws on `canvas` and returns the description for screen readers. */
  draw(input: PictureArguments, canvas: Canvas): string;
}

const EMOJI_SOURCE = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}|[\d#*]\u20E3|\p{Extended_Pictographic}(?:[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*`;

/** Lists the emoji of `text`, which has no variation selectors. */
export function listEmoji(text: string): string[] {
  return (text.match(new RegExp(EMOJI_SOURCE, 'gu')) ?? []).filter((symbol) => symbol !== '☐');
}

/** Parses an integer, a decimal with a point or a comma, or a fraction. */
export function parseValue(word: string | undefined, name: string, min = -1e12, max = 1e12): number {
  const match = /^(-?\d+(?:\.\d+)?)(?:\/(\d+))?$/.exec((word ?? '').replace(/[,٫]/, '.').replace('−', '-'));
  const value = match ? Number(match[1]) / Number(match[2] ?? 1) : NaN;
  if (value >= min && value <= max) return value;
  const range = match ? ` from ${min} to ${max}` : '';
  throw new PictureError(`${name} must be a number${range}, got ${word ?? 'nothing'}`);
}

export function parseInteger(word: string | number | undefined, name: string, min: number, max: number) {
  const value = /^-?\d+$/.test(String(word)) ? Number(word) : NaN;
  if (value >= min && value <= max) return value;
  throw new PictureError(`${name} must be an integer from ${min} to ${max}, got ${word ?? 'nothing'}`);
}

/** Returns the entry of `choices` whose key is `word`. */
export function parseChoice<Value>(word: string | undefined, name: string, choices: Record<string, Value>) {
  const entry = Object.entries(choices).find(([key]) => key === word);
  if (entry) return entry[1];
  throw new PictureError(
    `${name} must be one of ${Object.keys(choices).join(', ')}; got ${word ?? 'nothing'}`,
  );
}

/** Splits `words` at each `separator`. */
export function splitWordList(words: string[], separator: string): string[][] {
  const groups: string[][] = [[]];
  for (const word of words) {
    if (word === separator) groups.push([]);
    else groups.at(-1)?.push(word);
  }
  return groups;
}

/** Splits a source at spaces outside quotes, after normalizing digits, quotes and invisible characters. */
export function tokenizeSource(source: string): string[] {
  const text = toWesternDigits(source)
    .replace(/[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]|\uFE0F/g, '')
    .replace(/[“”]/g, '"')
    .replaceAll('؟', '?')
    .replaceAll('؛', ';');
  if (text.split('"').length % 2 === 0) throw new PictureError('a quotation mark is not closed');
  return text.match(/(?:"[^"]*"|[^\s";|])+|[;|]/g) ?? [];
}

/** The words after a kind's name: positional words, then options, each followed by its own words. */
export class PictureArguments {
  readonly words: string[] = [];
  private readonly options = new Map<string, string[]>();

  constructor(tokens: string[], optionNames: string[]) {
    let words = this.words;
    for (const token of tokens) {
      if (optionNames.includes(token)) this.options.set(token, (words = this.getWords(token)));
      else words.push(token.replaceAll('"', ''));
    }
  }

  /** Returns the positional words, of which there must be `minCount` to `maxCount`. */
  requireWords(minCount: number, maxCount = minCount): string[] {
    if (this.words.length >= minCount && this.words.length <= maxCount) return this.words;
    const count = minCount === maxCount ? minCount : `${minCount} to ${maxCount}`;
    throw new PictureError(`expected ${count} values before the options, got "${this.words.join(' ')}"`);
  }

  hasOption(name: string): boolean {
    return this.options.has(name);
  }

  /** Like `hasOption`, for an option that takes no value. */
  hasFlag(name: string): boolean {
    if (this.getText(name)) throw new PictureError(`"${name}" takes no value, got "${this.getText(name)}"`);
    return this.hasOption(name);
  }

  getWords(name: string): string[] {
    return this.options.get(name) ?? [];
  }

  getText(name: string): string {
    return this.getWords(name).join(' ');
  }

  getValue(name: string, defaultValue: number, min?: number, max?: number): number {
    return this.hasOption(name) ? parseValue(this.getText(name), `"${name}"`, min, max) : defaultValue;
  }

  getInteger(name: string, defaultValue: number, min: number, max: number): number {
    return this.hasOption(name) ? parseInteger(this.getText(name), `"${name}"`, min, max) : defaultValue;
  }

  getValues(name: string, min?: number, max?: number): number[] {
    return this.getWords(name).map((word) => parseValue(word, `"${name}"`, min, max));
  }
}

export function parseOptionalEmoji(word: string | undefined): string | undefined {
  if (!word || listEmoji(word)[0] === word) return word;
  throw new PictureError(`expected one emoji, got "${word}"`);
}

/** Splits `words` into cells at each `|`. `_` is an empty cell. */
export function parseCells(words: string[], minCount: number, maxCount: number): string[] {
  const cells = splitWordList(words, '|').map((cell) => cell.join(' '));
  parseInteger(cells.length, 'the number of entries between "|"', minCount, maxCount);
  if (cells.includes('')) throw new PictureError('an entry is missing; write _ for an empty one');
  return cells.map((cell) => (cell === '_' ? '' : cell));
}

/** Splits `words` into rows at each `/`, and each row into cells. */
export function parseRows(words: string[], maxRowCount: number, maxColumnCount: number): string[][] {
  const rows = splitWordList(words, '/');
  parseInteger(rows.length, 'the row count', 1, maxRowCount);
  return rows.map((row) => parseCells(row, 1, maxColumnCount));
}
