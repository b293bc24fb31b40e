import type { Language } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import Fraction from 'fraction.js';
import { declineSingular, GRAMMATICAL_CASES, parseNoun, type GrammaticalCase } from './arabic-nouns';
import { formatCountedNoun, MAX_SPELLED_NUMBER, spellNumber } from './arabic-numbers';
import {
  areValuesEqual,
  formatValue,
  localizeNumerals,
  toInteger,
  toList,
  toNumber,
  type Value,
} from './values';

type TemplateFunction = (values: Value[], language: Language) => Value;

const MAX_FACTORED_NUMBER = 1_000_000;
const MAX_REPEAT_COUNT = 100;

const toNatural = (value: Value | undefined) => toInteger(value, 0, MAX_SPELLED_NUMBER);
const listNumbers = (values: Value[]) => values.flat().map(toNumber);
const sortNumbers = (values: Value[]) => listNumbers(values).sort((left, right) => left.compare(right));

function listDivisors(value: Value | undefined): Fraction[] {
  const integer = toInteger(value, 1, MAX_FACTORED_NUMBER);
  const divisors: Fraction[] = [];
  for (let divisor = 1; divisor <= integer; divisor++) {
    if (integer % divisor === 0) divisors.push(new Fraction(divisor));
  }
  return divisors;
}

function listPrimeFactors(value: Value | undefined): Fraction[] {
  const factor = listDivisors(value)[1];
  return factor ? [factor, ...listPrimeFactors(toNumber(value).div(factor))] : [];
}

/** Sums `compute` over the place values of two natural numbers: 1, 10, 100 and so on. */
function sumOverPlaces(
  [left, right]: Value[],
  compute: (left: number, right: number, placeValue: number) => number,
): Fraction {
  const operands = [toNatural(left), toNatural(right)] as const;
  let sum = 0;
  for (let placeValue = 1; placeValue <= Math.max(...operands); placeValue *= 10) {
    sum += compute(...operands, placeValue);
  }
  return new Fraction(sum);
}

function combineDigits(values: Value[], combine: (left: number, right: number) => number): Fraction {
  return sumOverPlaces(
    values,
    (left, right, placeValue) =>
      placeValue * combine(Math.floor(left / placeValue) % 10, Math.floor(right / placeValue) % 10),
  );
}

function parseCase(value: Value = 'nom'): GrammaticalCase {
  const grammaticalCase = GRAMMATICAL_CASES.find((name) => name === value);
  if (!grammaticalCase) throw new CommandError(`the case must be nom, acc or gen, got "${value}"`);
  return grammaticalCase;
}

function spellValue([value, grammaticalCase, gender]: Value[]): string {
  return spellNumber(toNatural(value), {
    grammaticalCase: parseCase(grammaticalCase),
    isFeminine: gender === 'f',
  });
}

function formatFixed([value, places]: Value[]): string {
  const decimalCount = toInteger(places, 1, 10);
  const [integerPart, decimals = ''] = toNumber(value).round(decimalCount).toString().split('.');
  return `${integerPart}.${decimals.padEnd(decimalCount, '0')}`;
}

function localizeResult(format: (values: Value[]) => string): TemplateFunction {
  return (values, language) => localizeNumerals(format(values), language);
}

/** By their name in a template's expressions. */
export const TEMPLATE_FUNCTIONS = new Map(
  Object.entries<TemplateFunction>({
    abs: ([value]) => toNumber(value).abs(),
    floor: ([value]) => toNumber(value).floor(),
    ceil: ([value]) => toNumber(value).ceil(),
    round: ([value, unit = '1']) => toNumber(value).div(toNumber(unit)).round().mul(toNumber(unit)),
    gcd: ([first, ...values]) =>
      listNumbers(values).reduce((left, right) => left.gcd(right), toNumber(first)),
    lcm: ([first, ...values]) =>
      listNumbers(values).reduce((left, right) => left.lcm(right), toNumber(first)),
    numerator: ([value]) => toNumber(value).mul(toNumber(value).d),
    denominator: ([value]) => new Fraction(toNumber(value).d),
    digit: ([value, placeValue]) => toNumber(value).abs().div(toNumber(placeValue)).floor().mod(10),
    divisors: ([value]) => listDivisors(value),
    primeFactors: ([value]) => listPrimeFactors(value),
    carries: (values) =>
      sumOverPlaces(values, (left, right, unit) => Number((left + right) % (10 * unit) < left % (10 * unit))),
    borrows: (values) =>
      sumOverPlaces(values, (left, right, unit) => Number(left % (10 * unit) < right % (10 * unit))),
    sumWithoutCarry: (values) => combineDigits(values, (left, right) => (left + right) % 10),
    differenceWithoutBorrow: (values) => combineDigits(values, (left, right) => Math.abs(left - right)),

    min: (values) => toNumber(sortNumbers(values)[0]),
    max: (values) => toNumber(sortNumbers(values).at(-1)),
    sum: (values) => listNumbers(values).reduce((left, right) => left.add(right), new Fraction(0)),
    sort: sortNumbers,
    reverse: ([list]) => toList(list).toReversed(),
    length: ([list]) => new Fraction(toList(list).length),
    distinct: (values) =>
      values.every((value, index) => values.findIndex((other) => areValuesEqual(value, other)) === index),
    join: ([list, separator], language) =>
      toList(list)
        .map((value) => formatValue(value, language))
        .join(String(separator ?? ' ')),
    split: ([text, separator], language) =>
      formatValue(text, language)
        .split(String(separator ?? ' '))
        .map((part) => part.trim()),
    repeat: ([text, times], language) =>
      formatValue(text, language).repeat(toInteger(times, 0, MAX_REPEAT_COUNT)),

    fraction: localizeResult(([value]) => toNumber(value).toFraction()),
    mixed: localizeResult(([value]) => toNumber(value).toFraction(true)),
    repeating: localizeResult(([value]) => toNumber(value).toString().replace('(', '[').replace(')', ']')),
    fixed: localizeResult(formatFixed),
    padded: localizeResult(([value, width]) =>
      String(toNatural(value)).padStart(toInteger(width, 1, 12), '0'),
    ),
    grouped: localizeResult(([value]) => toNatural(value).toLocaleString('en').replaceAll(',', ' ')),

    words: spellValue,
    say: (values, language) => `((${formatValue(values[0], language)}|${spellValue(values)}))`,
    count: ([value, noun, grammaticalCase]) =>
      formatCountedNoun(toNatural(value), parseNoun(String(noun)), parseCase(grammaticalCase)),
    singular: ([noun, grammaticalCase]) =>
      declineSingular(parseNoun(String(noun)).stem, { grammaticalCase: parseCase(grammaticalCase) }),
  }),
);
