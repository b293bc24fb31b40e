import { parseNumber, toArabicIndicDigits, toWesternDigits, type Language } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import Fraction from 'fraction.js';

/** A table cell or list entry stays text, as typed, until an operation needs its number. */
export type Value = Fraction | string | boolean | Value[];

function findNumber(value: Value | undefined): Fraction | undefined {
  if (typeof value !== 'string') return value instanceof Fraction ? value : undefined;
  const number = parseNumber(value);
  return typeof number === 'string' ? undefined : new Fraction(number.numerator, number.denominator);
}

export function toNumber(value: Value | undefined): Fraction {
  const number = findNumber(value);
  if (!number) throw new CommandError(`expected a number, got "${value ?? ''}"`);
  return number;
}

export function toInteger(value: Value | undefined, min: number, max: number): number {
  const number = toNumber(value);
  if (number.d === 1n && number.gte(min) && number.lte(max)) return number.valueOf();
  throw new CommandError(`expected an integer from ${min} to ${max}, got ${number}`);
}

export function toBoolean(value: Value | undefined): boolean {
  if (typeof value !== 'boolean') throw new CommandError(`expected a condition, got "${value ?? ''}"`);
  return value;
}

export function toList(value: Value | undefined): Value[] {
  if (!Array.isArray(value)) throw new CommandError(`expected a list, got "${value ?? ''}"`);
  return value;
}

export function areValuesEqual(left: Value, right: Value): boolean {
  const [leftNumber, rightNumber] = [findNumber(left), findNumber(right)];
  return leftNumber && rightNumber ? leftNumber.equals(rightNumber) : String(left) === String(right);
}

/** U+066B, unlike a comma, cannot be read as a thousands separator. Displayed text turns it into one. */
export function localizeNumerals(text: string, language: Language): string {
  return language === 'ar' ? toArabicIndicDigits(text).replaceAll('.', '٫') : toWesternDigits(text);
}

/** A number is written as a decimal, or as a fraction if its decimal would repeat. */
export function formatValue(value: Value | undefined, language: Language): string {
  if (typeof value === 'string') return findNumber(value) ? localizeNumerals(value, language) : value;
  if (Array.isArray(value)) return value.map((element) => formatValue(element, language)).join(' ');
  const number = toNumber(value);
  const decimal = number.toString();
  return localizeNumerals(decimal.includes('(') ? number.toFraction() : decimal, language);
}
