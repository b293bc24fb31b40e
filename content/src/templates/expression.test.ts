import { expect, test } from 'vitest';
import { substitutePlaceholders } from './substitute';

const VALUES = { a: '357', b: '١٢٨', story: '$a olives', empty: '' };
const substitute = (value, language = 'en') =>
  substitutePlaceholders(value, {
    language,
    findVariable: (name) => new Map(Object.entries(VALUES)).get(name),
  });

test.each([
  ['0.1 + 0.2', '0.3'],
  ['١٢ ÷ ٤ × ٢ − ٠٫٥', '5.5'],
  ['2 * 3^2', '18'],
  ['1/3', '1/3'],
  ['fraction(6/4)', '3/2'],
  ['mixed(7/3)', '2 1/3'],
  ['repeating(1/6)', '0.1[6]'],
  ['fixed(2.5, 2)', '2.50'],
  ['padded(5, 2)', '05'],
  ['grouped(50000000)', '50 000 000'],
  ['round(450, 100)', '500'],
  ['round(2.345, 0.01)', '2.35'],
  ['digit(a, 10)', '5'],
  ['digit(3.14, 0.01)', '4'],
  ['[carries(a, b), carries(999, 1), borrows(300, 1), borrows(a, 111)]', '1 3 2 0'],
  ['[sumWithoutCarry(a, b), differenceWithoutBorrow(a, b)]', '475 231'],
  ["join(primeFactors(36), ' × ')", '2 × 2 × 3 × 3'],
  ['[gcd(12, 18), lcm(4, 6, 10), length(divisors(12)), numerator(0.75), denominator(0.75)]', '6 60 6 3 4'],
  ['reverse(sort(b, 9, a))', '357 128 9'],
  ['sort(5, 1, 3)[2]', '3'],
  ["if(a > b && !(a % 2 == 0) && distinct(a, b), 'odd', 1/0)", 'odd'],
])('${%s} is %s', (expression, expectedText) => {
  expect(substitute(`=\${${expression}}`)).toBe(`=${expectedText}`);
});

test('an Arabic lesson gets Arabic-Indic numerals, and its other text stays as typed', () => {
  expect(substitute("$a + ${1.5}. ${'v1.0'}", 'ar')).toBe('٣٥٧ + ١٫٥. v1.0');
});

test('a list value is spliced, an empty value removed, and a cell may hold placeholders', () => {
  expect(substitute({ items: ['${sort(a, b)}', '$empty', 'x'], image: '$empty', text: '$story' })).toEqual({
    items: ['128', '357', 'x'],
    text: '357 olives',
  });
});

test.each([
  ['$c', 'unknown variable "c"'],
  ['${a +}', 'Expected expression'],
  ['${a / 0}', 'division by zero'],
  ['${constructor(a)}', 'unknown function'],
  ['${story + 1}', 'expected a number'],
  ['${9^99999}', 'expected an integer from 0 to 20'],
  ['${a b}', 'expected one expression'],
])('%s is rejected', (text, expectedMessage) => {
  expect(() => substitute(text)).toThrow(expectedMessage);
});
