import { parseEmojiGroups } from '@sunbula/core/pictures';
import type { Picture } from './parse-picture';

const NUMBER = String.raw`-?\d+(?:[.,٫]\d+)?`;

const toNumber = (text: string) => Number(text.replace(/[,٫]/, '.'));

/** The syntax of 1.1.0, each form with the fields that its key has. */
const RELEASED_FORMS: [RegExp, (...captures: string[]) => unknown][] = [
  [/^svg (\S+)$/, (name) => name],
  [/^(blocks|places) (\d+)$/, (type, digits) => ({ type, digits })],
  [
    new RegExp(`^line (${NUMBER}) (${NUMBER})(?: by (${NUMBER}))?(?: mark((?: ${NUMBER})+))?$`),
    (min, max, interval = '1', marks = '') => ({
      type: 'line',
      min: toNumber(min),
      max: toNumber(max),
      interval: toNumber(interval),
      marks: marks.split(' ').slice(1).map(toNumber),
    }),
  ],
  [
    /^fraction (\d+)\/(\d+)$/,
    (numerator, denominator) => ({
      type: 'fraction',
      numerator: Number(numerator),
      denominator: Number(denominator),
    }),
  ],
  [
    /^array (\d+) (\d+)$/,
    (rowCount, columnCount) => ({
      type: 'array',
      rowCount: Number(rowCount),
      columnCount: Number(columnCount),
    }),
  ],
  [
    /^column (\d+) ?([-+−×]) ?(\d+)(?: ?= ?(\d+))?$/,
    (first, operator, second, result) => ({
      type: 'column',
      operands: [first, second],
      operator: operator.replace('-', '−'),
      result,
    }),
  ],
  [
    /^bars((?: [^\s=]+=\d+)+)$/,
    (bars) => ({
      type: 'bars',
      bars: Array.from(bars.matchAll(/(\S+)=(\d+)/g), ([, emoji, value]) => ({
        emoji,
        value: Number(value),
      })),
    }),
  ],
  [/^([^a-z&;~"]+)$/, (source) => ({ type: 'emoji', groups: parseEmojiGroups(source.split(' ')) })],
];

/** Step and item ids are derived from the key's JSON, so it must not change for a released syntax. */
export function getPictureKey(picture: Picture | undefined): unknown {
  if (!picture) return undefined;
  for (const [pattern, createKey] of RELEASED_FORMS) {
    const match = pattern.exec(picture.source);
    if (match) return createKey(...match.slice(1));
  }
  return { source: picture.source };
}
