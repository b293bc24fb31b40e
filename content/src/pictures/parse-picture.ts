import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { splitWords, stripFormatCharacters, toWesternDigits } from '@sunbula/core';
import { ContentError } from '../finding';
import { ILLUSTRATION_DIRECTORY } from '../paths';
import { parseEmoji, splitGraphemes } from './emoji';

export type Picture =
  /** A group is a run of emoji, or one operator. */
  | { type: 'emoji'; groups: string[][] }
  | { type: 'blocks'; digits: string }
  | { type: 'places'; digits: string }
  | { type: 'line'; min: number; max: number; interval: number; marks: number[] }
  | { type: 'fraction'; numerator: number; denominator: number }
  | { type: 'array'; rowCount: number; columnCount: number }
  | { type: 'column'; operands: string[]; operator: string; result?: string }
  | { type: 'bars'; bars: { emoji: string; value: number }[] }
  | { type: 'svg'; name: string; markup: string };
export type PictureOf<Type extends Picture['type']> = Extract<Picture, { type: Type }>;

const MAX_EMOJI_COUNT = 20;
const OPERATORS = ['+', '−', '×', '÷', '=', '?', '→'];
const OPERATOR_ALIASES: Partial<Record<string, string>> = { '-': '−', '؟': '?' };

export function isOperator(symbol: string | undefined): boolean {
  return OPERATORS.includes(symbol ?? '');
}

function matchArguments(text: string, pattern: RegExp, example: string): (string | undefined)[] {
  const match = pattern.exec(stripFormatCharacters(text).trim());
  if (!match) throw new ContentError(`the picture must look like "${example}", got arguments "${text}"`);
  return match.slice(1);
}

function parseBounded(value: string | number | undefined, name: string, min: number, max: number): number {
  const number = Number(value);
  if (Number.isInteger(number) && number >= min && number <= max) return number;
  throw new ContentError(`${name} must be an integer from ${min} to ${max}, got ${value}`);
}

function parseEmojiPicture(source: string): Picture {
  const groups: string[][] = [];
  for (const word of splitWords(source)) {
    splitGraphemes(word).forEach((grapheme, index) => {
      const alias = OPERATOR_ALIASES[grapheme] ?? grapheme;
      const symbol = isOperator(alias) ? alias : parseEmoji(grapheme);
      const group = groups.at(-1);
      if (!group || index === 0 || isOperator(symbol) || isOperator(group[0])) groups.push([symbol]);
      else group.push(symbol);
    });
  }
  const emojiCount = groups.flat().filter((symbol) => !isOperator(symbol)).length;
  parseBounded(emojiCount, 'the emoji count', 1, MAX_EMOJI_COUNT);
  return { type: 'emoji', groups };
}

function parseNumberLine(text: string): Picture {
  const number = String.raw`-?\d+(?:\.\d+)?`;
  const pattern = new RegExp(`^(${number}) (${number})(?: by (${number}))?(?: mark((?: ${number})+))?$`);
  const values = matchArguments(text.replace(/[,٫]/g, '.'), pattern, 'line 0 100 by 10 mark 30 40');
  const [min, max, interval] = [Number(values[0]), Number(values[1]), Number(values[2] ?? 1)];
  const marks = splitWords(values[3] ?? '').map(Number);
  parseBounded(Number(((max - min) / interval).toFixed(6)), "the number line's interval count", 1, 20);
  const outlier = marks.find((mark) => mark < min || mark > max);
  if (outlier !== undefined) throw new ContentError(`mark ${outlier} is outside the line ${min} to ${max}`);
  return { type: 'line', min, max, interval, marks };
}

const PARSERS = new Map(
  Object.entries<(text: string) => Picture>({
    blocks: (text) => ({
      type: 'blocks',
      digits: matchArguments(text, /^([1-9]\d{0,3})$/, 'blocks 345').join(''),
    }),
    places: (text) => ({
      type: 'places',
      digits: matchArguments(text, /^(\d{1,12})$/, 'places 4072').join(''),
    }),
    line: parseNumberLine,
    fraction(text) {
      const values = matchArguments(text, /^(\d+)\/(\d+)$/, 'fraction 3/4');
      const denominator = parseBounded(values[1], 'the denominator', 1, 100);
      return {
        type: 'fraction',
        numerator: parseBounded(values[0], 'the numerator', 0, 6 * denominator),
        denominator,
      };
    },
    array(text) {
      const [rowCount, columnCount] = matchArguments(text, /^(\d+) (\d+)$/, 'array 3 4');
      return {
        type: 'array',
        rowCount: parseBounded(rowCount, 'the row count', 1, 20),
        columnCount: parseBounded(columnCount, 'the column count', 1, 20),
      };
    },
    column(text) {
      const pattern = /^(\d{1,12}) ?([-+−×]) ?(\d{1,12})(?: ?= ?(\d{1,13}))?$/;
      const [first = '', operator = '', second = '', result] = matchArguments(
        text,
        pattern,
        'column 245 + 132 = 377',
      );
      return {
        type: 'column',
        operands: [first, second],
        operator: OPERATOR_ALIASES[operator] ?? operator,
        result,
      };
    },
    bars(text) {
      const bars = splitWords(text).map((word) => {
        const [emoji = '', value] = word.split('=');
        return { emoji: parseEmoji(emoji), value: parseBounded(value, `the value of bar ${emoji}`, 0, 1000) };
      });
      parseBounded(bars.length, 'the bar count', 1, 6);
      return { type: 'bars', bars };
    },
    svg(text) {
      const name = matchArguments(text, /^([\w-]+)$/, 'svg plant-parts').join('');
      const filePath = path.join(ILLUSTRATION_DIRECTORY, `${name}.svg`);
      if (!existsSync(filePath)) throw new ContentError(`content/illustrations/${name}.svg does not exist`);
      return { type: 'svg', name, markup: readFileSync(filePath, 'utf8').replace(/\s+/g, ' ').trim() };
    },
  }),
);

export function parsePicture(source: string): Picture {
  const text = source.replace(/\p{Bidi_Control}/gu, '');
  const [keyword = '', ...words] = splitWords(toWesternDigits(text));
  if (!/^[a-z]/i.test(keyword)) return parseEmojiPicture(text);
  const parse = PARSERS.get(keyword);
  if (!parse) {
    throw new ContentError(
      `unknown picture "${keyword}"; expected emoji or ${[...PARSERS.keys()].join(', ')}`,
    );
  }
  return parse(words.join(' '));
}
