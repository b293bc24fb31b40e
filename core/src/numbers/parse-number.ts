import { stripFormatCharacters } from '../text/arabic';
import { toWesternDigits } from '../text/digits';

export const MAX_NUMBER_LENGTH = 40;

/** An exact value, not reduced, with the notation in which it was typed. */
export interface ParsedNumber {
  numerator: bigint;
  denominator: bigint;
  notation: 'integer' | 'decimal' | 'fraction';
}

export type NumberError = 'empty' | 'unparsable' | 'ambiguous' | 'extraText';

function normalizeNumberText(text: string): string {
  return toWesternDigits(stripFormatCharacters(text))
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .replace(/[−–‐]/g, '-')
    .replace(/،/g, ',')
    .replace(/٫/g, '.')
    .trim();
}

function parseMagnitude(text: string): ParsedNumber | NumberError {
  // The comma is the decimal separator in the books and the thousands separator elsewhere.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return 'ambiguous';
  const isGrouped = /^[1-9]\d{0,2}([,٬ ])\d{3}(\1\d{3})*(\.\d+)?$/.test(text);
  const digits = isGrouped ? text.replace(/[,٬ ]/g, '') : text;

  const [, integer] = /^(\d+)[.,]?$/.exec(digits) ?? [];
  if (integer) return { numerator: BigInt(integer), denominator: 1n, notation: 'integer' };

  const [, integerPart, decimals] = /^(\d*)[.,](\d+)$/.exec(digits) ?? [];
  if (decimals) {
    const denominator = BigInt(`1${'0'.repeat(decimals.length)}`);
    return { numerator: BigInt(`${integerPart}${decimals}`), denominator, notation: 'decimal' };
  }

  const [, wholePartText, numeratorText, denominatorText] = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(digits) ?? [];
  if (!numeratorText || !denominatorText) return 'unparsable';
  const denominator = BigInt(denominatorText);
  if (denominator === 0n || (wholePartText && BigInt(numeratorText) >= denominator)) return 'unparsable';
  return {
    numerator: BigInt(wholePartText ?? 0) * denominator + BigInt(numeratorText),
    denominator,
    notation: 'fraction',
  };
}

/** Parses an integer, decimal, fraction or mixed number in Western, Arabic-Indic or Persian digits. */
export function parseNumber(input: string): ParsedNumber | NumberError {
  const text = normalizeNumberText(input);
  if (text === '') return 'empty';
  if (/[^\d.,٬/ +☐-]/.test(text)) return 'extraText';
  if (text.length > MAX_NUMBER_LENGTH) return 'unparsable';
  const magnitude = parseMagnitude(text.replace(/^[-+] ?/, ''));
  if (typeof magnitude === 'string' || !text.startsWith('-')) return magnitude;
  return { ...magnitude, numerator: -magnitude.numerator };
}

export function areNumbersEqual(left: ParsedNumber, right: ParsedNumber): boolean {
  return left.numerator * right.denominator === right.numerator * left.denominator;
}

export function isInLowestTerms({ numerator, denominator }: ParsedNumber): boolean {
  let [divisor, remainder] = [denominator, numerator < 0n ? -numerator : numerator];
  while (remainder !== 0n) [divisor, remainder] = [remainder, divisor % remainder];
  return divisor === 1n;
}
