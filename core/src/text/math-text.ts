import { toArabicIndicDigits } from './digits';

export type MathSegment =
  | { type: 'text'; text: string }
  | { type: 'fraction'; numerator: string; denominator: string }
  | { type: 'power'; base: string; exponent: string }
  | { type: 'repeatingDecimal'; prefix: string; repetend: string };

const OPERAND = String.raw`(?:\p{Nd}+|[☐□؟?])`;
const NOTATION_PATTERN = new RegExp(
  [
    // The lookarounds leave dates such as 7/1/2027 as text.
    String.raw`(?<![\p{Nd}/])(?<numerator>${OPERAND})/(?<denominator>${OPERAND})(?![\p{Nd}/])`,
    String.raw`(?<base>${OPERAND})\^(?<exponent>${OPERAND})`,
    String.raw`(?<prefix>\p{Nd}+[,.٫]\p{Nd}*)\[(?<repetend>\p{Nd}+)\]`,
  ].join('|'),
  'gu',
);

function toNotationSegment(groups: Partial<Record<string, string>> = {}): MathSegment {
  const { numerator, denominator = '', base, exponent = '', prefix = '', repetend = '' } = groups;
  if (numerator) return { type: 'fraction', numerator, denominator };
  if (base) return { type: 'power', base, exponent };
  return { type: 'repeatingDecimal', prefix, repetend };
}

/** Splits `text` into plain runs and the notations that need a two-dimensional layout. */
export function parseMathText(text: string): MathSegment[] {
  const segments: MathSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(NOTATION_PATTERN)) {
    if (match.index > offset) segments.push({ type: 'text', text: text.slice(offset, match.index) });
    segments.push(toNotationSegment(match.groups));
    offset = match.index + match[0].length;
  }
  if (offset < text.length) segments.push({ type: 'text', text: text.slice(offset) });
  return segments;
}

/** Rewrites numbers as the mathematics books print them: Arabic-Indic digits and a decimal comma. */
export function toTextbookNotation(text: string): string {
  return toArabicIndicDigits(text).replace(/([٠-٩])[.٫](?=[٠-٩[])/g, '$1,');
}
