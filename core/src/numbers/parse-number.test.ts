import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toArabicIndicDigits } from '../text/digits';
import { areNumbersEqual, parseNumber } from './parse-number';

describe('parseNumber', () => {
  test.each([
    ['\u200f٥٦\u200e', 56n, 1n],
    ['-3', -3n, 1n],
    ['− ٣', -3n, 1n],
    ['+7', 7n, 1n],
    ['5.', 5n, 1n],
    ['٠،٥', 5n, 10n],
    ['0,125', 125n, 1000n],
    ['١٫٢٥٠', 1250n, 1000n],
    ['١٬٠٠٠', 1000n, 1n],
    ['1 000', 1000n, 1n],
    ['1,000,000', 1000000n, 1n],
    ['1 / 2', 1n, 2n],
    ['٢ ١/٣', 7n, 3n],
    ['-2 1/3', -7n, 3n],
    ['2½', 5n, 2n],
    ['9007199254740993', 9007199254740993n, 1n],
  ])('reads %j exactly', (input, numerator, denominator) => {
    expect(parseNumber(input)).toMatchObject({ numerator, denominator });
  });

  test.each(['-', '.', '1/', '1/0', '5 6', '1.2.3', '2 5/3', '9'.repeat(41)])('rejects %j', (input) => {
    expect(parseNumber(input)).toBe('unparsable');
  });

  test.each(['25%', '٢٥٪', '12 cm', '1e3', '2²', 'نصف'])('%j has text beside a number', (input) => {
    expect(parseNumber(input)).toBe('extraText');
  });

  test('a scaled fraction equals its value in either digit style', () => {
    const positiveInteger = fc.integer({ min: 1, max: 9999 });
    fc.assert(
      fc.property(fc.integer(), positiveInteger, positiveInteger, (numerator, denominator, factor) =>
        areNumbersEqual(
          parseNumber(`${numerator}/${denominator}`),
          parseNumber(toArabicIndicDigits(`${numerator * factor}/${denominator * factor}`)),
        ),
      ),
      { seed: 1 },
    );
  });

  test('any keypad input gives an error or a positive denominator', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'019٠٥۶.,٫٬/- ') }), (input) => {
        const result = parseNumber(input);
        return typeof result === 'string' || result.denominator > 0n;
      }),
      { seed: 2, numRuns: 3000 },
    );
  });
});
