import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertNoBreakSpaces } from './line-breaks';
import { parseMathText, splitMathWords } from './math-text';
import { groupLongNumbers, joinDigitGroups, toTextbookNotation } from './numerals';

const markNoBreakSpaces = (text) => text.replaceAll('\u00A0', '_');

test.each([
  ['٢ ١/٣', { type: 'fraction', whole: '٢', numerator: '١', denominator: '٣' }],
  ['3 125/1000', { type: 'fraction', whole: '3', numerator: '125', denominator: '1000' }],
  ['☐ ☐/٤', { type: 'fraction', whole: '☐', numerator: '☐', denominator: '٤' }],
  ['٣س/٥', { type: 'fraction', numerator: '٣س', denominator: '٥' }],
  ['(٢ × ٤)/١,٥', { type: 'fraction', numerator: '٢ × ٤', denominator: '١,٥' }],
  ['سم^٢', { type: 'power', base: 'سم', exponent: '٢' }],
  ['(١/٢)^٣', { type: 'power', base: '(١/٢)', exponent: '٣' }],
  ['√(٩ + ١٦)', { type: 'root', isCubeRoot: false, radicand: '٩ + ١٦' }],
  ['∛٢^٣', { type: 'root', isCubeRoot: true, radicand: '٢^٣' }],
  ['¯(أ ب)', { type: 'overline', text: 'أ ب' }],
  ['∢', { type: 'angleSign' }],
])('%s is one notation', (text, expectedSegment) => {
  expect(parseMathText(joinDigitGroups(text))).toEqual([expectedSegment]);
  expect(splitMathWords(insertNoBreakSpaces(text)).flat(2)).toHaveLength(1);
});

test.each(['٥ م/ث', 'رأس/ساق', 'he/she', 'yes/no', '٦٠ كم/س', '1/2/3'])('%s stays text', (text) => {
  expect(parseMathText(text)).toEqual([{ type: 'text', text }]);
});

test.each([
  ['25%', '٢٥٪'],
  ['2:3', '٢ : ٣'],
  ['30:45', '٣٠ : ٤٥'],
  ['9:15', '٩:١٥'],
  ['50000000', '٥٠_٠٠٠_٠٠٠'],
  ['40000 + 42315 + 4000', '٤٠_٠٠٠ + ٤٢٣١٥ + ٤٠٠٠'],
  ['0.0000125', '٠,٠٠٠٠١٢٥'],
  ['0599000000', '٠٥٩٩٠٠٠٠٠٠'],
  ['10000/3', '١٠٠٠٠/٣'],
])('a mathematics lesson prints %s as %s', (text, expectedText) => {
  expect(markNoBreakSpaces(groupLongNumbers(toTextbookNotation(text)))).toBe(expectedText);
});

test.each([
  ['اكتب 12 500 بالكلمات', 'اكتب 12_500 بالكلمات'],
  ['١ ٢٥٠ ٠٠٠ و ٣ ٤', '١_٢٥٠_٠٠٠ و ٣ ٤'],
  ['عام 2020 300 طالب', 'عام 2020 300 طالب'],
  ['1/2 100', '1/2 100'],
])('the digit groups of %s form one bidirectional run', (text, expectedText) => {
  expect(markNoBreakSpaces(joinDigitGroups(text))).toBe(expectedText);
});

test('a grouped number beside a fraction is one word, for any integer', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), (value) => {
      const numeral = joinDigitGroups(value.toLocaleString('en').replaceAll(',', ' '));
      const words = splitMathWords(insertNoBreakSpaces(`1/2 × ${numeral}`)).flat();
      expect(words.at(-1)).toEqual([{ type: 'text', text: numeral }]);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a blank between two fractions is not the whole part of the second', () => {
  expect(parseMathText('١/٢ ☐ ٣/٤').map(({ text, whole }) => text?.trim() ?? whole)).toEqual([
    undefined,
    '☐',
    undefined,
  ]);
});
